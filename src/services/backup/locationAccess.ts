import { getDisplayName } from '../people';
import { listSharingRecipients } from '../sharing/sharingRecipients';
import { getSosTargets } from '../sos/sosRecipients';
import type { Setup } from './backupFormat';

const REASONS = ['sos', 'request', 'schedule', 'low_battery'] as const;

export interface LocationAccess {
  name: string;
  phone: string;
  reasons: (typeof REASONS)[number][];
}

/** Lists each phone number that can get the position under `setup`, on a phone of any kind. */
export function listLocationAccess(setup: Setup): LocationAccess[] {
  const sharingRecipients = listSharingRecipients(setup, { supportsIncomingSms: true });
  const sosPhones = getSosTargets(setup).smsRecipients.map(({ phone }) => phone);
  const phones = new Set([...sharingRecipients.map(({ phone }) => phone), ...sosPhones]);

  return [...phones].map(phone => {
    const sharing = sharingRecipients.find(recipient => recipient.phone === phone);
    const hasReason = {
      sos: sosPhones.includes(phone),
      request: sharing?.canRequest,
      schedule: sharing !== undefined && sharing.schedules.length > 0,
      low_battery: sharing?.receivesLowBatteryAlert,
    };
    return {
      name: getDisplayName(setup, { phone }, null),
      phone,
      reasons: REASONS.filter(reason => hasReason[reason]),
    };
  });
}
