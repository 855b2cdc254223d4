import { MONTH_NAMES, ROMAN_MONTH_NUMERALS } from '../constants/monthNames';
import { toAsciiDigits } from './digits';
import { toSearchKey } from './text';

/** Digit strings. `year` has 2 or 4 digits, and the others are not yet range-checked. */
export interface DateFields {
  year: string;
  month: string;
  day: string;
}

const MAX_INPUT_LENGTH = 80;
const MIN_MONTH_ABBREVIATION_LENGTH = 3;

function findMonthNumbers(word: string): number[] {
  return MONTH_NAMES.flatMap((names, index) => {
    const isName =
      word.length >= MIN_MONTH_ABBREVIATION_LENGTH && names.some(name => name.startsWith(word));
    return isName || word === ROMAN_MONTH_NUMERALS[index] ? [index + 1] : [];
  });
}

function listCompactReadings(digits: string): DateFields[] {
  return [
    { day: digits.slice(0, 2), month: digits.slice(2, 4), year: digits.slice(4) },
    { month: digits.slice(0, 2), day: digits.slice(2, 4), year: digits.slice(4) },
    { year: digits.slice(0, -4), month: digits.slice(-4, -2), day: digits.slice(-2) },
  ];
}

function listUncheckedReadings(numbers: string[], monthNumbers: number[]): DateFields[] {
  const [first = '', second = '', third = ''] = numbers;
  if (monthNumbers.length === 1 && numbers.length === 2) {
    const [day, year] = first.length === 4 ? [second, first] : [first, second];
    return [{ year, month: String(monthNumbers[0]), day }];
  }
  if (monthNumbers.length > 0) {
    return [];
  }
  if (numbers.length === 3) {
    return [
      { day: first, month: second, year: third },
      { month: first, day: second, year: third },
      { year: first, month: second, day: third },
    ];
  }
  return numbers.length === 1 ? listCompactReadings(first) : [];
}

/** Returns every assignment of year, month and day that typed `input` allows, in any locale. */
export function listDateReadings(input: string): DateFields[] {
  if (input.length > MAX_INPUT_LENGTH) {
    return [];
  }
  const text = toSearchKey(toAsciiDigits(input));
  const words: string[] = text.match(/[a-z]+/g) ?? [];
  return listUncheckedReadings(text.match(/\d+/g) ?? [], words.flatMap(findMonthNumbers)).filter(
    ({ year, month, day }) => [2, 4].includes(year.length) && month.length <= 2 && day.length <= 2,
  );
}

/** Returns `YYYY-MM-DD`, or `null` if the calendar has no such day. `year` must have 4 digits. */
export function toIsoDate({ year, month, day }: DateFields): string | null {
  const date = new Date(Date.UTC(Number(year), Number(month) - 1, Number(day)));
  const hasOverflowed = date.getUTCMonth() !== Number(month) - 1;
  return hasOverflowed ? null : `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}
