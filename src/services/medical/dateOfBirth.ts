import { MAX_AGE_YEARS } from '../../constants/medical';
import { listDateReadings, toIsoDate, type DateFields } from '../../utils/dateInput';
import { normalizeLine } from '../../utils/text';

export interface DateOfBirthInput {
  text: string;
  /** The stored or chosen date that `text` displays. `null` once `text` is typed. */
  selectedDate: string | null;
}

export type DateOfBirthResult =
  | { status: 'valid'; date: string | null }
  | { status: 'ambiguous'; candidates: string[] }
  | { status: 'unreadable' | 'nonexistent' | 'future' | 'too_old' };

/** Both dates are `YYYY-MM-DD`. The result is negative for a future `dateOfBirth`. */
export function calculateAge(dateOfBirth: string, today: string): number {
  const yearDifference = Number(today.slice(0, 4)) - Number(dateOfBirth.slice(0, 4));
  return today.slice(5) < dateOfBirth.slice(5) ? yearDifference - 1 : yearDifference;
}

function expandYear(fields: DateFields, today: string): DateFields[] {
  const century = Number(today.slice(0, 2));
  return fields.year.length === 4
    ? [fields]
    : [century - 1, century].map(prefix => ({ ...fields, year: `${prefix}${fields.year}` }));
}

function selectPlausibleDates(dates: string[], today: string): DateOfBirthResult {
  const pastDates = dates.filter(date => date <= today);
  const candidates = pastDates.filter(date => calculateAge(date, today) <= MAX_AGE_YEARS);
  if (candidates[0] === undefined) {
    return { status: pastDates.length < dates.length ? 'future' : 'too_old' };
  }
  return candidates.length === 1
    ? { status: 'valid', date: candidates[0] }
    : { status: 'ambiguous', candidates };
}

/** The locale never resolves an ambiguity, because a helper may not write dates as the phone does. */
export function parseDateOfBirth(input: DateOfBirthInput, today: string): DateOfBirthResult {
  if (input.selectedDate !== null) {
    return selectPlausibleDates([input.selectedDate], today);
  }
  const text = normalizeLine(input.text);
  if (text === '') {
    return { status: 'valid', date: null };
  }
  const readings = listDateReadings(text).flatMap(fields => expandYear(fields, today));
  const dates = [...new Set(readings.flatMap(fields => toIsoDate(fields) ?? []))];
  if (dates.length === 0) {
    return { status: readings.length === 0 ? 'unreadable' : 'nonexistent' };
  }
  return selectPlausibleDates(dates, today);
}
