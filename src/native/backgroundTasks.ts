import type { BackgroundRunner, WakeReason } from '../device/BackgroundRunner';
import type { IncomingSms, SmsGateway } from '../device/SmsGateway';
import type { Unsubscribe } from '../device/Unsubscribe';
import NativeBackground from './specs/NativeBackground';

/** Must equal `TASK_KEY` in BackgroundTask.kt. */
export const BACKGROUND_TASK_KEY = 'PorchlightBackgroundTask';

/** The data of a headless task, as BackgroundTask.kt builds it. */
export type BackgroundTask =
  | { type: 'wake'; reason: WakeReason }
  | { type: 'sms'; from: string; body: string; subscriptionId?: number }
  | { type: 'job'; jobId: number };

export interface BackgroundTasks {
  runner: BackgroundRunner;
  onIncomingSms: SmsGateway['onIncoming'];
  /** Resolves when the work for `task` has settled, which releases the service. Never rejects. */
  runTask(task: BackgroundTask): Promise<void>;
}

function createHandlerSet<Event>() {
  const handlers = new Set<(event: Event) => Promise<void>>();
  return {
    addHandler(handler: (event: Event) => Promise<void>): Unsubscribe {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    callHandlers: (event: Event) => [...handlers].map(async handler => handler(event)),
  };
}

export function createBackgroundTasks(): BackgroundTasks {
  const wakeHandlers = createHandlerSet<WakeReason>();
  const smsHandlers = createHandlerSet<IncomingSms>();
  const runningJobs = new Map<number, Promise<unknown>>();
  let nextJobId = 1;

  function startWork(task: BackgroundTask): unknown[] {
    switch (task.type) {
      case 'wake':
        return wakeHandlers.callHandlers(task.reason);
      case 'sms':
        return smsHandlers.callHandlers({
          from: task.from,
          body: task.body,
          subscriptionId: task.subscriptionId ?? null,
        });
      case 'job':
        return [runningJobs.get(task.jobId)];
    }
  }

  return {
    runner: {
      setAlarm: triggerAtMs => NativeBackground.setAlarm(triggerAtMs),
      onWake: wakeHandlers.addHandler,
      async runForegroundJob(kind, job) {
        const jobId = nextJobId++;
        // Requested first, because `job` can open the call screen, and Android grants location
        // access to the service according to whether our activity is visible.
        NativeBackground.startJobTask(jobId, kind);
        const result = job();
        runningJobs.set(jobId, result);
        return result.finally(() => runningJobs.delete(jobId));
      },
    },
    onIncomingSms: smsHandlers.addHandler,
    async runTask(task) {
      await Promise.allSettled(startWork(task));
    },
  };
}
