export const backup = {
  save: {
    title: 'Save a backup',
    includedTitle: 'In the file',
    included: 'People, photos, apps, SOS, Medical ID, location sharing and settings',
    excludedTitle: 'Not in the file',
    excluded: 'The PIN, past SOS alerts and past locations',
    privacyTitle: 'Keep it private',
    privacy: 'Anyone who has the file can read it.',
    action: 'Save the file',
    progress: 'Saving the backup',
    savedTitle: 'The backup is saved',
    savedMessage: 'Keep a copy somewhere other than this phone, in case the phone is lost.',
    photosOmitted_one:
      '{{count}} photo could not be read and was left out. Everything else is in the file.',
    photosOmitted_other:
      '{{count}} photos could not be read and were left out. Everything else is in the file.',
    failedTitle: 'No backup was saved',
    failures: {
      data_unreadable: 'The set-up could not be read. Restart the phone, then try again.',
      data_invalid:
        'Part of the set-up is damaged. Check the Medical ID and the phone’s date, then try again.',
      too_large:
        'The file would be larger than {{megabytes}} MB. Remove some photos, then try again.',
      write_failed: 'The file could not be written. Free some space, or choose another place.',
    },
  },
  restore: {
    title: 'Restore a backup',
    introTitle: 'Bring back a saved set-up',
    intro: 'You will see what the file holds before anything changes.',
    choose: 'Choose the file',
    reading: 'Reading the file',
    action: 'Restore',
    confirmTitle: 'Replace this phone’s set-up?',
    confirmMessage:
      'Its people, apps, SOS, Medical ID, location sharing and settings will be replaced by those in the backup.',
    confirm: 'Replace',
    progress: 'Restoring the backup',
    failedTitle: 'Nothing was changed',
    doneTitle: 'The backup is restored',
    doneMessage:
      'Check that Medical ID is up to date. Any location sharing starts once the phone has allowed it. A backup never sets or changes the PIN.',
  },
  preview: {
    title: 'In this backup',
    savedOn: 'Saved on {{date}}',
    people_one: '{{count}} person',
    people_other: '{{count}} people',
    photos_one: '{{count}} photo',
    photos_other: '{{count}} photos',
    apps_one: '{{count}} app',
    apps_other: '{{count}} apps',
    sosNumbers_one: '{{count}} SOS number',
    sosNumbers_other: '{{count}} SOS numbers',
    medicalIdOf: 'Medical ID of {{name}}',
    noMedicalId: 'No Medical ID',
    locationAccess: 'Who can get this phone’s location',
    nobody: 'Nobody',
    reasons: {
      sos: 'With an SOS',
      request: 'Whenever they ask',
      schedule: 'On a schedule',
      low_battery: 'When the battery is low',
    },
  },
  entryNumber: 'entry {{number}}',
  problems: {
    unreadable: 'The file could not be opened. Copy it onto this phone, then try again.',
    too_large:
      'This file is larger than {{megabytes}} MB, which a backup never is. Choose another file.',
    empty: 'This file is empty. Copy the backup again, or choose another one.',
    not_backup:
      'This is not a Porchlight backup, or it was saved again in another format. Choose the original file, whose name starts with “porchlight-backup”.',
    truncated: 'This backup is cut off: its end is missing. Copy it again, or choose another one.',
    invalid_syntax:
      'This backup was edited and is no longer valid JSON. Look for a stray comma, quote or comment, or choose the original file.',
    invalid_encoding:
      'Some letters in this backup cannot be read. Choose the original file, or save the edited one as UTF-8.',
    newer_version: 'This backup was made by a newer Porchlight. Update the app, then try again.',
    invalid_value:
      'This backup has a value that is not allowed ({{path}}). Correct it, or choose another backup.',
    missing_field:
      'A part of this backup is missing ({{path}}). Correct it, or choose another backup.',
    unknown_field:
      'This backup has a part that Porchlight does not know ({{path}}). Remove it, or choose another backup.',
    too_many_records:
      'A list in this backup is too long ({{path}}). Shorten it, or choose another backup.',
    duplicate_record:
      'This backup repeats an entry, or puts two in one place ({{path}}). Correct it, or choose another backup.',
    missing_contact:
      'This backup refers to a person who is not in it ({{path}}). Correct it, or choose another backup.',
    phone_mismatch:
      'This backup gives one person two different numbers ({{path}}). Correct it, or choose another backup.',
    missing_photo: 'A photo is missing from this backup ({{path}}). Choose another backup.',
    invalid_photo: 'A photo in this backup is damaged ({{path}}). Choose another backup.',
  },
} as const;
