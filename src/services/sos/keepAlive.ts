import {
  FINAL_WRITE_TIMEOUT_MS,
  HEARTBEAT_INTERVAL_MS,
  MAX_SOS_DURATION_MS,
  WATCHDOG_DELAY_MS,
} from '../../constants/sos';
import { SECOND_MS } from '../../constants/time';
import type { Unsubscribe } from '../../device/Unsubscribe';
import type { SosEvent } from '../../storage/records/sosEvent';
import { withTimeout } from '../../utils/timers';
import type { ServiceContext } from '../ServiceContext';
import { toWallClockTime } from './eventAge';
import { isMessageDue, isRunning, listMessages } from './eventQueries';
import type { Hold } from './holdTracker';
import { getPhaseDeadline } from './ladderUpdates';
import { listMessageDeadlines } from './messageSender';

/** Holds the timer, the foreground service and the screen for as long as the SOS needs each. */
export interface KeepAlive {
  /** Sets the timer for the first deadline after `handledAgeMs`. */
  scheduleTimer(event: SosEvent, handledAgeMs: number): void;
  updateLocks(event: SosEvent | undefined, hold: Hold | null): void;
}

/** `false` during back-off, when the phone may sleep. */
function hasWorkInProgress(event: SosEvent): boolean {
  return isRunning(event) || listMessages(event).some(message => isMessageDue(event, message));
}

function getNextDeadline(event: SosEvent, handledAgeMs: number): number {
  const deadlines = listMessageDeadlines(event);
  if (hasWorkInProgress(event)) {
    const heartbeatAgeMs = handledAgeMs + HEARTBEAT_INTERVAL_MS;
    deadlines.push(heartbeatAgeMs, getPhaseDeadline(event), MAX_SOS_DURATION_MS);
  }
  return Math.min(...deadlines.filter(ageMs => ageMs > handledAgeMs));
}

/** The alarm restarts a killed process, survives a reboot and ends each back-off. */
export function getAlarmTime(event: SosEvent | undefined): number | null {
  if (event === undefined) {
    return null;
  }
  const { checkpoint } = event;
  const ageMs = hasWorkInProgress(event)
    ? checkpoint.ageMs + WATCHDOG_DELAY_MS
    : getNextDeadline(event, checkpoint.ageMs);
  // Rounded, so that a burst of updates sets the alarm once.
  return ageMs === Infinity
    ? null
    : Math.ceil(toWallClockTime(checkpoint, ageMs) / SECOND_MS) * SECOND_MS;
}

export function createKeepAlive({ device, store }: ServiceContext, onTimer: () => void): KeepAlive {
  let cancelTimer: Unsubscribe | undefined;
  let finishJob: (() => void) | null = null;
  let isScreenKeptAwake = false;

  function setForegroundJob(isRequired: boolean): void {
    if (!isRequired) {
      finishJob?.();
      finishJob = null;
    } else if (finishJob === null) {
      device.background.runForegroundJob('sos', async () => {
        await new Promise<void>(resolve => {
          finishJob = resolve;
        });
        // The wake lock must last until the final state is written.
        await withTimeout(device.clock, store.synchronize(), FINAL_WRITE_TIMEOUT_MS, false);
      });
    }
  }

  function setKeepAwake(isRequired: boolean): void {
    if (isRequired !== isScreenKeptAwake) {
      isScreenKeptAwake = isRequired;
      device.window.setKeepAwake(isRequired);
    }
  }

  return {
    scheduleTimer(event, handledAgeMs) {
      const delayMs = Math.max(0, getNextDeadline(event, handledAgeMs) - event.checkpoint.ageMs);
      cancelTimer?.();
      cancelTimer = delayMs === Infinity ? undefined : device.clock.startTimer(delayMs, onTimer);
    },
    updateLocks(event, hold) {
      const hasEvent = event !== undefined;
      // Unlike a touch, a countdown continues when the screen is turned off.
      setForegroundJob(hold?.kind === 'countdown' || (hasEvent && hasWorkInProgress(event)));
      setKeepAwake(hold !== null || (hasEvent && isRunning(event)));
    },
  };
}
