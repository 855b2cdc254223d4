import type { Device } from '../device/Device';
import type { DataStore } from '../storage/store';
import type { DeviceStatusMonitor } from './deviceStatusMonitor';
import type { Localization } from './localization';

/** The dependencies that every service receives. */
export interface ServiceContext extends Localization {
  device: Device;
  store: DataStore;
  deviceStatus: DeviceStatusMonitor;
}
