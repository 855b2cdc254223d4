import type { Device } from '../../../src/device/Device';

export type CapabilityName = Exclude<keyof Device, 'CameraView'>;

/** For example `sms.send`. */
export type DeviceMethod = {
  [Name in CapabilityName]: `${Name}.${keyof Device[Name] & string}`;
}[CapabilityName];

export type FaultEffect = 'hang' | 'throw' | 'reject' | 'killBefore' | 'killAfter';

export interface Fault {
  effect: FaultEffect;
  /** Omitted: every method matches. */
  method?: DeviceMethod;
  /** The leading arguments of a matching call, or a predicate on its arguments. */
  args?: unknown[] | ((...args: unknown[]) => boolean);
  /** The first matching call to affect, counted from 1 after injection. Default: 1. */
  callNumber?: number;
  /** How many matching calls to affect. Default: 1 for a kill, otherwise unlimited. */
  callCount?: number;
}

export type FaultInjector = ReturnType<typeof createFaultInjector>;

function matchesCall(fault: Fault, method: DeviceMethod, args: unknown[]): boolean {
  const { method: expectedMethod = method, args: expectedArgs = [] } = fault;
  if (expectedMethod !== method) {
    return false;
  }
  return typeof expectedArgs === 'function'
    ? expectedArgs(...args)
    : expectedArgs.every((expected, index) => expected === args[index]);
}

function affectsMatch(fault: Fault, matchNumber: number): boolean {
  const isKill = fault.effect === 'killBefore' || fault.effect === 'killAfter';
  const { callNumber = 1, callCount = isKill ? 1 : Infinity } = fault;
  return matchNumber >= callNumber && matchNumber < callNumber + callCount;
}

/** Counts `Device` calls and decides which of them fail. It outlives the app's process. */
export function createFaultInjector() {
  let injections: { fault: Fault; matchCount: number }[] = [];
  const callCounts = new Map<DeviceMethod, number>();
  let totalCallCount = 0;

  /** Without `method`, counts the calls of every method. */
  function getCallCount(method?: DeviceMethod): number {
    return method === undefined ? totalCallCount : (callCounts.get(method) ?? 0);
  }

  /** Returns the effect of the oldest fault that affects this call. */
  function registerCall(method: DeviceMethod, args: unknown[]): FaultEffect | undefined {
    totalCallCount += 1;
    callCounts.set(method, getCallCount(method) + 1);
    const matches = injections.filter(({ fault }) => matchesCall(fault, method, args));
    for (const injection of matches) {
      injection.matchCount += 1;
    }
    return matches.find(({ fault, matchCount }) => affectsMatch(fault, matchCount))?.fault.effect;
  }

  function injectFault(fault: Fault): void {
    injections.push({ fault, matchCount: 0 });
  }

  function clearFaults(): void {
    injections = [];
  }

  return { getCallCount, registerCall, injectFault, clearFaults };
}
