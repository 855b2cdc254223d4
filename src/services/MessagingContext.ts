import type { AlarmScheduler } from './alarmScheduler';
import type { ServiceContext } from './ServiceContext';
import type { IncomingSmsRouter } from './sms/incomingSmsRouter';
import type { SmsDispatcher } from './sms/smsDispatcher';

/** The dependencies of the services that send and receive SMS with no screen mounted. */
export interface MessagingContext extends ServiceContext {
  alarmScheduler: AlarmScheduler;
  incomingSmsRouter: IncomingSmsRouter;
  smsDispatcher: SmsDispatcher;
}
