import { DEFAULT_FIX } from '../../dev/phone/PhoneConfig';
import { DAY_MS, MINUTE_MS } from '../../src/constants/time';
import { createServices } from '../../src/services/createServices';
import type { LocationSend } from '../../src/storage/records/locationSend';
import type { AutoShare } from '../../src/storage/records/sharing';
import type { SharingState } from '../../src/storage/records/sharingState';
import { createPhone, type TestPhone } from '../support/startPhone';

export const SIMULATION_DURATION_MS = 30 * DAY_MS;

export type DurationKind = 'alarmDelay' | 'serviceRestartDelay' | 'fixDelay' | 'clockShift';

export type Fault =
  | { kind: 'kill' | 'killWhileLocating' | 'reboot' }
  | { kind: DurationKind; durationMs: number }
  | { kind: 'timeZone'; timeZone: string };

export interface Scenario {
  schedule: AutoShare;
  startTime: number;
  events: { offsetMs: number; fault: Fault }[];
}

export interface SendStart {
  time: number;
  monotonicTime: number;
  /** The state in storage when the position search began. */
  storedState: SharingState;
  textIndex: number;
}

/** A period in which neither the clock nor the time zone was set. */
export interface ClockPeriod {
  /** Wall-clock time minus monotonic time. */
  wallClockOffsetMs: number;
  timeZone: string;
  startTime: number;
  endTime: number;
  sendStarts: SendStart[];
}

function applyFault(phone: TestPhone, fault: Fault): Promise<void> {
  switch (fault.kind) {
    case 'kill':
      return phone.kill();
    case 'killWhileLocating':
      return phone.injectFault({ method: 'location.getFix', effect: 'killAfter' });
    case 'reboot':
      return phone.reboot();
    case 'alarmDelay':
      return phone.set({ alarmDelayMs: fault.durationMs });
    case 'serviceRestartDelay':
      return phone.set({ serviceRestartDelayMs: fault.durationMs });
    case 'fixDelay':
      return phone.set({ fix: { ...DEFAULT_FIX, afterMs: fault.durationMs } });
    case 'clockShift':
      return phone.setTime(phone.getTime() + fault.durationMs);
    case 'timeZone':
      return phone.set({ timeZone: fault.timeZone });
  }
}

/** Runs the real services, and records each position search as the start of a send. */
export async function simulateSchedule({ schedule, startTime, events }: Scenario) {
  const periods: ClockPeriod[] = [];
  /** Outlives the log's limit of 50 entries. */
  const failedLogIds = new Set<string>();
  const phone = createPhone(
    { time: startTime, data: { autoShares: [schedule] } },
    {
      startProcess: device =>
        createServices({
          ...device,
          location: {
            getFix(timeoutMs) {
              recordSendStart();
              return device.location.getFix(timeoutMs);
            },
          },
        }),
    },
  );
  let sendStarts: SendStart[] = [];

  function recordFailedLogEntries(): void {
    const log: LocationSend[] = JSON.parse(phone.getState().storage.locationSends ?? '[]');
    log.filter(({ outcome }) => outcome === 'failed').forEach(({ id }) => failedLogIds.add(id));
  }

  function recordSendStart(): void {
    const { storage, history } = phone.getState();
    sendStarts.push({
      time: phone.getTime(),
      monotonicTime: phone.getMonotonicTime(),
      storedState: JSON.parse(storage.sharingState ?? 'null'),
      textIndex: history.texts.length,
    });
    recordFailedLogEntries();
  }

  const simulationStart = phone.getMonotonicTime();
  let periodStartTime = startTime;

  function endPeriod(): void {
    const { timeZone, wallClockOffsetMs } = phone.getState();
    periods.push({
      timeZone,
      wallClockOffsetMs,
      startTime: periodStartTime,
      endTime: phone.getTime(),
      sendStarts,
    });
    sendStarts = [];
  }

  function advanceToOffset(offsetMs: number): Promise<void> {
    return phone.advanceTime(simulationStart + offsetMs - phone.getMonotonicTime());
  }

  await phone.openApp();
  for (const { offsetMs, fault } of events.toSorted(
    (first, second) => first.offsetMs - second.offsetMs,
  )) {
    await advanceToOffset(offsetMs);
    if (fault.kind === 'clockShift' || fault.kind === 'timeZone') {
      endPeriod();
      await applyFault(phone, fault);
      periodStartTime = phone.getTime();
    } else {
      await applyFault(phone, fault);
    }
  }
  await advanceToOffset(SIMULATION_DURATION_MS);

  // A final process start logs a send that the last kill interrupted.
  await phone.clearFaults();
  await phone.openApp();
  while (phone.isForegroundServiceRunning()) {
    await phone.advanceTime(MINUTE_MS);
  }
  endPeriod();
  recordFailedLogEntries();
  return { periods, failedLogIds, textCount: phone.getTexts().length };
}
