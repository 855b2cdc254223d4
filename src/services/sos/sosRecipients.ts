import { MAX_SOS_RECIPIENTS } from '../../constants/limits';
import type { SosRecipient, SosSettings } from '../../storage/records/sos';
import type { DataUpdate } from '../../storage/store';
import type { StoredData } from '../../storage/tables';
import { createId } from '../../utils/ids';
import { isShortNumber } from '../../utils/phoneNumber';

export interface SosTargets {
  smsRecipients: SosRecipient[];
  callRecipients: SosRecipient[];
}

export function sortSosRecipients(recipients: SosRecipient[]): SosRecipient[] {
  return [...recipients].sort((first, second) => first.order - second.order);
}

/** An edit to a contact can give two recipients the same number. */
function removeDuplicatePhones(recipients: SosRecipient[]): SosRecipient[] {
  return recipients.filter(
    ({ phone }, index) => recipients.findIndex(other => other.phone === phone) === index,
  );
}

/** Returns who an SOS texts and calls under the current mode, in order. */
export function getSosTargets({
  sosRecipients,
  sosSettings: { mode },
}: Pick<StoredData, 'sosRecipients' | 'sosSettings'>): SosTargets {
  const recipients = sortSosRecipients(sosRecipients);
  const textable = recipients.filter(({ sendSms, phone }) => sendSms && !isShortNumber(phone));
  const callable = recipients.filter(({ call }) => call);
  return {
    smsRecipients: mode === 'call' ? [] : removeDuplicatePhones(textable),
    callRecipients: mode === 'sms' ? [] : removeDuplicatePhones(callable),
  };
}

/** Passes the sorted recipients to `edit`, and renumbers its result. */
function editRecipients(edit: (recipients: SosRecipient[]) => SosRecipient[]): DataUpdate {
  return ({ sosRecipients }) => ({
    sosRecipients: edit(sortSosRecipients(sosRecipients)).map((recipient, order) => ({
      ...recipient,
      order,
    })),
  });
}

/** Appends a recipient to text and call, unless the list is full or already has `phone`. */
export function addSosRecipient({
  contactId,
  phone,
}: Pick<SosRecipient, 'contactId' | 'phone'>): DataUpdate {
  const added = { id: createId(), contactId, phone, sendSms: !isShortNumber(phone), call: true };
  return editRecipients(recipients =>
    recipients.length >= MAX_SOS_RECIPIENTS || recipients.some(other => other.phone === phone)
      ? recipients
      : [...recipients, { ...added, order: recipients.length }],
  );
}

export function removeSosRecipient(id: string): DataUpdate {
  return editRecipients(recipients => recipients.filter(recipient => recipient.id !== id));
}

export function setSosRecipientChannels(
  id: string,
  channels: Pick<SosRecipient, 'sendSms' | 'call'>,
): DataUpdate {
  return editRecipients(recipients =>
    recipients.map(recipient => (recipient.id === id ? { ...recipient, ...channels } : recipient)),
  );
}

export function moveSosRecipient(id: string, targetIndex: number): DataUpdate {
  return editRecipients(recipients => {
    const moved = recipients.filter(recipient => recipient.id === id);
    const others = recipients.filter(recipient => recipient.id !== id);
    return [...others.slice(0, targetIndex), ...moved, ...others.slice(targetIndex)];
  });
}

export function updateSosSettings(changes: Partial<SosSettings>): DataUpdate {
  return ({ sosSettings }) => ({ sosSettings: { ...sosSettings, ...changes } });
}
