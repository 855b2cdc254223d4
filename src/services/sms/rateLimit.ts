import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import type { Uptime } from '../../device/Clock';
import type { SmsPriority, SmsUsage } from '../../storage/records/smsUsage';

/** Past 30 parts in a minute, Android holds every send behind a confirmation dialog. */
const MAX_PARTS_PER_WINDOW = 30;

/** Routine messages leave the rest of the window free for an SOS. */
const MAX_ROUTINE_PARTS_PER_WINDOW = 10;

/** The extra second covers the delay before Android timestamps a send. */
const WINDOW_MS = MINUTE_MS + SECOND_MS;

function sumParts(usage: SmsUsage[]): number {
  return usage.reduce((sum, entry) => sum + entry.partCount, 0);
}

function hasCapacity(usage: SmsUsage[], partCount: number, maxPartCount: number): boolean {
  return usage.length === 0 || sumParts(usage) + partCount <= maxPartCount;
}

export function getRecentUsage(usage: SmsUsage[], now: Uptime): SmsUsage[] {
  return usage.filter(entry => {
    const ageMs = now.elapsedMs - entry.elapsedMs;
    return entry.bootCount === now.bootCount && ageMs >= 0 && ageMs < WINDOW_MS;
  });
}

/** Returns 0 if the message fits the limit, or else the delay until capacity next increases. */
export function getSendDelayMs(
  usage: SmsUsage[],
  now: Uptime,
  { partCount, priority }: { partCount: number; priority: SmsPriority },
): number {
  const recentUsage = getRecentUsage(usage, now);
  const routineUsage = recentUsage.filter(entry => entry.priority === 'routine');
  const isWithinLimit =
    hasCapacity(recentUsage, partCount, MAX_PARTS_PER_WINDOW) &&
    (priority === 'sos' || hasCapacity(routineUsage, partCount, MAX_ROUTINE_PARTS_PER_WINDOW));
  if (isWithinLimit) {
    return 0;
  }
  return Math.min(...recentUsage.map(entry => entry.elapsedMs)) + WINDOW_MS - now.elapsedMs;
}
