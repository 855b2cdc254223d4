import { DAY_MS } from '../../constants/time';
import { TABLES } from '../../storage/tables';
import { isJpegBase64 } from '../../utils/jpeg';
import { listReferencedPhotos } from '../photoCleanup';
import { SETUP_TABLE_NAMES, type Backup, type Setup } from './backupFormat';
import type { ContentProblem } from './BackupProblem';

/** The records are valid, so a table rejects only those that repeat an id, a tile or a slot. */
function listDuplicateRecords(setup: Setup): ContentProblem[] {
  return SETUP_TABLE_NAMES.flatMap(tableName => {
    const records: unknown = setup[tableName];
    if (!Array.isArray(records)) {
      return [];
    }
    return TABLES[tableName].decode(records).rejectedValues.map(record => ({
      code: 'duplicate_record',
      path: ['setup', tableName, records.indexOf(record)],
    }));
  });
}

function listContactProblems(setup: Setup): ContentProblem[] {
  const contactsById = new Map(setup.contacts.map(contact => [contact.id, contact]));

  function checkReference(
    { contactId, phone }: { contactId: string | null; phone?: string },
    ...path: ContentProblem['path']
  ): ContentProblem[] {
    if (contactId === null) {
      return [];
    }
    const contact = contactsById.get(contactId);
    if (contact === undefined) {
      return [{ code: 'missing_contact', path: ['setup', ...path] }];
    }
    // Otherwise a stranger's number would be shown under the contact's name and photo.
    const isMismatch = phone !== undefined && phone !== contact.phone;
    return isMismatch ? [{ code: 'phone_mismatch', path: ['setup', ...path] }] : [];
  }

  return [
    ...(['sosRecipients', 'trustedRequesters'] as const).flatMap(tableName =>
      setup[tableName].flatMap((record, index) => checkReference(record, tableName, index)),
    ),
    ...setup.autoShares.flatMap(({ contactIds }, index) =>
      contactIds.flatMap(contactId => checkReference({ contactId }, 'autoShares', index)),
    ),
    ...setup.lowBatteryAlert.contactIds.flatMap(contactId =>
      checkReference({ contactId }, 'lowBatteryAlert'),
    ),
  ];
}

function listPhotoProblems({ setup, photos }: Backup): ContentProblem[] {
  return [...new Set(listReferencedPhotos(setup))].flatMap((fileName): ContentProblem[] => {
    const base64 = photos[fileName];
    if (base64 === undefined) {
      return [{ code: 'missing_photo', path: ['photos', fileName] }];
    }
    return isJpegBase64(base64) ? [] : [{ code: 'invalid_photo', path: ['photos', fileName] }];
  });
}

/** Uses the file's own times, because the clock of a new phone may not be set yet. */
function listDateOfBirthProblems({ setup, createdAt }: Backup): ContentProblem[] {
  const { dateOfBirth, updatedAt } = setup.medicalRecord;
  const latestTime = Math.max(Date.parse(createdAt), updatedAt ?? 0);
  // The local date can be a day ahead of the UTC date.
  return dateOfBirth !== null && Date.parse(dateOfBirth) > latestTime + DAY_MS
    ? [{ code: 'invalid_value', path: ['setup', 'medicalRecord', 'dateOfBirth'] }]
    : [];
}

/** Checks the rules that span several values of a backup whose records are each valid. */
export function listIntegrityProblems(backup: Backup): ContentProblem[] {
  return [
    ...listDuplicateRecords(backup.setup),
    ...listContactProblems(backup.setup),
    ...listDateOfBirthProblems(backup),
    ...listPhotoProblems(backup),
  ];
}
