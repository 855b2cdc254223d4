import { HOUR_MS, MINUTE_MS } from '../../../src/constants/time';

/** Offsets change only on a quarter hour, so one slow `Intl` lookup serves the whole quarter. */
const CACHE_INTERVAL_MS = 15 * MINUTE_MS;

interface TimeZoneCache {
  formatter: Intl.DateTimeFormat;
  offsetsByInterval: Map<number, number>;
}

const cachesByTimeZone: Record<string, TimeZoneCache> = {};

function readOffsetMs(formatter: Intl.DateTimeFormat, epochMs: number): number {
  const match = /GMT([+-])(\d\d):(\d\d)/.exec(formatter.format(epochMs));
  if (match === null) {
    return 0;
  }
  const [, sign, hours, minutes] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
}

export function getUtcOffsetMs(timeZone: string, epochMs: number): number {
  const { formatter, offsetsByInterval } = (cachesByTimeZone[timeZone] ??= {
    formatter: new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' }),
    offsetsByInterval: new Map(),
  });
  const interval = Math.floor(epochMs / CACHE_INTERVAL_MS);
  const offsetMs = offsetsByInterval.get(interval) ?? readOffsetMs(formatter, epochMs);
  offsetsByInterval.set(interval, offsetMs);
  return offsetMs;
}
