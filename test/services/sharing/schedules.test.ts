import { DEFAULT_FIX, type PhonePatch } from '../../../dev/phone/PhoneConfig';
import { ANNA, DAVID } from '../../../dev/presets/people';
import { ALL_DAY_WINDOW } from '../../../src/constants/sharing';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/constants/time';
import { removeSchedule, saveSchedule } from '../../../src/services/sharing/sharingUpdates';
import type { AutoShare } from '../../../src/storage/records/sharing';
import { createSchedule } from '../../support/sharingFixtures';
import { startPhone, type TestPhone } from '../../support/startPhone';
import {
  listLogOutcomes,
  listRecipients,
  listSendTimes,
  startBackgroundPhone,
} from './backgroundPhone';

const MORNING_SCHEDULE = createSchedule({ activeFrom: '10:00', activeTo: '11:00' });

function toEpochMs(localTime: string): number {
  return Date.parse(`2027-01-07T${localTime}-05:00`);
}

/** Starts at 09:55, before the first slot of `MORNING_SCHEDULE`. */
function startWithSchedules(autoShares: AutoShare[], state?: PhonePatch): Promise<TestPhone> {
  return startBackgroundPhone({ time: toEpochMs('09:55'), data: { autoShares }, state });
}

function advanceTo(phone: TestPhone, localTime: string): Promise<void> {
  return phone.advanceTime(toEpochMs(localTime) - phone.getTime());
}

function commitSchedule(phone: TestPhone, schedule: AutoShare): Promise<void> {
  return phone.getServices().store.commit(saveSchedule(phone.getDevice().clock, schedule));
}

describe('slots', () => {
  test('run from the start of the window until before its end, with no screen', async () => {
    const phone = await startWithSchedules([MORNING_SCHEDULE]);

    await advanceTo(phone, '23:00');

    expect(phone.hasActivity()).toBe(false);
    expect(listSendTimes(phone)).toEqual(['10:00', '10:15', '10:30', '10:45']);
  });

  test('continue across midnight', async () => {
    const phone = await startWithSchedules([
      createSchedule({ activeFrom: '22:10', activeTo: '05:00', intervalMinutes: 120 }),
    ]);

    await phone.advanceTime(DAY_MS);

    expect(listSendTimes(phone)).toEqual(['22:10', '00:10', '02:10', '04:10']);
  });

  test('of a new schedule begin with the next one', async () => {
    const phone = await startPhone({ time: toEpochMs('10:20') });

    await commitSchedule(phone, MORNING_SCHEDULE);
    await advanceTo(phone, '12:00');

    expect(listSendTimes(phone)).toEqual(['10:30', '10:45']);
  });

  test('are not repeated by switching the schedule off and on', async () => {
    const phone = await startWithSchedules([MORNING_SCHEDULE]);
    await advanceTo(phone, '10:05');

    await commitSchedule(phone, { ...MORNING_SCHEDULE, enabled: false });
    await commitSchedule(phone, MORNING_SCHEDULE);
    await advanceTo(phone, '10:20');

    expect(listSendTimes(phone)).toEqual(['10:00', '10:15']);
  });

  test('do not drift with slow positions', async () => {
    const fix = { ...DEFAULT_FIX, afterMs: 19 * SECOND_MS };
    const phone = await startWithSchedules([createSchedule({ activeFrom: '10:00' })], { fix });

    await advanceTo(phone, '23:00');

    expect(phone.getTexts()).toHaveLength(40);
    expect(phone.getStoredData().autoShares[0].lastSentAt).toBe(toEpochMs('19:45:19'));
  });

  test('do not drift when every alarm is late', async () => {
    const phone = await startWithSchedules([MORNING_SCHEDULE], { alarmDelayMs: 11 * MINUTE_MS });

    await advanceTo(phone, '12:00');

    expect(listSendTimes(phone)).toEqual(['10:11', '10:26', '10:41', '10:56']);
  });

  test('catch up by a minute each after one late alarm', async () => {
    const phone = await startWithSchedules([MORNING_SCHEDULE], { alarmDelayMs: 2 * MINUTE_MS });
    await advanceTo(phone, '10:05');

    await phone.set({ alarmDelayMs: 0 });
    await advanceTo(phone, '12:00');

    expect(listSendTimes(phone)).toEqual(['10:02', '10:16', '10:30', '10:45']);
  });

  test('that were missed are not replayed', async () => {
    const phone = await startWithSchedules([MORNING_SCHEDULE], { alarmDelayMs: 50 * MINUTE_MS });

    await advanceTo(phone, '23:00');

    expect(listSendTimes(phone)).toEqual(['10:50']);
  });

  test('are not sent by an alarm that fires after the window', async () => {
    const phone = await startWithSchedules([MORNING_SCHEDULE], { alarmDelayMs: HOUR_MS });

    await advanceTo(phone, '23:00');

    expect(phone.getTexts()).toEqual([]);
  });
});

