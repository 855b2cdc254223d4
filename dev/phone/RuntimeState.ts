import type { ForegroundJobKind } from '../../src/device/BackgroundRunner';
import type { Device } from '../../src/device/Device';
import type { Services } from '../../src/services/createServices';
import type { Surface } from './Surface';
import type { AppProcess } from './system/appProcess';

export interface RunningApp {
  process: AppProcess;
  device: Device;
  services: Promise<Services>;
}

export interface ForegroundJob {
  kind: ForegroundJobKind | 'wake';
  /** Such a service keeps location access without the background permission. */
  isStartedInForeground: boolean;
}

/** Everything that dies with the app's process. */
export interface ProcessState {
  app: RunningApp | null;
  hasActivity: boolean;
  isForeground: boolean;
  foregroundJobs: ForegroundJob[];
  isKeepAwakeOn: boolean;
  systemBarBackground: 'dark' | 'light';
  keyboardHeightDp: number;
  /** The text being spoken. Speech has no duration here: it lasts until replaced or stopped. */
  currentSpeech: string | null;
}

/** The part of the phone that is not persisted. */
export interface RuntimeState extends ProcessState {
  /** Bottom first. The app's activity is beneath them all. */
  surfaces: Surface[];
}

export const NO_PROCESS: ProcessState = {
  app: null,
  hasActivity: false,
  isForeground: false,
  foregroundJobs: [],
  isKeepAwakeOn: false,
  systemBarBackground: 'dark',
  keyboardHeightDp: 0,
  currentSpeech: null,
};
