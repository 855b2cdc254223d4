import fc from 'fast-check';
import { HOLD_MS } from '../support/sosHold';
import { sosScenario } from './sosScenarios';
import { findViolations } from './sosSimulation';

const RUN_COUNT = Number(process.env.SOS_SIMULATION_RUNS ?? 2000);
const SEED = Number(process.env.SOS_SIMULATION_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 250;

/** Exceeds the number of device calls in the SOS of the exhaustive kill test. */
const MAX_DEVICE_CALL_COUNT = 100;

// JS timers stay frozen throughout, as they do behind Android's call screen.
beforeAll(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'Date'] }));

test(
  `the SOS invariants hold in ${RUN_COUNT} runs with faults`,
  async () => {
    await fc.assert(
      fc.asyncProperty(sosScenario, async scenario => {
        expect(await findViolations(scenario)).toEqual([]);
      }),
      { numRuns: RUN_COUNT, seed: SEED, unbiased: true },
    );
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);

test.each(['killBefore', 'killAfter'])(
  'the invariants hold for a %s at each device call',
  async effect => {
    for (let callNumber = 1; callNumber <= MAX_DEVICE_CALL_COUNT; callNumber += 1) {
      const violations = await findViolations({
        recipients: Array(3).fill({ sendSms: true, call: true }),
        sosSettings: { mode: 'both', isCallLadderEnabled: false },
        state: { fix: null, smsResultDelayMs: 1000, callDurationMs: 5000 },
        faultsBeforeHold: [['injectFault', { effect, callNumber }]],
        holdMs: HOLD_MS,
        steps: [],
      });
      expect({ callNumber, violations }).toEqual({ callNumber, violations: [] });
    }
  },
);

test('the invariants hold if the signal returns just before a second send times out', async () => {
  const violations = await findViolations({
    recipients: [{ sendSms: true, call: false }],
    sosSettings: { mode: 'both', isCallLadderEnabled: false },
    state: {},
    faultsBeforeHold: [['injectFault', { method: 'sms.send', effect: 'hang', callCount: 2 }]],
    holdMs: HOLD_MS,
    steps: [
      { delayMs: 45_000, action: ['set', { signal: false }] },
      { delayMs: 17_500, action: ['set', { signal: true }] },
    ],
  });
  expect(violations).toEqual([]);
});
