import type { ImageCodec } from '../ImageCodec';
import type { AlarmManager } from './alarmManager';
import type { CallManager } from './callManager';
import type { FaultInjector } from './faultInjector';
import type { Kernel } from './kernel';
import type { Navigation } from './navigation';
import type { ProcessManager } from './processManager';
import type { Radio } from './radio';
import type { SurfaceStack } from './surfaceStack';

/** The simulated operating system, which outlives each of the app's processes. */
export interface PhoneSystem extends Kernel {
  alarms: AlarmManager;
  calls: CallManager;
  faults: FaultInjector;
  imageCodec: ImageCodec;
  navigation: Navigation;
  processes: ProcessManager;
  radio: Radio;
  surfaces: SurfaceStack;
}
