import fc from 'fast-check';
import { getUtcOffsetMs } from '../../dev/phone/time/timeZone';
import { ANNA, DAVID, PRIYA } from '../../dev/presets/people';
import { AUTO_SHARE_INTERVAL_MINUTES } from '../../src/constants/limits';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/constants/time';
import type { AutoShare } from '../../src/storage/records/sharing';
import { createSchedule } from '../support/sharingFixtures';
import {
  simulateSchedule,
  SIMULATION_DURATION_MS,
  type ClockPeriod,
  type Fault,
  type DurationKind,
  type Scenario,
  type SendStart,
} from './scheduleSimulation';

const RUN_COUNT = Number(process.env.SCHEDULE_RUN_COUNT ?? 5);
const TIMEOUT_MS = RUN_COUNT * 20 * SECOND_MS;

const TIME_ZONES = ['America/New_York', 'Europe/Berlin', 'Asia/Kathmandu', 'Australia/Lord_Howe'];

/** Each is followed by summer time changes within 30 days. */
const START_DATES = ['2027-03-08', '2027-10-02', '2027-10-25'];

interface Slot {
  startTime: number;
  endTime: number;
}

const timeOfDayArbitrary = fc.oneof(
  fc.constantFrom('00:00', '01:30', '02:30', '08:00'),
  fc.nat(1439).map(minutes => new Date(minutes * MINUTE_MS).toISOString().slice(11, 16)),
);

function createDurationArbitrary(kind: DurationKind, min: number, max: number) {
  return fc.integer({ min, max }).map((durationMs): Fault => ({ kind, durationMs }));
}

const PUNCTUAL_DISTURBANCES = [
  createDurationArbitrary('fixDelay', 0, 30 * SECOND_MS),
  createDurationArbitrary('clockShift', -20 * MINUTE_MS, 20 * MINUTE_MS),
  createDurationArbitrary('clockShift', -2 * DAY_MS, 2 * DAY_MS),
  fc.constantFrom(...TIME_ZONES).map((timeZone): Fault => ({ kind: 'timeZone', timeZone })),
];

const ALL_DISTURBANCES = [
  ...PUNCTUAL_DISTURBANCES,
  createDurationArbitrary('alarmDelay', 0, MINUTE_MS),
  createDurationArbitrary('alarmDelay', 0, HOUR_MS),
  createDurationArbitrary('serviceRestartDelay', 0, HOUR_MS),
  ...(['kill', 'killWhileLocating', 'reboot'] as const).map(kind => fc.constant({ kind })),
];

function assertForScenarios(
  faults: fc.Arbitrary<Fault>[],
  checkScenario: (scenario: Scenario) => Promise<void>,
): Promise<void> {
  const scenarioArbitrary = fc.record({
    schedule: fc
      .record({
        contactIds: fc.subarray([ANNA.id, DAVID.id, PRIYA.id], { minLength: 1 }),
        intervalMinutes: fc.constantFrom(...AUTO_SHARE_INTERVAL_MINUTES),
        activeFrom: timeOfDayArbitrary,
        activeTo: timeOfDayArbitrary,
      })
      .map(createSchedule),
    startTime: fc
      .tuple(fc.constantFrom(...START_DATES), fc.nat(DAY_MS))
      .map(([date, offsetMs]) => Date.parse(date) + offsetMs),
    events: fc.array(
      fc.record({
        offsetMs: fc.nat(SIMULATION_DURATION_MS),
        fault: fc.oneof(...faults),
      }),
      { maxLength: 80, size: 'max' },
    ),
  });
  return fc.assert(fc.asyncProperty(scenarioArbitrary, checkScenario), {
    seed: 5,
    numRuns: RUN_COUNT,
    unbiased: true,
    endOnFailure: true,
  });
}

/** An oracle that shares no code with the app: it lays out the slots of the local day of `time`. */
function findSlot(schedule: AutoShare, timeZone: string, time: number): Slot | undefined {
  const utcOffsetMs = getUtcOffsetMs(timeZone, time);
  const localDate = new Date(time + utcOffsetMs).toISOString().slice(0, 10);
  const [fromTime, toTime] = [schedule.activeFrom, schedule.activeTo].map(
    timeOfDay => Date.parse(`${localDate}T${timeOfDay}Z`) - utcOffsetMs,
  );
  const windowStart = fromTime <= time ? fromTime : fromTime - DAY_MS;
  const windowEnd = windowStart + (toTime > fromTime ? 0 : DAY_MS) + toTime - fromTime;
  const intervalMs = schedule.intervalMinutes * MINUTE_MS;
  const startTime = windowStart + Math.floor((time - windowStart) / intervalMs) * intervalMs;
  return time < windowEnd
    ? { startTime, endTime: Math.min(startTime + intervalMs, windowEnd) }
    : undefined;
}

