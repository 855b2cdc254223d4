import type { Device } from '../device/Device';
import { openDataStore } from '../storage/store';
import { createAlarmScheduler } from './alarmScheduler';
import { createDeviceStatusMonitor } from './deviceStatusMonitor';
import { createLocalization } from './localization';
import { startPhotoCleanup } from './photoCleanup';
import type { ServiceContext } from './ServiceContext';
import { createIncomingSmsRouter } from './sms/incomingSmsRouter';
import { createSmsDispatcher } from './sms/smsDispatcher';

export type Services = Awaited<ReturnType<typeof createServices>>;

/**
 * Starts the one set of services that the screens and the background task share. Once it resolves,
 * the `onWake` and `onIncoming` handlers of `device` are registered.
 */
export async function createServices(device: Device) {
  const [store, deviceStatus] = await Promise.all([
    openDataStore(device.storage),
    createDeviceStatusMonitor(device),
  ]);
  const localization = createLocalization(device, store, deviceStatus);
  const context: ServiceContext = { device, store, deviceStatus, ...localization };

  const alarmScheduler = createAlarmScheduler(context);
  const incomingSmsRouter = createIncomingSmsRouter(context);
  const smsDispatcher = createSmsDispatcher(context);

  alarmScheduler.start();
  incomingSmsRouter.start();
  startPhotoCleanup(context);
  return { ...context, smsDispatcher };
}
