import { useMemo, useSyncExternalStore } from 'react';
import { SECOND_MS } from '../../src/constants/time';
import { usePhone, usePhoneState } from './usePhone';

const POLL_INTERVAL_MS = 250;

const TIME_FORMATS = {
  minutes: { timeStyle: 'short' },
  seconds: { timeStyle: 'medium' },
  date: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

function startPolling(handlePoll: () => void): () => void {
  const intervalId = setInterval(handlePoll, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** The phone's wall-clock time, to the second. */
export function usePhoneTime(): number {
  const { getTime } = usePhone();
  return useSyncExternalStore(startPolling, () => Math.floor(getTime() / SECOND_MS) * SECOND_MS);
}

export function useTimeFormatter(format: keyof typeof TIME_FORMATS): (time: number) => string {
  const timeZone = usePhoneState(state => state.timeZone);
  const hourCycle = usePhoneState(state => (state.is24HourClock ? 'h23' : 'h12'));
  return useMemo(
    () => new Intl.DateTimeFormat('en-GB', { ...TIME_FORMATS[format], timeZone, hourCycle }).format,
    [format, timeZone, hourCycle],
  );
}
