import {
  CLICK_COUNTDOWN_SECONDS,
  HOLD_COMPLETE_VIBRATION_MS,
  HOLD_TICK_VIBRATION_MS,
  MAX_HOLD_LIFT_MS,
  MAX_HOLD_TOTAL_LIFT_MS,
} from '../../constants/sos';
import { SECOND_MS } from '../../constants/time';
import type { Unsubscribe } from '../../device/Unsubscribe';
import type { ServiceContext } from '../ServiceContext';

export interface Hold {
  /** A `countdown` follows an accessibility click, and needs no finger. */
  kind: 'touch' | 'countdown';
  startElapsedMs: number;
  durationMs: number;
}

/** Only `button` starts a hold. `screen` continues one, because a finger drifts off the button. */
export type TouchArea = 'button' | 'screen';

export interface HoldListener {
  onComplete(): void;
  onCancel(): void;
}

export interface HoldTracker {
  handleTouchDown(area: TouchArea): void;
  handleTouchUp(area: TouchArea): void;
  startCountdown(): void;
  cancelHold(): void;
}

interface ActiveHold {
  kind: Hold['kind'];
  listener: HoldListener;
  touchedAreas: Set<TouchArea>;
  hasElapsed: boolean;
  totalLiftMs: number;
  lift: { startElapsedMs: number; cancelTimer: Unsubscribe } | null;
  timerCancellers: Unsubscribe[];
}

export function createHoldTracker(
  { device, store }: ServiceContext,
  onStart: (hold: Hold) => HoldListener,
): HoldTracker {
  const { clock, feedback } = device;
  let activeHold: ActiveHold | null = null;

  function vibrateTick(): void {
    feedback.vibrate(HOLD_TICK_VIBRATION_MS);
  }

  function startHold(kind: Hold['kind'], seconds: number): void {
    const startElapsedMs = clock.getUptime().elapsedMs;
    const durationMs = seconds * SECOND_MS;
    const timerCancellers = [clock.startTimer(durationMs, handleElapsed)];
    for (let second = 1; second < seconds; second += 1) {
      timerCancellers.push(clock.startTimer(second * SECOND_MS, vibrateTick));
    }
    activeHold = {
      kind,
      listener: onStart({ kind, startElapsedMs, durationMs }),
      touchedAreas: new Set(),
      hasElapsed: false,
      totalLiftMs: 0,
      lift: null,
      timerCancellers,
    };
    vibrateTick();
  }

  function clearHold(hold: ActiveHold): void {
    activeHold = null;
    hold.lift?.cancelTimer();
    hold.timerCancellers.forEach(cancelTimer => cancelTimer());
  }

  function completeIfReady(hold: ActiveHold): void {
    if (hold.hasElapsed && hold.lift === null) {
      clearHold(hold);
      hold.listener.onComplete();
      feedback.vibrate(HOLD_COMPLETE_VIBRATION_MS);
    }
  }

  function handleElapsed(): void {
    if (activeHold !== null) {
      activeHold.hasElapsed = true;
      completeIfReady(activeHold);
    }
  }

  function cancelHold(): void {
    const hold = activeHold;
    if (hold !== null) {
      clearHold(hold);
      hold.listener.onCancel();
    }
  }

  function handleTouchDown(area: TouchArea): void {
    if (activeHold === null && area === 'button') {
      startHold('touch', store.getData().sosSettings.holdSeconds);
    }
    if (activeHold?.kind !== 'touch') {
      return;
    }
    activeHold.touchedAreas.add(area);
    if (activeHold.lift !== null) {
      activeHold.lift.cancelTimer();
      activeHold.totalLiftMs += clock.getUptime().elapsedMs - activeHold.lift.startElapsedMs;
      activeHold.lift = null;
      completeIfReady(activeHold);
    }
  }

  function handleTouchUp(area: TouchArea): void {
    if (activeHold?.touchedAreas.delete(area) && activeHold.touchedAreas.size === 0) {
      const timeoutMs = Math.min(MAX_HOLD_LIFT_MS, MAX_HOLD_TOTAL_LIFT_MS - activeHold.totalLiftMs);
      activeHold.lift = {
        startElapsedMs: clock.getUptime().elapsedMs,
        cancelTimer: clock.startTimer(Math.max(0, timeoutMs), cancelHold),
      };
    }
  }

  function startCountdown(): void {
    // Some input devices report a brief touch before their click.
    if (activeHold?.kind !== 'countdown') {
      cancelHold();
      startHold('countdown', CLICK_COUNTDOWN_SECONDS);
    }
  }

  return { handleTouchDown, handleTouchUp, startCountdown, cancelHold };
}
