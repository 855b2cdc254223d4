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
])('%s does not stop the ladder', async (_name, performAction) => {
  const phone = await startCountdown();
  await performAction(phone);
  await phone.advanceTime(30_000);
  expect(listCalledPhones(phone)).toEqual([ANNA.phone, DAVID.phone]);
});

test('an "OK" that arrives before its sender was alerted does not stop the ladder', async () => {
  const phone = await startSos({ state: { fix: null, callDurationMs: 5000 } });
  await phone.receiveText(ANNA.phone, 'OK');
  await phone.advanceTime(MINUTE_MS);
  expect(listCalledPhones(phone)).toEqual([ANNA.phone, DAVID.phone]);
});

test('"OK" from a person who was only called stops the ladder', async () => {
  const phone = await startCountdown({ data: { sosSettings: { mode: 'call' } } });
  await phone.receiveText(ANNA.phone, 'OK');
  await phone.advanceTime(MINUTE_MS);
  expect(listCalledPhones(phone)).toEqual([ANNA.phone]);
});

test('the keyword from an SOS person gets a reply, and does not stop the ladder', async () => {
  const phone = await startCountdown();
  await phone.receiveText(ANNA.phone, 'where');
  await phone.advanceTime(20_000);
  expect(phone.log().slice(4)).toMatchObject([
    { kind: 'text', to: ANNA.phone },
    { kind: 'call', to: DAVID.phone },
  ]);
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

describe('calls that were dialled without signal', () => {
  async function runCallsWithOutage(outageMs: number, sosSettings = {}) {
    const phone = await startSos({
      data: { sosSettings: { mode: 'call', ...sosSettings } },
      state: { signal: false, callDurationMs: 5000 },
    });
    await phone.advanceTime(outageMs);
    return phone;
  }

  async function listCallsAfterOutage(phone): Promise<string[]> {
    await phone.set({ signal: true });
    await phone.advanceTime(HOUR_MS);
    return phone
      .getCalls()
      .filter(({ outcome }) => outcome === 'placed')
      .map(({ to }) => to);
  }

  test.each([10_000, 170_000, 20 * MINUTE_MS])('use up no round in %i ms', async outageMs => {
    const phone = await runCallsWithOutage(outageMs);
    expect(await listCallsAfterOutage(phone)).toEqual(
      Array(3).fill([ANNA.phone, DAVID.phone]).flat(),
    );
  });

  test('are repeated with the ladder off, also after a kill', async () => {
    const phone = await runCallsWithOutage(5 * MINUTE_MS, { isCallLadderEnabled: false });
    await phone.kill();
    expect(await listCallsAfterOutage(phone)).toEqual([ANNA.phone]);
  });

  test('are not repeated after Stop', async () => {
    const phone = await runCallsWithOutage(5 * MINUTE_MS);
    phone.getServices().sos.stopCalls();
    expect(await listCallsAfterOutage(phone)).toEqual([]);
  });

  test('are not repeated after 30 minutes', async () => {
    expect(await listCallsAfterOutage(await runCallsWithOutage(30 * MINUTE_MS))).toEqual([]);
  });
});

describe('a hold during an ordinary call', () => {
  async function startSosDuringCall(remainingCallMs: number, setup?) {
    const phone = await startPhone(setup);
    await phone.receiveCall(TOM.phone);
    await phone.pressCallButton();
    await holdSos(phone);
    await phone.advanceTime(remainingCallMs);
    await phone.endCall();
    await phone.set({ callDurationMs: 5000 });
    return phone;
  }

  test('calls once that call has ended', async () => {
    const phone = await startSosDuringCall(MINUTE_MS);
    await phone.advanceTime(20_000);
    expect(phone.getCalls()).toMatchObject([{ to: ANNA.phone, at: phone.getTime() }]);
  });

  test('keeps every round of the ladder', async () => {
    const phone = await startSosDuringCall(MINUTE_MS);
    await phone.advanceTime(HOUR_MS);
    expect(phone.getCalls()).toHaveLength(6);
  });

  test('still places the first call if that call lasts over 2 minutes', async () => {
    const phone = await startSosDuringCall(5 * MINUTE_MS);
    await phone.advanceTime(HOUR_MS);
    expect(listCalledPhones(phone)).toEqual([ANNA.phone]);
  });

  test('falls back to a call in "text only" mode without the SMS permission', async () => {
    const phone = await startSosDuringCall(MINUTE_MS, {
      data: { sosSettings: { mode: 'sms' } },
      state: { permissions: { sendSms: false } },
    });
    await phone.advanceTime(20_000);
    expect(listCalledPhones(phone)).toEqual([ANNA.phone]);
  });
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

  test('does not return after an ordinary call once a name in it has changed', async () => {
    const phone = await startCountdown();
    await phone.receiveText(ANNA.phone, 'OK');
    await phone.getServices().store.commit(({ contacts }) => ({
      contacts: contacts.map(contact => ({ ...contact, name: `Dear ${contact.name}` })),
    }));
    const expected = phone.getSpeech();
    await phone.receiveCall(TOM.phone);
    await phone.endCall();
    expect(phone.getSpeech()).toEqual(expected);
  });

  test('goes through the screen reader when one is on', async () => {
    const phone = await startCountdown({ state: { isScreenReaderEnabled: true } });
    await phone.advanceTime(10_000);
    expect(phone.getAnnouncements().at(-1)).toContain('Calling David in 10 seconds');
  });
});
