import type { DateTimePickers } from '../../../src/device/DateTimePickers';
import type { PhoneSystem } from '../system/PhoneSystem';

export function createDateTimePickers({ surfaces }: PhoneSystem): DateTimePickers {
  return {
    pickDate: (initialDate, maxDate) =>
      surfaces.showPrompt({ kind: 'datePicker', initialDate, maxDate }, date =>
        date !== null && date > maxDate ? maxDate : date,
      ),
    pickTime: (initialTime, is24HourClock) =>
      surfaces.showPrompt({ kind: 'timePicker', initialTime, is24HourClock }, time => time),
  };
}
