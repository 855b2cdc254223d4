import {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import type { DateTimePickers } from '../device/DateTimePickers';

/** Resolves an ISO 8601 instant. The picker runs in GMT, so that no time zone shifts the value. */
function openSpinner(props: AndroidNativeProps): Promise<string | null> {
  return new Promise(resolve => {
    DateTimePickerAndroid.open({
      ...props,
      display: 'spinner',
      timeZoneName: 'GMT',
      onValueChange: (_event, date) => resolve(date.toISOString()),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

export function createDateTimePickers(): DateTimePickers {
  return {
    async pickDate(initialDate, maxDate) {
      const instant = await openSpinner({
        mode: 'date',
        value: new Date(`${initialDate}T00:00:00Z`),
        maximumDate: new Date(`${maxDate}T00:00:00Z`),
      });
      if (instant === null) {
        return null;
      }
      // Android applies `maximumDate` in the local zone, which allows one more day east of GMT.
      const date = instant.slice(0, 10);
      return date > maxDate ? maxDate : date;
    },
    async pickTime(initialTime, is24HourClock) {
      const instant = await openSpinner({
        mode: 'time',
        value: new Date(`2000-01-01T${initialTime}:00Z`),
        is24Hour: is24HourClock,
      });
      return instant?.slice(11, 16) ?? null;
    },
  };
}
