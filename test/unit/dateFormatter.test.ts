import { createDateFormatter } from '../../src/utils/dateFormatter';
import { startPhone } from '../support/startPhone';

async function createFormatter(timeZone: string, is24HourClock = true) {
  const phone = await startPhone({ state: { timeZone } });
  return createDateFormatter(phone.getDevice().clock, 'en-GB', is24HourClock);
}

test.each([
  ['00:05', '12:05\u00a0AM'],
  ['09:30', '9:30\u00a0AM'],
  ['12:00', '12:00\u00a0PM'],
  ['23:59', '11:59\u00a0PM'],
])('formats %s as %s on a 12-hour clock', async (isoTime, expected) => {
  expect((await createFormatter('UTC', false)).formatIsoTime(isoTime)).toBe(expected);
});

test("formats an instant in the phone's time zone", async () => {
  const formatter = await createFormatter('Asia/Kolkata');
  const instant = Date.UTC(2027, 0, 7, 20, 0);
  expect(`${formatter.formatDate(instant)} ${formatter.formatTime(instant)}`).toBe(
    '8 January 2027 01:30',
  );
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'keeps a calendar date in %s',
  async timeZone => {
    expect((await createFormatter(timeZone)).formatIsoDate('1938-03-12')).toBe('12 March 1938');
  },
);