describe('recipients', () => {
  test('a person in two schedules gets one text a slot', async () => {
    const phone = await startWithSchedules([
      MORNING_SCHEDULE,
      { ...MORNING_SCHEDULE, id: 'hourly', intervalMinutes: 60, contactIds: [ANNA.id, DAVID.id] },
    ]);

    await advanceTo(phone, '10:20');

    expect(listRecipients(phone)).toEqual([ANNA.phone, DAVID.phone, ANNA.phone]);
  });

  test('a person in two schedules with offset slots gets one text a slot', async () => {
    const phone = await startWithSchedules([
      MORNING_SCHEDULE,
      { ...MORNING_SCHEDULE, id: 'offset', activeFrom: '10:05' },
    ]);

    await advanceTo(phone, '12:00');

    expect(listSendTimes(phone)).toEqual(['10:00', '10:15', '10:30', '10:45']);
  });

  test('a person who is removed while the phone locates gets nothing', async () => {
    const phone = await startWithSchedules([
      { ...MORNING_SCHEDULE, contactIds: [ANNA.id, DAVID.id] },
    ]);
    await advanceTo(phone, '10:00');

    await commitSchedule(phone, { ...MORNING_SCHEDULE, contactIds: [DAVID.id] });
    await advanceTo(phone, '10:05');

    expect(listRecipients(phone)).toEqual([DAVID.phone]);
  });

  test('a schedule that is switched off while the phone locates sends nothing', async () => {
    const phone = await startWithSchedules([MORNING_SCHEDULE]);
    await advanceTo(phone, '10:00');

    await commitSchedule(phone, { ...MORNING_SCHEDULE, enabled: false });
    await advanceTo(phone, '12:00');

    expect(phone.getTexts()).toEqual([]);
  });
});

describe('failures', () => {
  test('a failed send is logged, and tried at the next interval', async () => {
    const phone = await startWithSchedules([MORNING_SCHEDULE], { signal: false });
    await advanceTo(phone, '10:05');

    await phone.set({ signal: true });
    await advanceTo(phone, '10:20');

    expect(listSendTimes(phone)).toEqual(['10:00', '10:15']);
    expect(listLogOutcomes(phone)).toEqual(['failed', 'sent']);
  });

  test('a slot that is lost to a kill is logged as failed', async () => {
    const phone = await startWithSchedules([MORNING_SCHEDULE]);
    await advanceTo(phone, '10:00');

    await phone.kill();
    await advanceTo(phone, '10:20');

    expect(listSendTimes(phone)).toEqual(['10:15']);
    expect(listLogOutcomes(phone)).toEqual(['failed', 'sent']);
  });

  test('failing writes neither stop nor repeat a slot', async () => {
    const phone = await startWithSchedules([MORNING_SCHEDULE], { isStorageWriteFailing: true });

    await advanceTo(phone, '12:00');

    expect(listSendTimes(phone)).toEqual(['10:00', '10:15', '10:30', '10:45']);
  });

  test.each(['boot', 'app_updated'] as const)(
    'a reboot at 10:05 followed by a %s broadcast gives each person one text at 10:15',
    async reason => {
      const phone = await startWithSchedules([
        { ...MORNING_SCHEDULE, contactIds: [ANNA.id, DAVID.id] },
      ]);
      await advanceTo(phone, '10:05');

      await phone.reboot();
      await phone.sendBroadcast(reason);
      await advanceTo(phone, '10:20');

      expect(listSendTimes(phone)).toEqual(['10:00', '10:00', '10:15', '10:15']);
    },
  );

  test('a repeated alarm during a send causes no second one', async () => {
    const phone = await startWithSchedules([MORNING_SCHEDULE]);
    await advanceTo(phone, '10:00');

    await phone.sendBroadcast('alarm');
    await advanceTo(phone, '10:05');

    expect(listSendTimes(phone)).toEqual(['10:00']);
  });
});

