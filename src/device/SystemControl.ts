import type { DeviceStatus } from './DeviceStatus';
import type { Unsubscribe } from './Unsubscribe';

export type SystemSettingsPage =
  | 'app_details'
  | 'location'
  | 'notifications'
  | 'battery_exemption'
  | 'battery_saver'
  | 'airplane_mode'
  | 'mobile_network'
  | 'sound';

export interface SystemControl {
  /** Never rejects: a field that cannot be read takes the value that does not block an SOS. */
  getStatus(): Promise<DeviceStatus>;
  /**
   * Fires, in the background too, when the cell service, SIMs, airplane mode, location switch,
   * battery, ringer, configuration, clock or time zone changes. Android does not report
   * permission or role changes: read those again on resume.
   */
  onStatusChange(handler: () => void): Unsubscribe;
  /** Resolves `true` when our activity resumes, or `false` immediately if `page` does not exist. */
  openSettings(page: SystemSettingsPage): Promise<boolean>;
  /** Maps each ISO 3166-1 code to its name in `locale`. Hermes has no `Intl.DisplayNames`. */
  getRegionNames(regionCodes: string[], locale: string): Promise<Record<string, string>>;
  /** Restores an audible ringer. Resolves `false` if Do Not Disturb forbids the change. */
  enableRinger(): Promise<boolean>;
}
