import { ANNA, DAVID, PRIYA, TOM } from '../../../dev/presets/people';
import { HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import {
  createRecipients,
  getStoredEvent,
  holdSos,
  listCalledPhones,
  startSos,
} from '../../support/sosHold';
import { startPhone } from '../../support/startPhone';

async function startCountdown(setup?) {
  const phone = await startSos(setup);
  await phone.endCall();
  return phone;
}

test('the next person is called 20 s after a call ends', async () => {
  const phone = await startCountdown();
  const at = phone.getTime() + 20_000;
  await phone.advanceTime(MINUTE_MS);
  expect(phone.getCalls()[1]).toMatchObject({ to: DAVID.phone, at });
});

test('the ladder runs for three rounds', async () => {
  const phone = await startSos({ state: { callDurationMs: 40_000 } });
  await phone.advanceTime(HOUR_MS);
  expect(listCalledPhones(phone)).toEqual(Array(3).fill([ANNA.phone, DAVID.phone]).flat());
});

test('with the ladder off, only the first person is called', async () => {
  const phone = await startCountdown({ data: { sosSettings: { isCallLadderEnabled: false } } });
  await phone.advanceTime(HOUR_MS);
  expect(listCalledPhones(phone)).toEqual([ANNA.phone]);
});

test('no call is placed automatically after 30 minutes', async () => {
  const phone = await startSos({
    data: { sosRecipients: createRecipients() },
    state: { callDurationMs: 119_000 },
  });
  const startTime = phone.getTime();
  await phone.advanceTime(HOUR_MS);
  expect(phone.getCalls().at(-1).at - startTime).toBe(12 * 139_000);
});

test('a call that has not started after 30 s gives way to the next', async () => {
  const phone = await startSos({ state: { callStartDelayMs: null } });
  await phone.advanceTime(30_000);
  expect(listCalledPhones(phone)).toEqual([ANNA.phone, DAVID.phone]);
});

test.each([
  ['Stop', phone => phone.getServices().sos.stopCalls()],
  ['"OK" from an SOS person', phone => phone.receiveText('2025550103', 'Ok, on my way')],
  ['an incoming call', phone => phone.receiveCall(TOM.phone)],
  [
    'an emergency call',
    async phone => {
      phone.getServices().sos.callEmergencyNumber();
      await phone.pressCallButton();
    },
  ],
])('%s stops the ladder', async (_name, stopLadder) => {
  const phone = await startCountdown();
  await stopLadder(phone);
  await phone.endCall();
  await phone.advanceTime(HOUR_MS);
  expect(listCalledPhones(phone)).not.toContain(DAVID.phone);
});

test('a call of over 2 minutes stops the ladder', async () => {
  const phone = await startSos({ state: { callDurationMs: 121_000 } });
  await phone.advanceTime(HOUR_MS);
  expect(listCalledPhones(phone)).toEqual([ANNA.phone]);
});

test.each([
  ['"OK" from somebody else', phone => phone.receiveText(TOM.phone, 'OK')],
  ['a question from an SOS person', phone => phone.receiveText(ANNA.phone, 'Are you OK?')],
  [
    'an emergency number that is never called',
    phone => phone.getServices().sos.callEmergencyNumber(),
  ],
])('%s does not stop the ladder', async (_name, act) => {
  const phone = await startCountdown();
  await act(phone);
  await phone.advanceTime(30_000);
  expect(listCalledPhones(phone)).toEqual([ANNA.phone, DAVID.phone]);
});

test('"OK" is heard with the process dead', async () => {
  const phone = await startCountdown();
  await phone.kill();
  await phone.receiveText(PRIYA.phone, 'OK');
  expect(getStoredEvent(phone)).toMatchObject({ state: 'done', repliedPhones: [PRIYA.phone] });
});

test('"Call next" works after Stop, and does not restart the ladder', async () => {
  const phone = await startCountdown({ state: { callDurationMs: 10_000 } });
  phone.getServices().sos.stopCalls();
  phone.getServices().sos.callNext();
  await phone.advanceTime(HOUR_MS);
  expect(listCalledPhones(phone)).toEqual([ANNA.phone, DAVID.phone]);
});

test('the first call waits until a call in progress has ended', async () => {
  const phone = await startPhone();
  await phone.receiveCall(TOM.phone);
  await holdSos(phone);
  await phone.advanceTime(MINUTE_MS);
  await phone.endCall();
  await phone.advanceTime(20_000);
  expect(phone.getCalls()).toMatchObject([{ to: ANNA.phone, at: phone.getTime() }]);
});

test('an emergency number as a recipient only opens the dialer, and is never recorded as called', async () => {
  const phone = await startSos({
    data: { sosRecipients: createRecipients(['112']) },
    state: { region: 'DE' },
  });
  expect(phone.log()).toMatchObject([{ kind: 'dialer', to: '112' }]);
  await phone.pressCallButton();
  expect(getStoredEvent(phone).results).toEqual([
    { phone: '112', channel: 'call', outcome: 'dialer_opened' },
  ]);
});

test('without the phone permission, the ladder does not interrupt a call from the dialer', async () => {
  const phone = await startSos({ state: { permissions: { phone: false } } });
  await phone.pressCallButton();
  await phone.advanceTime(5 * MINUTE_MS);
  expect(phone.log().filter(({ kind }) => kind === 'dialer')).toHaveLength(1);
});

describe('the screen, the foreground service and the alarm', () => {
  function listHeldResources(phone): boolean[] {
    return [
      phone.isKeepAwakeOn(),
      phone.isForegroundServiceRunning(),
      phone.getAlarmTime() !== null,
    ];
  }

  test('are held between calls', async () => {
    expect(listHeldResources(await startCountdown())).toEqual([true, true, true]);
  });

  test('are released when the calls end', async () => {
    const phone = await startCountdown({ data: { sosSettings: { isCallLadderEnabled: false } } });
    expect(listHeldResources(phone)).toEqual([false, false, false]);
  });

  test('are released after 30 minutes of one call', async () => {
    const phone = await startSos();
    await phone.advanceTime(30 * MINUTE_MS);
    expect(listHeldResources(phone)).toEqual([false, false, false]);
  });
});

describe('speech', () => {
  test('gives the countdown at 20 s and at 10 s', async () => {
    const phone = await startCountdown();
    await phone.advanceTime(19_000);
    expect(phone.getSpeech().slice(-2)).toMatchObject([
      { text: 'Calling David in 20 seconds. Tap Stop if help is coming' },
      { text: 'Calling David in 10 seconds. Tap Stop if help is coming' },
    ]);
  });

  test('names the person who replied', async () => {
    const phone = await startCountdown();
    await phone.receiveText(ANNA.phone, 'OK');
    expect(phone.getSpeech().at(-1).text).toBe('Anna replied. SOS sent. 3 of 3 messages sent');
  });

  test('is silent throughout a call', async () => {
    const phone = await startSos({ state: { radioFaults: [{ effect: 'fail' }] } });
    await phone.set({ radioFaults: [] });
    await phone.advanceTime(MINUTE_MS);
    expect(phone.isSpeaking()).toBe(false);
  });

  test('goes through the screen reader when one is on', async () => {
    const phone = await startCountdown({ state: { isScreenReaderEnabled: true } });
    await phone.advanceTime(10_000);
    expect(phone.getAnnouncements().at(-1)).toContain('Calling David in 10 seconds');
  });
});
