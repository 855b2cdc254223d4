import { MINUTE_MS } from '../../../src/constants/time';
import type { Device } from '../../../src/device/Device';
import type { Unsubscribe } from '../../../src/device/Unsubscribe';
import type { Services } from '../../../src/services/createServices';
import { NO_PROCESS, type ForegroundJob, type RunningApp } from '../RuntimeState';
import { createAppProcess, type AppProcess } from './appProcess';
import type { Kernel } from './kernel';

/** A job that runs for longer continues without the foreground service and its wake lock. */
const JOB_TIMEOUT_MS = 35 * MINUTE_MS;

/** Delivers an event to `process`, and returns the promises of its handlers. */
type HeadlessTask = (process: AppProcess) => Promise<void>[];

export interface ProcessManager {
  /** Starts the process if it is dead. */
  ensureRunning(): RunningApp;
  /** A running foreground service restarts after `serviceRestartDelayMs`. */
  killProcess(): void;
  cancelServiceRestart(): void;
  /** Calls `job` synchronously, and runs the foreground service until it settles. */
  runForegroundJob<Result>(
    kind: ForegroundJob['kind'],
    job: () => Promise<Result>,
  ): Promise<Result>;
  /** Starts the process if necessary, and calls `task` once its services are ready. */
  runHeadlessTask(task: HeadlessTask): void;
}

export function createProcessManager(
  { state, runtime, scheduler, getProcess }: Kernel,
  createDevice: (process: AppProcess) => Device,
  createServices: (device: Device) => Promise<Services>,
): ProcessManager {
  let processCount = 0;
  let cancelRestartTimer: Unsubscribe | undefined;

  function startProcess(): RunningApp {
    processCount += 1;
    const process = createAppProcess(processCount);
    const device = createDevice(process);
    // Deferred, so that the process is registered before a fault can kill it.
    const app = { process, device, services: Promise.resolve(device).then(createServices) };
    runtime.setState({ app });
    return app;
  }

  function ensureRunning(): RunningApp {
    return runtime.getState().app ?? startProcess();
  }

  function getJobs(): ForegroundJob[] {
    return runtime.getState().foregroundJobs;
  }

  function releaseService(job: ForegroundJob): void {
    runtime.setState({ foregroundJobs: getJobs().filter(other => other !== job) });
  }

  async function runForegroundJob<Result>(kind: ForegroundJob['kind'], job: () => Promise<Result>) {
    const entry = { kind, isStartedInForeground: runtime.getState().isForeground };
    runtime.setState({ foregroundJobs: getJobs().concat(entry) });
    const cancelTimeout = scheduler.schedule(JOB_TIMEOUT_MS, () => releaseService(entry));
    try {
      return await job();
    } finally {
      cancelTimeout();
      releaseService(entry);
    }
  }

  function runHeadlessTask(task: HeadlessTask): void {
    const { process, services } = ensureRunning();
    runForegroundJob('wake', async () => {
      await Promise.allSettled([services]);
      await Promise.allSettled(task(process));
    });
  }

  /** Kotlin turns each redelivered task into an alarm wake, so that no SMS is handled twice. */
  function restartService(killedJobs: ForegroundJob[]): void {
    killedJobs.forEach(() => runHeadlessTask(process => process.wake.emit('alarm')));
  }

  function cancelServiceRestart(): void {
    cancelRestartTimer?.();
  }

  function killProcess(): void {
    const { serviceRestartDelayMs } = state.getState();
    const killedJobs = getJobs();
    if (serviceRestartDelayMs !== null && killedJobs.length > 0) {
      cancelServiceRestart();
      cancelRestartTimer = scheduler.schedule(serviceRestartDelayMs, () =>
        restartService(killedJobs),
      );
    }
    getProcess()?.markDead();
    runtime.setState(NO_PROCESS);
  }

  return { ensureRunning, killProcess, cancelServiceRestart, runForegroundJob, runHeadlessTask };
}
