import type { Device } from '../../src/device/Device';
import { interceptCalls } from './interceptCalls';
import { createAddressBook } from './standIns/addressBook';
import { createAppWindow } from './standIns/appWindow';
import { createBackgroundRunner } from './standIns/background';
import { createCameraView } from './standIns/cameraView';
import { createClock } from './standIns/clock';
import { createComposer } from './standIns/composer';
import { createDialer } from './standIns/dialer';
import { createDocuments } from './standIns/documents';
import { createFeedback } from './standIns/feedback';
import { createKeyDerivation } from './standIns/keyDerivation';
import { createLauncherRole } from './standIns/launcher';
import { createLocationSource } from './standIns/location';
import { createNotifications } from './standIns/notifications';
import { createPermissions } from './standIns/permissions';
import { createPhotoLibrary } from './standIns/photos';
import { createDateTimePickers } from './standIns/pickers';
import { createSmsGateway } from './standIns/sms';
import { createKeyValueStorage } from './standIns/storage';
import { createSystemControl } from './standIns/systemControl';
import type { AppProcess } from './system/appProcess';
import type { PhoneSystem } from './system/PhoneSystem';

/** The `Device` of one process. It has no effect once `process` is dead. */
export function createDevice(system: PhoneSystem, process: AppProcess): Device {
  const capabilities = interceptCalls(system, process, {
    addressBook: createAddressBook(system),
    background: createBackgroundRunner(system, process),
    clock: createClock(system, process),
    composer: createComposer(system),
    dialer: createDialer(system, process),
    documents: createDocuments(system),
    feedback: createFeedback(system),
    keyDerivation: createKeyDerivation(system),
    launcher: createLauncherRole(system, process),
    location: createLocationSource(system, process),
    notifications: createNotifications(system),
    permissions: createPermissions(system),
    photos: createPhotoLibrary(system, process),
    pickers: createDateTimePickers(system),
    sms: createSmsGateway(system, process),
    storage: createKeyValueStorage(system),
    system: createSystemControl(system, process),
    window: createAppWindow(system, process),
  });
  return { ...capabilities, CameraView: createCameraView(system) };
}