/** The slots that no change of clock, time zone or summer time cuts short. */
function listWholeSlots(
  schedule: AutoShare,
  { timeZone, startTime, endTime }: ClockPeriod,
): Slot[] {
  // Every interval and every UTC offset is a multiple of a quarter of an hour.
  const stepMs = 15 * MINUTE_MS;
  const phaseMs = (Number(schedule.activeFrom.slice(3)) * MINUTE_MS) % stepMs;
  const slots: Slot[] = [];
  for (let time = startTime - (startTime % stepMs) + phaseMs; time < endTime; time += stepMs) {
    const slot = findSlot(schedule, timeZone, time);
    if (
      slot?.startTime === time &&
      time >= startTime &&
      slot.endTime <= endTime &&
      getUtcOffsetMs(timeZone, time) === getUtcOffsetMs(timeZone, slot.endTime - 1)
    ) {
      slots.push(slot);
    }
  }
  return slots;
}

function listStartsInSlot(sendStarts: SendStart[], slot: Slot): SendStart[] {
  return sendStarts.filter(({ time }) => time >= slot.startTime && time < slot.endTime);
}

function getMinGapMs({ intervalMinutes }: AutoShare): number {
  return (intervalMinutes - 1) * MINUTE_MS;
}

test(
  'over 30 days of late alarms, slow positions, kills and clock changes, no send breaks a rule',
  () =>
    assertForScenarios(ALL_DISTURBANCES, async scenario => {
      const { schedule } = scenario;
      const { periods, failedLogIds, textCount } = await simulateSchedule(scenario);
      const starts = periods.flatMap(period => period.sendStarts);
      const textCounts = starts.map(
        ({ textIndex }, index) => (starts[index + 1]?.textIndex ?? textCount) - textIndex,
      );

      const violations = {
        outsideWindow: periods.flatMap(({ sendStarts, timeZone }) =>
          sendStarts.filter(({ time }) => !findSlot(schedule, timeZone, time)),
        ),
        notClaimed: starts.filter(
          ({ time, storedState }) => storedState?.slotClaims[0]?.startedAt?.time !== time,
        ),
        slotSentTwice: periods.flatMap(period =>
          listWholeSlots(schedule, period).filter(
            slot => listStartsInSlot(period.sendStarts, slot).length > 1,
          ),
        ),
        tooClose: starts.filter(
          (start, index) =>
            index > 0 &&
            start.monotonicTime - starts[index - 1].monotonicTime < getMinGapMs(schedule),
        ),
        neitherSentNorLoggedAsFailed: starts.filter(({ storedState }, index) => {
          const failedCount = storedState?.pendingSends.filter(({ id }) =>
            failedLogIds.has(id),
          ).length;
          return textCounts[index] + failedCount !== schedule.contactIds.length;
        }),
      };
      expect(Object.entries(violations).filter(([, cases]) => cases.length > 0)).toEqual([]);
    }),
  TIMEOUT_MS,
);

test(
  'over 30 days of punctual alarms and no kill, no slot is missed',
  () =>
    assertForScenarios(PUNCTUAL_DISTURBANCES, async scenario => {
      const { schedule } = scenario;
      const { periods } = await simulateSchedule(scenario);
      const starts = periods.flatMap(period => period.sendStarts);

      /** After a clock change, a short last slot can end before the minimum gap does. */
      function endsWithinMinGap(period: ClockPeriod, slot: Slot): boolean {
        const monotonicEnd = slot.endTime - period.wallClockOffsetMs;
        return starts.some(
          ({ monotonicTime }) =>
            monotonicTime < monotonicEnd && monotonicEnd <= monotonicTime + getMinGapMs(schedule),
        );
      }

      const missedSlots = periods.flatMap(period =>
        listWholeSlots(schedule, period).filter(
          slot => listStartsInSlot(starts, slot).length === 0 && !endsWithinMinGap(period, slot),
        ),
      );
      expect(starts.length).toBeGreaterThan(0);
      expect(missedSlots).toEqual([]);
    }),
  TIMEOUT_MS,
);
