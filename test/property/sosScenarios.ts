import fc from 'fast-check';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { HOLD_MS } from '../support/sosHold';

const { boolean, constant, constantFrom, integer, record } = fc;

/** An action is a phone command, `jumpClock` or `confirmSafe`, followed by its arguments. */
function createAction(weight: number, name: string, ...args: fc.Arbitrary<unknown>[]) {
  return { weight, arbitrary: fc.tuple(constant(name), ...args) };
}

function createDeviceFault(weight: number, method: string, ...effects: string[]) {
  const fault = record({
    method: constant(method),
    effect: constantFrom(...effects),
    callNumber: integer({ min: 1, max: 3 }),
    callCount: integer({ min: 1, max: 6 }),
  });
  return createAction(weight, 'injectFault', fault);
}

/** Every await in the services waits on a `Device` call, so this can kill at any of them. */
const killAtDeviceCall = record({
  effect: constantFrom('killBefore', 'killAfter'),
  callNumber: integer({ min: 1, max: 60 }),
});

const radioFault = constantFrom(
  { effect: 'fail' },
  { effect: 'neverAnswer' },
  { effect: 'failPart', partNumber: 2 },
);

const revokedPermission = constantFrom({ sendSms: false }, { phone: false }, { location: false });

const FAULTS = [
  createAction(6, 'injectFault', killAtDeviceCall),
  createAction(5, 'set', record({ signal: constantFrom(false, false, true) })),
  createAction(2, 'set', record({ isStorageWriteFailing: boolean() })),
  createAction(2, 'set', record({ radioFaults: fc.array(radioFault, { maxLength: 1 }) })),
  createAction(2, 'set', record({ permissions: revokedPermission })),
  createDeviceFault(2, 'sms.send', 'hang', 'throw', 'reject'),
  createDeviceFault(1, 'dialer.call', 'hang', 'throw', 'reject'),
  createDeviceFault(1, 'location.getFix', 'hang', 'throw', 'reject'),
  createDeviceFault(2, 'storage.setMany', 'throw', 'reject'),
];

const INTERRUPTIONS = [
  createAction(3, 'kill'),
  createAction(2, 'reboot'),
  createAction(3, 'jumpClock', constantFrom(HOUR_MS, -HOUR_MS, 2 * DAY_MS, -2 * DAY_MS)),
  createAction(1, 'openApp'),
  createAction(1, 'turnScreenOff'),
  createAction(1, 'confirmSafe'),
];

const step = record({
  delayMs: constantFrom(0, 0, 300, 1500, 3000, 16_000, 45_000, 4 * MINUTE_MS),
  action: fc.oneof(...FAULTS, ...INTERRUPTIONS),
});

export const sosScenario = record({
  recipients: fc.array(record({ sendSms: constantFrom(true, true, false), call: boolean() }), {
    minLength: 1,
    maxLength: 5,
  }),
  sosSettings: record({
    mode: constantFrom('both', 'both', 'both', 'sms', 'call'),
    messageTemplate: constantFrom('', 'x'.repeat(120)),
    isCallLadderEnabled: boolean(),
  }),
  state: record({
    fix: constantFrom(
      ...[1000, 4000, 9000].map(afterMs => ({ lat: 1, lng: 2, accuracyM: 3, afterMs })),
      null,
    ),
    smsResultDelayMs: constantFrom(0, 1000, 5000),
    callStartDelayMs: constantFrom(0, 2000, null),
    callDurationMs: constantFrom(5000, 25_000, 130_000),
    alarmDelayMs: constantFrom(0, 0, MINUTE_MS, 31 * MINUTE_MS),
    serviceRestartDelayMs: constantFrom(null, null, 5000),
  }),
  faultsBeforeHold: fc.array(fc.oneof(...FAULTS), { maxLength: 3 }),
  holdMs: fc.oneof(
    { weight: 12, arbitrary: constant(HOLD_MS) },
    integer({ min: 0, max: HOLD_MS - 1 }),
  ),
  steps: fc.array(step, { maxLength: 8 }),
});

export type SosScenario = typeof sosScenario extends fc.Arbitrary<infer Value> ? Value : never;
