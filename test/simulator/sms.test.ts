import { SIM_PATCHES, type PhonePatch } from '../../dev/phone/PhoneConfig';
import { ANNA, DAVID } from '../../dev/presets/people';
import { SMS_RESULT_TIMEOUT_MS } from '../../src/constants/limits';
import { MINUTE_MS } from '../../src/constants/time';
import { START_TIME } from '../support/startTime';
import { observePromise, startBarePhone } from './startBarePhone';

const GSM_PART_LENGTH = 153;

test.each<[string, PhonePatch, string]>([
  ['no signal', { signal: false }, 'no_signal'],
  ['airplane mode', { isAirplaneModeOn: true }, 'radio_off'],
  ['no SIM', SIM_PATCHES.none, 'no_sim'],
  ['two SIMs and no default', SIM_PATCHES.dualAskEveryTime, 'no_sim'],
  ['no permission', { permissions: { sendSms: false } }, 'permission_denied'],
])('a send with %s fails', async (_name, state, reason) => {
  const { device } = await startBarePhone({ state });

  expect(await device.sms.send(ANNA.phone, 'Hello', null)).toEqual({ outcome: 'failed', reason });
});

test('an explicit SIM works when there is no default', async () => {
  const { device } = await startBarePhone({ state: SIM_PATCHES.dualAskEveryTime });

  expect(await device.sms.send(ANNA.phone, 'Hello', 2)).toEqual({ outcome: 'sent' });
});

test.each([
  [1, 'sent'],
  [2, 'failed'],
])('when part 2 fails, a %d-part message is %s', async (partCount, outcome) => {
  const { device } = await startBarePhone({
    state: { radioFaults: [{ effect: 'failPart', partNumber: 2 }] },
  });

  const result = await device.sms.send(ANNA.phone, 'a'.repeat(partCount * GSM_PART_LENGTH), null);

  expect(result.outcome).toBe(outcome);
});

test('a radio that never answers gives "unconfirmed" at the timeout', async () => {
  const { phone, device } = await startBarePhone({
    state: { radioFaults: [{ effect: 'neverAnswer' }] },
  });
  const handleSettled = observePromise(device.sms.send(ANNA.phone, 'Hello', null));

  await phone.advanceTime(SMS_RESULT_TIMEOUT_MS - 1);
  expect(handleSettled).not.toHaveBeenCalled();
  await phone.advanceTime(1);
  expect(handleSettled).toHaveBeenCalledWith({ outcome: 'unconfirmed' });
});

test.each([
  [MINUTE_MS - 1, { outcome: 'failed', reason: 'rate_limited' }],
  [MINUTE_MS, { outcome: 'sent' }],
])('part 31, sent by a new process %d ms after 30 parts, is %j', async (delayMs, expected) => {
  const { phone, device } = await startBarePhone();
  await device.sms.send(ANNA.phone, 'a'.repeat(30 * GSM_PART_LENGTH), null);
  await phone.kill();
  await phone.openApp();

  await phone.advanceTime(delayMs);

  expect(await phone.getDevice().sms.send(ANNA.phone, 'Hello', null)).toEqual(expected);
});

test('a message handed to the radio goes out although the process dies', async () => {
  const { phone, device } = await startBarePhone({ state: { smsResultDelayMs: 1000 } });
  device.sms.send(ANNA.phone, 'Hello', null);

  await phone.kill();

  expect(phone.log()).toEqual([
    { at: START_TIME, kind: 'text', to: ANNA.phone, body: 'Hello', outcome: 'sent' },
  ]);
});

describe('with the process dead and a filter set', () => {
  async function startFilteredPhone(state?: PhonePatch) {
    const harness = await startBarePhone({ state });
    harness.device.sms.setIncomingFilter(['5550101']);
    await harness.phone.kill();
    return harness;
  }

  test('a matching sender reaches a new process without an activity', async () => {
    const { phone, handleIncoming } = await startFilteredPhone();

    await phone.receiveText('(202) 555-0101', 'where');

    expect(handleIncoming).toHaveBeenCalledWith({
      from: '(202) 555-0101',
      body: 'where',
      subscriptionId: 1,
    });
    expect(phone.hasActivity()).toBe(false);
  });

  test.each<[string, string, PhonePatch]>([
    ['from another sender', DAVID.phone, {}],
    ['without the permission', ANNA.phone, { permissions: { receiveSms: false } }],
    ['in the lite flavour', ANNA.phone, { supportsIncomingSms: false }],
  ])('a message %s does not start the process', async (_name, from, state) => {
    const { phone } = await startFilteredPhone(state);

    await phone.receiveText(from, 'where');

    expect(phone.isProcessRunning()).toBe(false);
  });
});
