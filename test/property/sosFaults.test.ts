import fc from 'fast-check';
import { sosScenario } from './sosScenarios';
import { findViolations } from './sosSimulation';

const RUN_COUNT = Number(process.env.SOS_SIMULATION_RUNS ?? 2000);
const SEED = Number(process.env.SOS_SIMULATION_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 250;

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
