import type { ComponentType } from 'react';
import type { AddressBook } from './AddressBook';
import type { AppWindow } from './AppWindow';
import type { BackgroundRunner } from './BackgroundRunner';
import type { CameraViewProps } from './CameraView';
import type { Clock } from './Clock';
import type { Composer } from './Composer';
import type { DateTimePickers } from './DateTimePickers';
import type { Dialer } from './Dialer';
import type { Documents } from './Documents';
import type { Feedback } from './Feedback';
import type { KeyDerivation } from './KeyDerivation';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LauncherRole } from './LauncherRole';
import type { LocationSource } from './LocationSource';
import type { Notifications } from './Notifications';
import type { Permissions } from './Permissions';
import type { PhotoLibrary } from './PhotoLibrary';
import type { SmsGateway } from './SmsGateway';
import type { SystemControl } from './SystemControl';

/** Everything the app needs from the phone. An entry point builds one and injects it. */
export interface Device {
  addressBook: AddressBook;
  background: BackgroundRunner;
  CameraView: ComponentType<CameraViewProps>;
  clock: Clock;
  composer: Composer;
  dialer: Dialer;
  documents: Documents;
  feedback: Feedback;
  keyDerivation: KeyDerivation;
  launcher: LauncherRole;
  location: LocationSource;
  notifications: Notifications;
  permissions: Permissions;
  photos: PhotoLibrary;
  pickers: DateTimePickers;
  sms: SmsGateway;
  storage: KeyValueStorage;
  system: SystemControl;
  window: AppWindow;
}
