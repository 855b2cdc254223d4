import { createStore } from 'zustand/vanilla';
import type { Device } from '../device/Device';
import type { DeviceStatus } from '../device/DeviceStatus';
import type { ReadonlyStore } from '../storage/store';

/** Caches the phone's status, so that a safety path can read it without waiting. */
export interface DeviceStatusMonitor extends ReadonlyStore<DeviceStatus> {
  /** Runs on every resume and reported change. Never rejects. */
  refresh(): Promise<DeviceStatus>;
}

/** Unchanged fields keep their identity, so that selectors do not cause renders. */
function pickChangedFields(status: DeviceStatus, previous: DeviceStatus): Partial<DeviceStatus> {
  const fieldNames = Object.keys(status) as (keyof DeviceStatus)[];
  return Object.fromEntries(
    fieldNames
      .filter(name => JSON.stringify(status[name]) !== JSON.stringify(previous[name]))
      .map(name => [name, status[name]]),
  );
}

export async function createDeviceStatusMonitor(device: Device): Promise<DeviceStatusMonitor> {
  const initialStatus = await device.system.getStatus();
  const state = createStore(() => initialStatus);

  async function refresh(): Promise<DeviceStatus> {
    const changedFields = pickChangedFields(await device.system.getStatus(), state.getState());
    if (Object.keys(changedFields).length > 0) {
      state.setState(changedFields);
    }
    return state.getState();
  }

  device.system.onStatusChange(refresh);
  device.window.onForegroundChange(isForeground => {
    if (isForeground) {
      refresh();
    }
  });
  return { ...state, refresh };
}
