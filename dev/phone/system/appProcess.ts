import type { WakeReason } from '../../../src/device/BackgroundRunner';
import type { CallState } from '../../../src/device/Dialer';
import type { IncomingSms } from '../../../src/device/SmsGateway';
import type { Unsubscribe } from '../../../src/device/Unsubscribe';

export interface ProcessEvent<Payload = void, Result = void> {
  subscribe(handler: (payload: Payload) => Result): Unsubscribe;
  /** Calls the handlers, oldest first, for as long as the process is alive. */
  emit(payload: Payload): Result[];
  getHandlers(): ((payload: Payload) => Result)[];
}

export type AppProcess = ReturnType<typeof createAppProcess>;

/** The lifetime of one process, and the events that Android delivers to it. */
export function createAppProcess(id: number) {
  let isAlive = true;

  function createEvent<Payload = void, Result = void>(): ProcessEvent<Payload, Result> {
    let subscriptions: { handler(payload: Payload): Result }[] = [];
    return {
      subscribe(handler) {
        const subscription = { handler };
        subscriptions = subscriptions.concat(subscription);
        return () => {
          subscriptions = subscriptions.filter(other => other !== subscription);
        };
      },
      emit: payload => subscriptions.flatMap(({ handler }) => (isAlive ? [handler(payload)] : [])),
      getHandlers: () => subscriptions.map(({ handler }) => handler),
    };
  }

  return {
    id,
    isAlive: () => isAlive,
    markDead() {
      isAlive = false;
    },
    appsChange: createEvent(),
    backKey: createEvent<void, boolean>(),
    callStateChange: createEvent<CallState>(),
    fixChange: createEvent(),
    foregroundChange: createEvent<boolean>(),
    homeIntent: createEvent(),
    incomingSms: createEvent<IncomingSms, Promise<void>>(),
    keyboardHeightChange: createEvent<number>(),
    statusChange: createEvent(),
    wake: createEvent<WakeReason, Promise<void>>(),
  };
}