describe('clock changes', () => {
  test.each([
    ['back 2 seconds', -2 * SECOND_MS],
    ['back an hour', -HOUR_MS],
    ['back a year', -365 * DAY_MS],
    ['forward an hour', HOUR_MS],
  ])('a clock set %s keeps texts 15 minutes apart', async (_description, shiftMs) => {
    const phone = await startPhone({
      time: toEpochMs('10:00'),
      data: { autoShares: [createSchedule()] },
    });
    await advanceTo(phone, '10:05');

    await phone.setTime(phone.getTime() + shiftMs);
    await phone.reboot();
    await phone.advanceTime(30 * MINUTE_MS);

    const [firstTime, ...laterTimes] = phone.getTexts().map(({ monotonicTime }) => monotonicTime);
    expect(laterTimes.map(time => Math.floor((time - firstTime) / MINUTE_MS))).toEqual([15, 30]);
  });

  test('the window follows a new time zone', async () => {
    const phone = await startWithSchedules([MORNING_SCHEDULE]);

    await phone.set({ timeZone: 'Asia/Kathmandu' });
    await phone.advanceTime(DAY_MS);

    expect(listSendTimes(phone)).toEqual(['10:00', '10:15', '10:30', '10:45']);
  });

  const SPRING_EVE = '2027-03-13T20:00-05:00';
  const AUTUMN_EVE = '2027-11-06T20:00-04:00';
  const NIGHT_WINDOW = { activeFrom: '00:00', activeTo: '04:00' };

  test.each<[string, Partial<AutoShare>, string[]]>([
    [SPRING_EVE, { intervalMinutes: 240 }, ['08:00', '12:00']],
    [AUTUMN_EVE, { intervalMinutes: 240 }, ['08:00', '12:00']],
    [SPRING_EVE, { intervalMinutes: 60, ...NIGHT_WINDOW }, ['00:00', '01:00', '03:00']],
    [
      AUTUMN_EVE,
      { intervalMinutes: 60, ...NIGHT_WINDOW },
      ['00:00', '01:00', '01:00', '02:00', '03:00'],
    ],
    [SPRING_EVE, { intervalMinutes: 120, ...NIGHT_WINDOW }, ['00:00', '03:00']],
    [SPRING_EVE, { intervalMinutes: 240, activeFrom: '02:30', activeTo: '06:00' }, ['03:30']],
    [
      AUTUMN_EVE,
      { intervalMinutes: 240, ...ALL_DAY_WINDOW },
      ['20:00', '00:00', '04:00', '08:00', '12:00'],
    ],
  ])(
    'across the summer time change after %s, %j sends at %j',
    async (time, timing, expectedTimes) => {
      const phone = await startPhone({ time, data: { autoShares: [createSchedule(timing)] } });

      await phone.advanceTime(18 * HOUR_MS);

      expect(listSendTimes(phone)).toEqual(expectedTimes);
    },
  );
});

describe('idle cost', () => {
  test('with nothing scheduled, no alarm is set and no service runs', async () => {
    const phone = await startPhone();

    expect(phone.getAlarmTime()).toBeNull();
    expect(phone.isForegroundServiceRunning()).toBe(false);
  });

  test('no service runs between slots', async () => {
    const phone = await startWithSchedules([MORNING_SCHEDULE]);

    await advanceTo(phone, '10:01');

    expect(phone.getAlarmTime()).toBe(toEpochMs('10:15'));
    expect(phone.isForegroundServiceRunning()).toBe(false);
  });

  test('deleting the last schedule cancels the alarm', async () => {
    const phone = await startPhone({ data: { autoShares: [MORNING_SCHEDULE] } });

    await phone.getServices().store.commit(removeSchedule(MORNING_SCHEDULE.id));

    expect(phone.getAlarmTime()).toBeNull();
  });
});
