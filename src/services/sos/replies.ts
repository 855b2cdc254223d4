import type { Clock } from '../../device/Clock';
import type { SosEvent } from '../../storage/records/sosEvent';
import { isShortNumber } from '../../utils/phoneNumber';
import { isEventOpen, listCalls, listMessages } from './eventQueries';
import type { EventUpdate } from './eventRepository';
import { cancelFollowUpCalls } from './ladderUpdates';
import { endUnconfirmedRepeats } from './messageUpdates';

/**
 * The numbers whose reply `event` accepts now. An "OK" from a person whom it has not yet texted or
 * called answers something else, such as a test.
 */
export function listReplySenders(event: SosEvent | undefined, clock: Clock): string[] {
  if (event === undefined || !isEventOpen(event, clock)) {
    return [];
  }
  const results = [
    ...listMessages(event).filter(({ outcome }) => outcome === 'pending'),
    ...listCalls(event).filter(
      ({ outcome }) => outcome === 'started' || outcome === 'dialer_opened',
    ),
  ];
  const phones = new Set([...event.alertedPhones, ...results.map(({ phone }) => phone)]);
  return [...phones].filter(phone => !isShortNumber(phone));
}

export function recordReply(phone: string): EventUpdate {
  return event =>
    cancelFollowUpCalls({
      ...endUnconfirmedRepeats(phone)(event),
      repliedPhones: [...new Set([...event.repliedPhones, phone])],
    });
}
