import { MINUTE_MS } from '../../../src/constants/time';
import type { Device } from '../../../src/device/Device';
import type { Services } from '../../../src/services/createServices';
import { NO_PROCESS, type ForegroundJob, type RunningApp } from '../RuntimeState';
import { createAppProcess, type AppProcess } from './appProcess';
import type { Kernel } from './kernel';

/** A job that runs for longer continues without the foreground service and its wake lock. */
const JOB_TIMEOUT_MS = 35 * MINUTE_MS;

export interface ProcessManager {
  /** Starts the process if it is dead. */
  ensureRunning(): RunningApp;
  killProcess(): void;
  /** Calls `job` synchronously, and runs the foreground service until it settles. */
  runForegroundJob<Result>(
    kind: ForegroundJob['kind'],
    job: () => Promise<Result>,
  ): Promise<Result>;
  /** Starts the process if necessary, and calls `deliverEvent` once its services are ready. */
  runHeadlessTask(deliverEvent: (process: AppProcess) => Promise<void>[]): void;
}

export function createProcessManager(
  { runtime, scheduler, getProcess }: Kernel,
  createDevice: (process: AppProcess) => Device,
  createServices: (device: Device) => Promise<Services>,
): ProcessManager {
  let processCount = 0;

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

  function releaseService(job: ForegroundJob): void {
    runtime.setState(({ foregroundJobs }) => ({
      foregroundJobs: foregroundJobs.filter(other => other !== job),
    }));
  }

  async function runForegroundJob<Result>(kind: ForegroundJob['kind'], job: () => Promise<Result>) {
    const entry = { kind, isStartedInForeground: runtime.getState().isForeground };
    runtime.setState(({ foregroundJobs }) => ({ foregroundJobs: foregroundJobs.concat(entry) }));
    const cancelTimeout = scheduler.schedule(JOB_TIMEOUT_MS, () => releaseService(entry));
    try {
      return await job();
    } finally {
      cancelTimeout();
      releaseService(entry);
    }
  }

  return {
    ensureRunning,
    killProcess() {
      getProcess()?.markDead();
      runtime.setState(NO_PROCESS);
    },
    runForegroundJob,
    runHeadlessTask(deliverEvent) {
      const { process, services } = ensureRunning();
      runForegroundJob('wake', async () => {
        await Promise.allSettled([services]);
        await Promise.allSettled(deliverEvent(process));
      });
    },
  };
}
