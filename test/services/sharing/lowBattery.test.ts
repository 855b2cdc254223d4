import type { PhonePatch } from '../../../dev/phone/PhoneConfig';
import { ANNA, DAVID } from '../../../dev/presets/people';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/constants/time';
import { SAMPLE_MAP_LINK } from '../../support/sharingFixtures';
import { startPhone, type TestPhone } from '../../support/startPhone';
import { listLogOutcomes, listRecipients } from './backgroundPhone';

function startWithAlert(state?: PhonePatch, contactIds = [ANNA.id]): Promise<TestPhone> {
  return startPhone({ data: { lowBatteryAlert: { enabled: true, contactIds } }, state });
}

/** Holds each level for an hour, starting with the process dead. */
async function passBatteryLevels(phone: TestPhone, percentages: number[]): Promise<void> {
  for (const batteryPercent of percentages) {
    await phone.kill();
    await phone.set({ batteryPercent });
    await phone.advanceTime(HOUR_MS);
  }
}

test('the alert is off by default', async () => {
  const phone = await startPhone({ state: { batteryPercent: 5 } });

  await phone.advanceTime(HOUR_MS);

  expect(phone.getTexts()).toEqual([]);
});

test('a running process sends the position as soon as the battery is at 10%', async () => {
  const phone = await startWithAlert();

  await phone.set({ batteryPercent: 10 });
  await phone.advanceTime(SECOND_MS);

  expect(phone.getTexts()).toMatchObject([
    {
      to: ANNA.phone,
      body: `My phone may soon turn off. My location: ${SAMPLE_MAP_LINK} (within 12 m, 14:25). Battery 10%.`,
    },
  ]);
});

test('a dead process sends the position within 10 minutes', async () => {
  const phone = await startWithAlert({ batteryPercent: 11 });
  await phone.advanceTime(6 * MINUTE_MS);
  await phone.kill();

  await phone.set({ batteryPercent: 10 });
  await phone.advanceTime(10 * MINUTE_MS);

  expect(phone.getStoredData().locationSends).toMatchObject([
    { reason: 'low_battery', outcome: 'sent' },
  ]);
});

test.each([
  [[50, 11], 0],
  [[10, 9, 3], 1],
  [[10, 12, 10], 1],
  [[10, 15, 10], 2],
])('the battery levels %j cause %d texts', async (percentages, expectedCount) => {
  const phone = await startWithAlert();

  await passBatteryLevels(phone, percentages);

  expect(phone.getTexts()).toHaveLength(expectedCount);
});

test('a reboot does not repeat the text', async () => {
  const phone = await startWithAlert();
  await passBatteryLevels(phone, [8]);

  await phone.reboot();
  await phone.advanceTime(HOUR_MS);

  expect(phone.getTexts()).toHaveLength(1);
});

test('a charging phone sends nothing', async () => {
  const phone = await startWithAlert({ isCharging: true });

  await passBatteryLevels(phone, [4]);

  expect(phone.getTexts()).toEqual([]);
});

test('only the person whose text failed is tried again', async () => {
  const radioFaults = [{ to: DAVID.phone, effect: 'fail' as const }];
  const phone = await startWithAlert({ batteryPercent: 9, radioFaults }, [ANNA.id, DAVID.id]);
  await phone.advanceTime(MINUTE_MS);

  await phone.set({ radioFaults: [] });
  await phone.advanceTime(HOUR_MS);

  expect(listRecipients(phone)).toEqual([ANNA.phone, DAVID.phone, DAVID.phone]);
});

test('a text that failed without signal is sent when the signal returns', async () => {
  const phone = await startWithAlert({ batteryPercent: 9, signal: false });
  await phone.advanceTime(8 * MINUTE_MS);

  await phone.set({ signal: true });
  await phone.advanceTime(SECOND_MS);

  expect(listLogOutcomes(phone)).toEqual(['failed', 'sent']);
});

test('a text that is lost to a kill is sent later', async () => {
  const phone = await startWithAlert({ batteryPercent: 9 });

  await phone.kill();
  await phone.advanceTime(HOUR_MS);

  expect(listLogOutcomes(phone)).toEqual(['failed', 'sent']);
});

test("a kill while another person's text is pending does not repeat a sent one", async () => {
  const radioFaults = [{ to: DAVID.phone, effect: 'neverAnswer' as const }];
  const phone = await startWithAlert({ batteryPercent: 9, radioFaults }, [ANNA.id, DAVID.id]);
  await phone.advanceTime(10 * SECOND_MS);

  await phone.kill();
  await phone.advanceTime(HOUR_MS);

  expect(listRecipients(phone)).toEqual([ANNA.phone, DAVID.phone, DAVID.phone]);
});
