import type { CallOutcome } from '../../device/Dialer';
import { isEmergencyNumber } from '../../utils/emergencyNumbers';
import type { ServiceContext } from '../ServiceContext';
import { selectSubscriptionId } from '../sms/simSelection';

/** Places an ordinary call. For an emergency number, Android only lets an app open the dialer. */
export function placeCall(context: ServiceContext, phone: string): Promise<CallOutcome> {
  const { dialer } = context.device;
  return isEmergencyNumber(phone)
    ? dialer.openDialer(phone)
    : dialer.call(phone, {
        useSpeaker: false,
        subscriptionId: selectSubscriptionId(context, 'call'),
      });
}
