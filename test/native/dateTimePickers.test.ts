import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { createDateTimePickers } from '../../src/native/dateTimePickers';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const pickers = createDateTimePickers();

function getDialogProps() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('opens a spinner in GMT, so that no time zone shifts the date', () => {
  pickers.pickDate('1938-03-12', '2027-01-07');
  expect(getDialogProps()).toMatchObject({
    display: 'spinner',
    timeZoneName: 'GMT',
    value: new Date('1938-03-12T00:00:00Z'),
  });
});

test.each([
  ['1938-12-31', '1938-12-31'],
  ['2027-01-08', '2027-01-07'],
])('resolves the picked date %s as %s', async (pickedDate, expected) => {
  const result = pickers.pickDate('1950-01-01', '2027-01-07');
  getDialogProps().onValueChange({}, new Date(`${pickedDate}T00:00:00Z`));
  expect(await result).toBe(expected);
});

test('resolves a picked time in 24-hour format', async () => {
  const result = pickers.pickTime('08:00', false);
  getDialogProps().onValueChange({}, new Date('2000-01-01T21:05:00Z'));
  expect(await result).toBe('21:05');
});

test.each(['onDismiss', 'onError'])('resolves null after %s', async callbackName => {
  const result = pickers.pickDate('1950-01-01', '2027-01-07');
  getDialogProps()[callbackName]();
  expect(await result).toBeNull();
});
