import { createStore } from 'zustand/vanilla';
import { SETUP_IDLE_TIMEOUT_MS } from '../../constants/pin';
import type { Device } from '../../device/Device';
import type { Unsubscribe } from '../../device/Unsubscribe';
import type { ReadonlyStore } from '../../storage/store';

/** The period after a correct PIN during which setup screens open without a prompt. */
export interface SetupSession extends ReadonlyStore<{ isActive: boolean }> {
  start(): void;
  end(): void;
  /** Restarts the idle timeout. */
  recordActivity(): void;
  /** Wraps a picker or system dialog, during which leaving the app does not end the session. */
  runWithSystemUi<Result>(operation: () => Promise<Result>): Promise<Result>;
}

export function createSetupSession(device: Device): SetupSession {
  const { clock } = device;
  const state = createStore(() => ({ isActive: false }));
  let systemUiCount = 0;
  let cancelIdleTimer: Unsubscribe | undefined;

  function end(): void {
    cancelIdleTimer?.();
    state.setState({ isActive: false });
  }

  function endUnlessInSystemUi(): void {
    if (systemUiCount === 0) {
      end();
    }
  }

  function recordActivity(): void {
    if (state.getState().isActive) {
      cancelIdleTimer?.();
      cancelIdleTimer = clock.startTimer(SETUP_IDLE_TIMEOUT_MS, endUnlessInSystemUi);
    }
  }

  function start(): void {
    state.setState({ isActive: true });
    recordActivity();
  }

  async function runWithSystemUi<Result>(operation: () => Promise<Result>): Promise<Result> {
    systemUiCount += 1;
    try {
      return await operation();
    } finally {
      systemUiCount -= 1;
      recordActivity();
    }
  }

  device.window.onForegroundChange(isForeground => {
    if (!isForeground) {
      endUnlessInSystemUi();
    }
  });
  return { ...state, start, end, recordActivity, runWithSystemUi };
}
