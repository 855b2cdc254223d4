import { PRESS_DEBOUNCE_MS, PRESS_DEBOUNCE_RADIUS_DP } from '../constants/touch';
import type { Clock } from '../device/Clock';

export interface Point {
  x: number;
  y: number;
}

export interface Press {
  point: Point;
  /** Consecutive presses within one group, such as a keypad, are never bounces. */
  repeatGroup?: string;
}

/** Shared by all controls, so that a bounce cannot land on the screen that the press opened. */
export interface PressDebouncer {
  isBounce(press: Press): boolean;
  /** Call it for ignored touches too, so that a whole burst counts as one press. */
  recordRelease(press: Press): void;
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function createPressDebouncer(clock: Clock): PressDebouncer {
  let previous: (Press & { releasedAtMs: number }) | null = null;

  function isBounce({ point, repeatGroup }: Press): boolean {
    if (previous === null) {
      return false;
    }
    const elapsedMs = clock.getUptime().elapsedMs - previous.releasedAtMs;
    const isRepeat = repeatGroup !== undefined && repeatGroup === previous.repeatGroup;
    return (
      !isRepeat &&
      elapsedMs < PRESS_DEBOUNCE_MS &&
      getDistance(point, previous.point) <= PRESS_DEBOUNCE_RADIUS_DP
    );
  }

  return {
    isBounce,
    recordRelease(press) {
      previous = { ...press, releasedAtMs: clock.getUptime().elapsedMs };
    },
  };
}
