import {
  buildAutomaticMessage,
  buildManualMessage,
  MANUAL_NOTES,
} from '../../../src/services/sharing/locationMessages';
import { countSmsParts } from '../../../src/utils/smsParts';
import { startPhone } from '../../support/startPhone';
import { START_TIME } from '../../support/startTime';

const LONGEST_FIX = { lat: -89.99999, lng: -179.99999, accuracyM: 999999, measuredAt: START_TIME };

describe.each([
  ['a fresh position', { ...LONGEST_FIX, lastKnown: false }],
  ['a last known position', { ...LONGEST_FIX, lastKnown: true }],
  ['no position', null],
])('with %s, one SMS part holds', (_description, fix) => {
  test.each([
    ['request', 100],
    ['schedule', 100],
    ['low_battery', 10],
  ] as const)('the longest %s text', async (reason, batteryPercent) => {
    const phone = await startPhone({ state: { batteryPercent } });

    expect(countSmsParts(buildAutomaticMessage(phone.getServices(), reason, fix))).toBe(1);
  });

  test.each(MANUAL_NOTES)('the longest manual text with the note %s', async note => {
    const phone = await startPhone();

    expect(countSmsParts(buildManualMessage(phone.getServices(), note, fix))).toBe(1);
  });
});

test('an unknown battery level is left out', async () => {
  const phone = await startPhone({ state: { batteryPercent: null } });

  expect(buildAutomaticMessage(phone.getServices(), 'request', null)).toBe(
    'Current location unavailable.',
  );
});
