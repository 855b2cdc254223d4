import { createStore, type StoreApi } from 'zustand/vanilla';
import type { History, LogEntry } from '../History';
import type { PhoneState } from '../PhoneState';
import { NO_PROCESS, type RuntimeState } from '../RuntimeState';
import { createScheduler, type Scheduler } from '../time/scheduler';
import type { TimeSource } from '../time/TimeSource';
import type { AppProcess } from './appProcess';

/** The state and time that every part of the simulated phone shares. */
export interface Kernel {
  state: StoreApi<PhoneState>;
  runtime: StoreApi<RuntimeState>;
  scheduler: Scheduler;
  getWallTime(): number;
  getProcess(): AppProcess | undefined;
  appendHistory<Name extends keyof History>(name: Name, entry: History[Name][number]): void;
  appendLog(entry: Omit<LogEntry, 'at'>): void;
}

export function createKernel(initialState: PhoneState, timeSource: TimeSource): Kernel {
  const state = createStore(() => initialState);
  const runtime = createStore<RuntimeState>(() => ({
    ...NO_PROCESS,
    surfaces: [{ kind: 'screenOff' }],
  }));
  const scheduler = createScheduler(timeSource);

  function getWallTime(): number {
    return scheduler.getTime() + state.getState().wallClockOffsetMs;
  }

  function appendHistory(name: keyof History, entry: unknown): void {
    const { history } = state.getState();
    // Copying the list for each entry would make a 30-day simulation quadratic.
    const entries: unknown[] = history[name];
    entries.push(entry);
    state.setState({ history: { ...history } });
  }

  return {
    state,
    runtime,
    scheduler,
    getWallTime,
    getProcess: () => runtime.getState().app?.process,
    appendHistory,
    appendLog: entry => appendHistory('log', { at: getWallTime(), ...entry }),
  };
}
