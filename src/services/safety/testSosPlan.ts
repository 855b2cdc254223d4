import type { SosRecipient } from '../../storage/records/sos';
import { isShortNumber } from '../../utils/phoneNumber';
import { getCurrentEvent, getSosActivity } from '../sos/eventQueries';
import type { SosTargets } from '../sos/sosRecipients';
import type { SafetyContext } from './safetyContext';

type TestSosAction = 'smsAndCall' | 'sms' | 'call' | 'none';

/** A test never dials an emergency or service number. */
export function getTestSosAction(targets: SosTargets, recipient: SosRecipient): TestSosAction {
  const isCalled = targets.callRecipients.includes(recipient) && !isShortNumber(recipient.phone);
  if (targets.smsRecipients.includes(recipient)) {
    return isCalled ? 'smsAndCall' : 'sms';
  }
  return isCalled ? 'call' : 'none';
}

/** A new test replaces an earlier test, but never a real SOS. */
export function isRealSosActive({ data }: SafetyContext): boolean {
  const event = getCurrentEvent(data);
  return !event?.isTest && getSosActivity(event) !== 'idle';
}

export function canSendTestSos(context: SafetyContext): boolean {
  return context.reachableRecipients.some(
    recipient => getTestSosAction(context, recipient) !== 'none',
  );
}
