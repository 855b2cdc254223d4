import { SIM_PATCHES } from '../../dev/phone/PhoneConfig';
import { ANNA, DAVID } from '../../dev/presets/people';
import { createSmsDispatcher, type OutgoingSms } from '../../src/services/sms/smsDispatcher';
import { startPhone } from '../support/startPhone';

const FIX = { lat: 1, lng: 2, accuracyM: 10, lastKnown: false, measuredAt: 0 };
const ROUTINE_SMS: OutgoingSms = { phone: ANNA.phone, body: 'routine', priority: 'routine' };
const SOS_SMS: OutgoingSms = { phone: DAVID.phone, body: 'sos', priority: 'sos' };
const RATE_WINDOW_MS = 61000;

async function startDispatcher(setup?) {
  const phone = await startPhone(setup);
  const { send } = createSmsDispatcher(phone.getServices());
  function sendMany(message: OutgoingSms, count: number) {
    Array.from({ length: count }, () => send(message));
  }
  return { phone, send, sendMany };
}

function createLoggedSms(id: string, fix = FIX): OutgoingSms {
  return { ...ROUTINE_SMS, logEntry: { id, reason: 'manual', fix } };
}

describe('results', () => {
  it('hands a message to the gateway synchronously', async () => {
    const { phone, send } = await startDispatcher();
    send(SOS_SMS);
    expect(phone.getDeviceCallCount('sms.send')).toBe(1);
  });

  it.each([
    ['throw', 'failed'],
    ['reject', 'failed'],
    ['hang', 'unconfirmed'],
  ] as const)('maps the gateway fault %s to %s', async (effect, outcome) => {
    const { phone, send } = await startDispatcher();
    await phone.injectFault({ method: 'sms.send', effect });
    const result = send(SOS_SMS);
    await phone.advanceTime(31000);
    expect(await result).toMatchObject({ outcome });
  });
});

describe('location log', () => {
  it.each([
    ['sent', {}, FIX],
    ['no_fix', {}, null],
    ['failed', { signal: false }, null],
    ['denied', { permissions: { sendSms: false } }, FIX],
  ])('records the outcome %s', async (outcome, state, fix) => {
    const { phone, send } = await startDispatcher({ state });
    send(createLoggedSms('entry', fix));
    await phone.advanceTime(0);
    expect(phone.getStoredData().locationSends).toMatchObject([{ to: ANNA.phone, outcome }]);
  });

  it('marks a result that was lost to a kill as unconfirmed', async () => {
    const { phone, send } = await startDispatcher({ state: { smsResultDelayMs: 5000 } });
    send(createLoggedSms('entry'));
    await phone.advanceTime(0);
    await phone.kill();
    await phone.openApp();
    expect(phone.getStoredData().locationSends).toMatchObject([{ outcome: 'unconfirmed' }]);
  });

  it('marks a lost result when the data loads late', async () => {
    const entry = { id: 'entry', to: ANNA.phone, reason: 'manual', sentAt: 0, lat: 1, lng: 2 };
    const phone = await startPhone({
      data: { locationSends: [{ ...entry, outcome: 'pending' }] },
      state: { isStorageReadFailing: true },
    });
    await phone.set({ isStorageReadFailing: false });
    await phone.getServices().store.synchronize();
    expect(phone.getServices().store.getData().locationSends[0].outcome).toBe('unconfirmed');
  });

  it('keeps the newest 50 entries', async () => {
    const { phone, send } = await startDispatcher();
    const ids = Array.from({ length: 55 }, (_, index) => `entry-${index}`);
    ids.forEach(id => send(createLoggedSms(id)));
    await phone.advanceTime(6 * RATE_WINDOW_MS);
    expect(phone.getStoredData().locationSends.map(({ id }) => id)).toEqual(ids.slice(5).reverse());
  });
});

describe('rate limit', () => {
  it('delays the 31st part until the window has passed', async () => {
    const { phone, sendMany } = await startDispatcher();
    sendMany(SOS_SMS, 31);
    await phone.advanceTime(RATE_WINDOW_MS - 1);
    expect(phone.log()).toHaveLength(30);
    await phone.advanceTime(1);
    expect(phone.log().map(entry => entry.outcome)).toEqual(Array(31).fill('sent'));
  });

  it('sends an SOS immediately behind a backlog of routine messages', async () => {
    const { phone, send, sendMany } = await startDispatcher();
    sendMany(ROUTINE_SMS, 40);
    send(SOS_SMS);
    expect(phone.log().at(-1).body).toBe('sos');
  });

  it('sends a manual message before the queued scheduled ones', async () => {
    const { phone, send, sendMany } = await startDispatcher();
    sendMany({ ...ROUTINE_SMS, logEntry: { id: 'entry', reason: 'schedule', fix: FIX } }, 20);
    send({ ...ROUTINE_SMS, body: 'manual' });
    await phone.advanceTime(RATE_WINDOW_MS);
    expect(phone.log()[10].body).toBe('manual');
  });

  it('counts the parts sent by the previous process', async () => {
    const { phone, sendMany } = await startDispatcher();
    sendMany(SOS_SMS, 30);
    await phone.advanceTime(0);
    await phone.kill();
    await phone.openApp();
    createSmsDispatcher(phone.getServices()).send(SOS_SMS);
    expect(phone.log()).toHaveLength(30);
  });

  it('drops a delayed message that was cancelled', async () => {
    const { phone, send, sendMany } = await startDispatcher();
    let isCancelled = false;
    sendMany(SOS_SMS, 30);
    const result = send({ ...SOS_SMS, isCancelled: () => isCancelled });
    isCancelled = true;
    await phone.advanceTime(RATE_WINDOW_MS);
    expect(await result).toEqual({ outcome: 'cancelled' });
    expect(phone.log()).toHaveLength(30);
  });
});

describe('SIM selection with two SIMs on "ask every time"', () => {
  it.each([
    ['the first SIM by default', null, null, 1],
    ['the chosen SIM', 2, null, 2],
    ['the first SIM when the chosen one is gone', 9, null, 1],
    ["the request's SIM before the chosen one", 1, 2, 2],
  ])('uses %s', async (_case, simSubscriptionId, preferredSubscriptionId, expectedId) => {
    const { phone, send } = await startDispatcher({
      state: SIM_PATCHES.dualAskEveryTime,
      data: { settings: { simSubscriptionId } },
    });
    send({ ...ROUTINE_SMS, preferredSubscriptionId });
    expect(phone.getTexts()).toMatchObject([{ subscriptionId: expectedId }]);
  });
});
