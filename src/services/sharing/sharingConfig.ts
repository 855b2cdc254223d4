import type { DeviceStatus } from '../../device/DeviceStatus';
import type { AutoShare } from '../../storage/records/sharing';
import type { StoredData } from '../../storage/tables';
import { isTextableContact, type ContactWithPhone } from '../people';

/** The tables that define who receives the position without an action by the phone's owner. */
export type SharingConfig = Pick<
  StoredData,
  'contacts' | 'trustedRequesters' | 'autoShares' | 'lowBatteryAlert'
>;

export type SharingFeature = 'request' | 'schedule' | 'low_battery';

export type IncomingSmsSupport = Pick<DeviceStatus, 'supportsIncomingSms'>;

/** Resolves `contactIds` in order, omitting contacts that are deleted or cannot receive an SMS. */
export function findTextableContacts(
  { contacts }: Pick<StoredData, 'contacts'>,
  contactIds: string[],
): ContactWithPhone[] {
  return contactIds
    .flatMap(contactId => contacts.find(({ id }) => id === contactId) ?? [])
    .filter(isTextableContact);
}

/** Returns the enabled schedules that have at least one recipient. */
export function listEnabledSchedules(config: SharingConfig): AutoShare[] {
  return config.autoShares.filter(
    ({ enabled, contactIds }) => enabled && findTextableContacts(config, contactIds).length > 0,
  );
}

/** Empty while the low-battery alert is disabled. */
export function listLowBatteryContacts(config: SharingConfig): ContactWithPhone[] {
  const { enabled, contactIds } = config.lowBatteryAlert;
  return enabled ? findTextableContacts(config, contactIds) : [];
}

export function isScheduleOn(config: SharingConfig): boolean {
  return listEnabledSchedules(config).length > 0;
}

export function listEnabledFeatures(
  config: SharingConfig,
  { supportsIncomingSms }: IncomingSmsSupport,
): SharingFeature[] {
  const features: SharingFeature[] = [];
  if (supportsIncomingSms && config.trustedRequesters.some(({ enabled }) => enabled)) {
    features.push('request');
  }
  if (isScheduleOn(config)) {
    features.push('schedule');
  }
  if (listLowBatteryContacts(config).length > 0) {
    features.push('low_battery');
  }
  return features;
}
