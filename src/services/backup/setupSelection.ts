import type { StoredData } from '../../storage/tables';
import { hasMedicalDetails } from '../medical/medicalData';
import { clearLastSentTimes } from '../sharing/sharingRestore';
import { setupSettingsSchema, type Setup } from './backupFormat';

/** Selects what a backup holds. A quarantined contact leaves references, which are removed. */
export function selectSetup(data: StoredData): Setup {
  const contactsById = new Map(data.contacts.map(contact => [contact.id, contact]));

  function unlinkIfDangling<Person extends { contactId: string | null; phone: string }>(
    person: Person,
  ): Person {
    const contact = person.contactId === null ? undefined : contactsById.get(person.contactId);
    return contact?.phone === person.phone ? person : { ...person, contactId: null };
  }

  function removeDanglingIds<Group extends { contactIds: string[] }>(group: Group): Group {
    return { ...group, contactIds: group.contactIds.filter(id => contactsById.has(id)) };
  }

  return {
    contacts: data.contacts,
    appSlots: data.appSlots,
    sosRecipients: data.sosRecipients.map(unlinkIfDangling),
    sosSettings: data.sosSettings,
    medicalRecord: data.medicalRecord,
    medications: data.medications,
    trustedRequesters: data.trustedRequesters.map(unlinkIfDangling),
    autoShares: clearLastSentTimes(data.autoShares)
      .map(removeDanglingIds)
      .filter(schedule => schedule.contactIds.length > 0),
    lowBatteryAlert: removeDanglingIds(data.lowBatteryAlert),
    settings: setupSettingsSchema.parse(data.settings),
  };
}

/** Maps each `photoUri` through `fileNames`. One that has no mapping becomes `null`. */
export function mapPhotoFileNames(setup: Setup, fileNames: Map<string, string>): Setup {
  function mapRecord<Owner extends { photoUri: string | null }>(record: Owner): Owner {
    const { photoUri } = record;
    return { ...record, photoUri: photoUri === null ? null : (fileNames.get(photoUri) ?? null) };
  }
  return {
    ...setup,
    contacts: setup.contacts.map(mapRecord),
    medicalRecord: mapRecord(setup.medicalRecord),
  };
}

/** Returns whether a restore would discard any record that the user entered. */
export function hasSetupRecords(setup: Setup): boolean {
  const lists = [setup.contacts, setup.appSlots, setup.sosRecipients, setup.trustedRequesters];
  return lists.some(records => records.length > 0) || hasMedicalDetails(setup);
}
