import type { Device } from '../device/Device';
import { openDataStore } from '../storage/store';
import { createAlarmScheduler } from './alarmScheduler';
import { createAppCatalog } from './apps/appCatalog';
import { startHomeRoleTracking } from './apps/homeRole';
import { createDeviceStatusMonitor } from './deviceStatusMonitor';
import { createLocalization } from './localization';
import { startLockScreenSync } from './medical/lockScreenSync';
import type { MessagingContext } from './MessagingContext';
import { startPhotoCleanup } from './photoCleanup';
import { createPinService } from './pin/pinService';
import { createSetupSession } from './pin/setupSession';
import { createPressDebouncer } from './pressDebouncer';
import type { ServiceContext } from './ServiceContext';
import { createSharingService } from './sharing/sharingService';
import { createIncomingSmsRouter } from './sms/incomingSmsRouter';
import { createSmsDispatcher } from './sms/smsDispatcher';
import { createSosService } from './sos/sosService';

export type Services = Awaited<ReturnType<typeof createServices>>;

/**
 * Starts the one set of services that the screens and the background task share. Once it resolves,
 * the `onWake` and `onIncoming` handlers of `device` are registered.
 */
export async function createServices(device: Device) {
  const [store, deviceStatus] = await Promise.all([
    openDataStore(device),
    createDeviceStatusMonitor(device),
  ]);
  const localization = createLocalization(device, store, deviceStatus);
  const context: ServiceContext = { device, store, deviceStatus, ...localization };

  const messagingContext: MessagingContext = {
    ...context,
    alarmScheduler: createAlarmScheduler(context),
    incomingSmsRouter: createIncomingSmsRouter(context),
    smsDispatcher: createSmsDispatcher(context),
  };
  const sos = createSosService(messagingContext);
  const sharing = createSharingService(messagingContext);
  messagingContext.alarmScheduler.start();
  messagingContext.incomingSmsRouter.start();

  startHomeRoleTracking(context);
  startLockScreenSync(context);
  startPhotoCleanup(context);
  device.window.onForegroundChange(store.synchronize);

  const setupSession = createSetupSession(device);
  return {
    ...context,
    sos,
    sharing,
    setupSession,
    pin: createPinService(context, setupSession),
    appCatalog: createAppCatalog(context),
    pressDebouncer: createPressDebouncer(device.clock),
  };
}
