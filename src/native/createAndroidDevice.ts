import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Device } from '../device/Device';
import { createAddressBook } from './addressBook';
import { createAppWindow } from './appWindow';
import { createBackgroundTasks, type BackgroundTasks } from './backgroundTasks';
import { createClock } from './clock';
import { createComposer } from './composer';
import { createDateTimePickers } from './dateTimePickers';
import { createDialer } from './dialer';
import { createDocuments } from './documents';
import { createFeedback } from './feedback';
import { createKeyDerivation } from './keyDerivation';
import { createLauncherRole } from './launcherRole';
import { createLocationSource } from './locationSource';
import { createNotifications } from './notifications';
import { createPermissions } from './permissions';
import { createPhotoLibrary } from './photoLibrary';
import { createSmsGateway } from './smsGateway';
import { createSystemControl } from './systemControl';

/** Names the database file. Changing it orphans the data of existing installs. */
const DATABASE_NAME = 'porchlight';

export interface AndroidDevice extends Device {
  runBackgroundTask: BackgroundTasks['runTask'];
}

export function createAndroidDevice(): AndroidDevice {
  const clock = createClock();
  const backgroundTasks = createBackgroundTasks();
  return {
    addressBook: createAddressBook(),
    background: backgroundTasks.runner,
    // Loaded on first use, because importing the camera library starts CameraX.
    get CameraView() {
      return (require('./CameraView') as typeof import('./CameraView')).CameraView;
    },
    clock,
    composer: createComposer(),
    dialer: createDialer(),
    documents: createDocuments(),
    feedback: createFeedback(clock),
    keyDerivation: createKeyDerivation(),
    launcher: createLauncherRole(clock),
    location: createLocationSource(clock),
    notifications: createNotifications(),
    permissions: createPermissions(),
    photos: createPhotoLibrary(),
    pickers: createDateTimePickers(),
    sms: createSmsGateway(backgroundTasks.onIncomingSms),
    storage: createAsyncStorage(DATABASE_NAME),
    system: createSystemControl(),
    window: createAppWindow(),
    runBackgroundTask: backgroundTasks.runTask,
  };
}
