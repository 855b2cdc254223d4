import type { LocationFix } from '../../device/LocationSource';
import type { MessagingContext } from '../MessagingContext';
import type { DispatchResult } from '../sms/smsDispatcher';
import { createAutomaticSender } from './automaticSender';
import { createLowBatteryTask } from './lowBatteryTask';
import { recoverInterruptedSends } from './pendingSends';
import { createRequestListener } from './requestListener';
import { createScheduleTask } from './scheduleTask';
import { startSharingNoticeSync } from './sharingNotice';
import { startSuspensionMonitor } from './sharingRestore';

export interface ManualMessage {
  /** A retry reuses the id, and so replaces the log entry of the failed attempt. */
  logEntryId: string;
  phone: string;
  body: string;
  fix: LocationFix | null;
}

export interface SharingService {
  /** Sends the previewed `body` unchanged, and completes even if the user leaves the app. */
  sendManualMessage(message: ManualMessage): Promise<DispatchResult>;
}

/** Also starts requests, schedules, the low-battery alert and the notice, which need no screen. */
export function createSharingService(context: MessagingContext): SharingService {
  const { device, store, alarmScheduler, incomingSmsRouter, smsDispatcher } = context;
  startSharingNoticeSync(context);
  startSuspensionMonitor(context);

  const sender = createAutomaticSender(context);
  const requestListener = createRequestListener(context, sender);
  recoverInterruptedSends(store, requestListener.resumeReply);
  incomingSmsRouter.register(requestListener);
  alarmScheduler.register(createScheduleTask(context, sender));
  alarmScheduler.register(createLowBatteryTask(context, sender));

  return {
    sendManualMessage: ({ logEntryId, phone, body, fix }) =>
      device.background.runForegroundJob('location', () =>
        smsDispatcher.send({
          phone,
          body,
          priority: 'routine',
          logEntry: { id: logEntryId, reason: 'manual', fix },
        }),
      ),
  };
}
