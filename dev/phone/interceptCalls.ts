import type { AppProcess } from './system/appProcess';
import type { CapabilityName, DeviceMethod } from './system/faultInjector';
import { killApp } from './system/lifecycle';
import type { PhoneSystem } from './system/PhoneSystem';

type Method = (...args: unknown[]) => unknown;

/** These have no effect and are called while rendering, so they are neither counted nor failed. */
const SYNCHRONOUS_GETTERS: DeviceMethod[] = [
  'clock.getTime',
  'clock.getUptime',
  'clock.getUtcOffsetMs',
  'dialer.getCallState',
  'photos.getUri',
  'window.isForeground',
];

/** The result of a call that does nothing: an inert `Unsubscribe`, or a forever pending promise. */
function createInertResult(method: DeviceMethod): unknown {
  const returnsUnsubscribe = method === 'clock.startTimer' || /\.on[A-Z]/.test(method);
  return returnsUnsubscribe ? () => {} : new Promise(() => {});
}

function settleWhileAlive(process: AppProcess, result: Promise<unknown>): Promise<unknown> {
  return new Promise((resolve, reject) => {
    result.then(
      value => process.isAlive() && resolve(value),
      error => process.isAlive() && reject(error),
    );
  });
}

function interceptMethod(
  system: PhoneSystem,
  process: AppProcess,
  method: DeviceMethod,
  implementation: Method,
): Method {
  return (...args) => {
    if (!process.isAlive()) {
      return createInertResult(method);
    }
    const effect = system.faults.registerCall(method, args);
    switch (effect) {
      case 'throw':
        throw new Error(`injected exception in ${method}`);
      case 'reject':
        return settleWhileAlive(
          process,
          Promise.reject(new Error(`injected rejection in ${method}`)),
        );
      case 'hang':
        return createInertResult(method);
      case 'killBefore':
        killApp(system);
        return createInertResult(method);
    }
    const result = implementation(...args);
    if (effect === 'killAfter') {
      killApp(system);
    }
    return result instanceof Promise ? settleWhileAlive(process, result) : result;
  };
}

/** Adds call counting, fault injection and process death to every method of `capabilities`. */
export function interceptCalls<Capabilities extends Record<CapabilityName, object>>(
  system: PhoneSystem,
  process: AppProcess,
  capabilities: Capabilities,
): Capabilities {
  const intercepted: Record<string, object> = {};
  for (const [capabilityName, capability] of Object.entries(capabilities)) {
    const methods: Record<string, Method> = {};
    for (const [methodName, implementation] of Object.entries(capability)) {
      const method = `${capabilityName}.${methodName}` as DeviceMethod;
      methods[methodName] = SYNCHRONOUS_GETTERS.includes(method)
        ? implementation
        : interceptMethod(system, process, method, implementation);
    }
    intercepted[capabilityName] = methods;
  }
  return intercepted as Capabilities;
}
