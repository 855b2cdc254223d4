import { DEFAULT_FIX } from '../../../dev/phone/PhoneConfig';
import { ANNA, DAVID } from '../../../dev/presets/people';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import {
  getStoredEvent,
  holdSos,
  listCalledPhones,
  listSentTexts,
  startSos,
} from '../../support/sosHold';
import { startPhone } from '../../support/startPhone';

const SLOW_FIX = { state: { fix: { ...DEFAULT_FIX, afterMs: 4000 } } };

function listAlerts(phone) {
  return listSentTexts(phone).filter(({ body }) => body.includes('maps'));
}

test.each(['kill', 'reboot'])(
  'after a %s while locating, the SOS resumes with no screen',
  async command => {
    const phone = await startSos(SLOW_FIX);
    await phone[command]();
    await phone.advanceTime(20_000);
    expect(listAlerts(phone)).toHaveLength(3);
    expect(listCalledPhones(phone)).toEqual([ANNA.phone]);
  },
);

test('a text whose result was lost is sent once more', async () => {
  const phone = await startSos({ state: { smsResultDelayMs: 1000 } });
  await phone.kill();
  await phone.advanceTime(HOUR_MS);
  expect(phone.getTexts()).toHaveLength(6);
});

test('a kill during the call repeats neither the texts nor the call', async () => {
  const phone = await startSos();
  await phone.kill();
  await phone.advanceTime(MINUTE_MS);
  expect(phone.log()).toHaveLength(4);
});

test('a call found in progress after a kill is not credited to an earlier number', async () => {
  const phone = await startSos({ state: { callStartDelayMs: null } });
  await phone.set({ callStartDelayMs: 0 });
  await phone.injectFault({ method: 'dialer.call', effect: 'killAfter' });
  await phone.advanceTime(MINUTE_MS);
  expect(listCalledPhones(phone)).toEqual([ANNA.phone, DAVID.phone]);
  expect(getStoredEvent(phone).results[3]).toMatchObject({
    phone: ANNA.phone,
    outcome: 'unconfirmed',
  });
});

test('after a reboot with two broadcasts, the ladder calls the next person once', async () => {
  const phone = await startSos();
  await phone.reboot();
  await phone.sendBroadcast('boot');
  await phone.advanceTime(MINUTE_MS);
  expect(listCalledPhones(phone)).toEqual([ANNA.phone, DAVID.phone]);
});

test('an SOS that resumes after 30 minutes texts but does not call', async () => {
  const phone = await startSos(SLOW_FIX);
  await phone.set({ alarmDelayMs: 30 * MINUTE_MS });
  await phone.kill();
  await phone.advanceTime(HOUR_MS);
  expect(listAlerts(phone)).toHaveLength(3);
  expect(phone.getCalls()).toEqual([]);
});

test('after a reboot that reset the clock, the SOS texts but does not call', async () => {
  const phone = await startSos(SLOW_FIX);
  await phone.kill();
  phone.system.state.setState({ wallClockOffsetMs: -365 * DAY_MS });
  await phone.reboot();
  await phone.advanceTime(HOUR_MS);
  expect(listAlerts(phone)).toHaveLength(3);
  expect(phone.getCalls()).toEqual([]);
});

describe.each([2 * DAY_MS, -2 * DAY_MS])('a clock jump of %i ms', jumpMs => {
  test('does not move the next call', async () => {
    const phone = await startSos();
    await phone.endCall();
    const expectedTime = phone.getMonotonicTime() + 20_000;
    await phone.setTime(phone.getTime() + jumpMs);
    await phone.advanceTime(MINUTE_MS);
    expect(phone.getCalls()[1].monotonicTime).toBe(expectedTime);
  });

  test.each(['kill', 'reboot'])('and a %s do not end the retries', async command => {
    const phone = await startSos({
      data: { sosSettings: { mode: 'sms' } },
      state: { signal: false },
    });
    await phone.setTime(phone.getTime() + jumpMs);
    await phone[command]();
    await phone.set({ signal: true });
    await phone.advanceTime(3 * MINUTE_MS);
    expect(listAlerts(phone)).toHaveLength(3);
  });
});

test('an SOS resumes once unreadable storage can be read again', async () => {
  const phone = await startSos(SLOW_FIX);
  await phone.kill();
  await phone.set({ isStorageReadFailing: true });
  await phone.openApp();
  await phone.set({ isStorageReadFailing: false });
  await phone.advanceTime(MINUTE_MS);
  expect(listAlerts(phone)).toHaveLength(3);
});

test('a hold loads the recipients again if the read at start-up failed', async () => {
  const phone = await startPhone({ state: { isStorageReadFailing: true } });
  await phone.set({ isStorageReadFailing: false });
  await holdSos(phone);
  expect(listAlerts(phone)).toHaveLength(3);
});

test('a restart after the SOS has ended is silent', async () => {
  const phone = await startSos({ data: { sosSettings: { mode: 'sms' } } });
  const expected = [phone.log(), phone.getSpeech()];
  await phone.kill();
  await phone.openApp();
  expect([phone.log(), phone.getSpeech()]).toEqual(expected);
});

test('a late load after the SOS has ended is silent', async () => {
  const phone = await startSos({ data: { sosSettings: { mode: 'sms' } } });
  const expected = phone.getSpeech();
  await phone.kill();
  await phone.set({ isStorageReadFailing: true });
  await phone.openApp();
  await phone.set({ isStorageReadFailing: false });
  await phone.getServices().store.synchronize();
  expect(phone.getSpeech()).toEqual(expected);
});

describe('a hold that completes while storage is unreadable', () => {
  const UNREADABLE = { state: { isStorageReadFailing: true } };

  async function repairStorage(phone): Promise<void> {
    await phone.set({ isStorageReadFailing: false });
    await phone.advanceTime(10_000);
  }

  test('texts and calls once it can be read, with no further tap', async () => {
    const phone = await startSos(UNREADABLE);
    await phone.advanceTime(MINUTE_MS);
    await repairStorage(phone);
    expect(listAlerts(phone)).toHaveLength(3);
    expect(listCalledPhones(phone)).toEqual([ANNA.phone]);
  });

  test('does not call over the dialer that shows the emergency number', async () => {
    const phone = await startSos(UNREADABLE);
    phone.getServices().sos.callEmergencyNumber();
    await repairStorage(phone);
    expect(phone.log().map(({ kind }) => kind)).toEqual(['dialer', 'text', 'text', 'text']);
  });

  test('sends nothing after "I am safe"', async () => {
    const phone = await startSos(UNREADABLE);
    phone.getServices().sos.stopSos();
    await repairStorage(phone);
    expect(phone.log()).toEqual([]);
  });

  test('ends after 5 minutes', async () => {
    const phone = await startSos(UNREADABLE);
    await phone.advanceTime(5 * MINUTE_MS);
    await repairStorage(phone);
    await phone.getServices().store.synchronize();
    await phone.advanceTime(MINUTE_MS);
    expect(phone.log()).toEqual([]);
    expect(phone.isForegroundServiceRunning()).toBe(false);
  });
});
