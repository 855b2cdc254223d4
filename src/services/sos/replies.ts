import { REPLY_WINDOW_MS } from '../../constants/sos';
import type { Clock } from '../../device/Clock';
import type { SosEvent } from '../../storage/records/sosEvent';
import { isShortNumber } from '../../utils/phoneNumber';
import { toSearchKey } from '../../utils/text';
import { advanceCheckpoint } from './eventAge';
import { getSosActivity, listMessages } from './eventQueries';
import type { EventUpdate } from './eventRepository';
import { cancelFollowUpCalls } from './ladderUpdates';

const LEADING_PUNCTUATION = /^["'“«(¡*\s]+/;

/** "OK" as the app's languages write it, and in Cyrillic, which looks the same. */
const OK_WORD = /^(o+\.? ?k+(ay+|ey|ie?)?|k+$|ок|vale|d'accord|va bene|👍|👌)(?![a-z0-9а-я])/;

/** Accepts a message that begins with "OK", unless that word is itself a question. */
export function isAcknowledgement(body: string): boolean {
  const text = toSearchKey(body).replace(LEADING_PUNCTUATION, '');
  const match = OK_WORD.exec(text);
  return match !== null && !/^[\s.!]*\?/.test(text.slice(match[0].length));
}

/** The numbers whose reply `event` accepts now. */
export function listReplySenders(event: SosEvent | undefined, clock: Clock): string[] {
  if (event === undefined || event.isStopped) {
    return [];
  }
  const isRecent = advanceCheckpoint(clock, event.checkpoint).ageMs < REPLY_WINDOW_MS;
  const phones = [...listMessages(event).map(({ phone }) => phone), ...event.ladder.phones];
  return isRecent || getSosActivity(event) !== 'idle'
    ? [...new Set(phones)].filter(phone => !isShortNumber(phone))
    : [];
}

export function recordReply(phone: string): EventUpdate {
  return event => ({
    ...event,
    repliedPhones: [...new Set([...event.repliedPhones, phone])],
    ladder: cancelFollowUpCalls(event.ladder),
  });
}
