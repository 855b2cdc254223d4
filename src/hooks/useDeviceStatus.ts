import { useStore } from 'zustand';
import type { DeviceStatus } from '../device/DeviceStatus';
import { useServices } from './useServices';

/** `selector` must return a primitive or part of `status`, never a newly built object. */
export function useDeviceStatus<Value>(selector: (status: DeviceStatus) => Value): Value {
  return useStore(useServices().deviceStatus, selector);
}
