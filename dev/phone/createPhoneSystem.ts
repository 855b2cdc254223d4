import type { Device } from '../../src/device/Device';
import type { Services } from '../../src/services/createServices';
import { createDevice } from './createDevice';
import type { ImageCodec } from './ImageCodec';
import type { PhoneState } from './PhoneState';
import { createAlarmManager } from './system/alarmManager';
import { createCallManager } from './system/callManager';
import { createFaultInjector } from './system/faultInjector';
import { createKernel } from './system/kernel';
import { createNavigation } from './system/navigation';
import type { PhoneSystem } from './system/PhoneSystem';
import { createProcessManager } from './system/processManager';
import { createRadio } from './system/radio';
import { createSurfaceStack } from './system/surfaceStack';
import type { TimeSource } from './time/TimeSource';

/** What Jest and the browser each supply. */
export interface PhoneHost {
  timeSource: TimeSource;
  imageCodec: ImageCodec;
  /** The start-up code of each process. */
  createServices(device: Device): Promise<Services>;
}

/** The phone starts with its screen off and the app's process dead. */
export function createPhoneSystem(initialState: PhoneState, host: PhoneHost): PhoneSystem {
  const kernel = createKernel(initialState, host.timeSource);
  const processes = createProcessManager(
    kernel,
    process => createDevice(system, process),
    host.createServices,
  );
  const surfaces = createSurfaceStack(kernel, processes);
  const system: PhoneSystem = {
    ...kernel,
    alarms: createAlarmManager(kernel, processes),
    calls: createCallManager(kernel, surfaces),
    faults: createFaultInjector(),
    imageCodec: host.imageCodec,
    navigation: createNavigation(kernel, surfaces),
    processes,
    radio: createRadio(kernel, processes),
    surfaces,
  };
  return system;
}
