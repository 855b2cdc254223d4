import type { AutoShare } from '../../storage/records/sharing';
import {
  findTextableContacts,
  listEnabledSchedules,
  listLowBatteryContacts,
  type IncomingSmsSupport,
  type SharingConfig,
} from './sharingConfig';

export interface SharingRecipient {
  phone: string;
  name: string;
  photoUri: string | null;
  canRequest: boolean;
  schedules: AutoShare[];
  receivesLowBatteryAlert: boolean;
}

export function joinNames(people: { name: string }[]): string {
  return people.map(({ name }) => name).join(', ');
}

/** Returns everyone who can get the position under `config`, once for each phone number. */
export function listSharingRecipients(
  config: SharingConfig,
  { supportsIncomingSms }: IncomingSmsSupport,
): SharingRecipient[] {
  const recipientsByPhone = new Map<string, SharingRecipient>();

  function getOrAddRecipient({ phone, name }: { phone: string; name: string }): SharingRecipient {
    const recipient = recipientsByPhone.get(phone) ?? {
      phone,
      name,
      photoUri: config.contacts.find(contact => contact.phone === phone)?.photoUri ?? null,
      canRequest: false,
      schedules: [],
      receivesLowBatteryAlert: false,
    };
    recipientsByPhone.set(phone, recipient);
    return recipient;
  }

  for (const requester of config.trustedRequesters) {
    if (supportsIncomingSms && requester.enabled) {
      getOrAddRecipient(requester).canRequest = true;
    }
  }
  for (const schedule of listEnabledSchedules(config)) {
    const recipients = findTextableContacts(config, schedule.contactIds).map(getOrAddRecipient);
    new Set(recipients).forEach(recipient => recipient.schedules.push(schedule));
  }
  for (const contact of listLowBatteryContacts(config)) {
    getOrAddRecipient(contact).receivesLowBatteryAlert = true;
  }
  return [...recipientsByPhone.values()];
}
