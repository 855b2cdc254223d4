import { DEFAULT_FIX, SIM_PATCHES } from '../../../dev/phone/PhoneConfig';
import { ANNA, DAVID, PRIYA } from '../../../dev/presets/people';
import { SAMPLE_MAP_LINK } from '../../support/sharingFixtures';
import {
  createRecipients,
  getStoredEvent,
  holdSos,
  listCalledPhones,
  listSentTexts,
  startSos,
} from '../../support/sosHold';
import { startPhone } from '../../support/startPhone';

const PRELIMINARY_BODY = 'HELP needed. Location follows.';
const NO_FIX_BODY = 'HELP needed. Current location unavailable.';

describe('with a position ready', () => {
  test('the texts go in order and then the call, with no time passing', async () => {
    expect((await startSos()).log()).toMatchObject([
      { kind: 'text', to: ANNA.phone },
      { kind: 'text', to: DAVID.phone },
      { kind: 'text', to: PRIYA.phone },
      { kind: 'call', to: ANNA.phone },
    ]);
  });

  test('the call uses the speaker', async () => {
    expect((await startSos()).getCalls()).toMatchObject([{ useSpeaker: true }]);
  });

  test('the event and the location log record the position', async () => {
    const { sosEvents, locationSends } = (await startSos()).getStoredData();
    const { lat, lng } = DEFAULT_FIX;
    expect(sosEvents).toMatchObject([{ state: 'calling', lat, lng, accuracyM: 12 }]);
    expect(locationSends).toMatchObject(
      Array(3).fill({ reason: 'sos', outcome: 'sent', lat, lng }),
    );
  });

  test.each(['I fell.', '{{link}} $t(common.ok) $& $1 <b>'])(
    'the template %p is sent as typed',
    async messageTemplate => {
      const phone = await startSos({ data: { sosSettings: { messageTemplate } } });
      expect(phone.getTexts()[0].body).toBe(
        `HELP needed. ${messageTemplate} Location: ${SAMPLE_MAP_LINK} (±12 m, 14:25)`,
      );
    },
  );

  test('an empty template leaves no double space', async () => {
    expect((await startSos()).getTexts()[0].body).toBe(
      `HELP needed. Location: ${SAMPLE_MAP_LINK} (±12 m, 14:25)`,
    );
  });

  test.each(['de-DE', 'ar-EG'])('the link has ASCII decimals in %s', async locale => {
    const fix = { ...DEFAULT_FIX, lat: 48.137154, lng: -11.576124 };
    const phone = await startSos({ state: { locale, fix } });
    expect(phone.getTexts()[0].body).toContain('query=48.13715,-11.57612 ');
  });

  test('a SIM is named when the phone would ask every time', async () => {
    const phone = await startSos({ state: SIM_PATCHES.dualAskEveryTime });
    expect([...listSentTexts(phone), ...phone.getCalls()]).toMatchObject(
      Array(4).fill({ subscriptionId: 1 }),
    );
  });

  test('two recipients with one number get one text', async () => {
    const phone = await startSos({
      data: { sosRecipients: createRecipients([ANNA.phone, ANNA.phone]) },
    });
    expect(phone.getTexts()).toHaveLength(1);
  });
});

describe('without a position', () => {
  test('a one-part preliminary text goes 2 s after the hold', async () => {
    const phone = await startSos({ state: { fix: null } });
    const at = phone.getTime() + 2000;
    await phone.advanceTime(10_000);
    expect(phone.getTexts()).toMatchObject(
      Array(3).fill({ at, body: PRELIMINARY_BODY, partCount: 1 }),
    );
  });

  test('the full text and the call follow 20 s after touch-down', async () => {
    const phone = await startSos({ state: { fix: null } });
    const at = phone.getTime() + 17_000;
    await phone.advanceTime(20_000);
    expect(phone.log().slice(3)).toMatchObject([
      ...Array(3).fill({ at, body: NO_FIX_BODY }),
      { at, kind: 'call' },
    ]);
  });

  test('a position within 2 s of the hold needs no preliminary text', async () => {
    const phone = await startSos({ state: { fix: { ...DEFAULT_FIX, afterMs: 4900 } } });
    await phone.advanceTime(10_000);
    expect(phone.getTexts()).toMatchObject(
      Array(3).fill({ body: expect.stringContaining(SAMPLE_MAP_LINK) }),
    );
  });

  test('a last known position is marked, and carries its own time', async () => {
    const lastKnownFix = { ...DEFAULT_FIX, ageMs: 5 * 60_000 };
    const phone = await startSos({ state: { fix: null, lastKnownFix } });
    await phone.advanceTime(17_000);
    expect(phone.getTexts().at(-1).body).toBe(
      `HELP needed. Location: ${SAMPLE_MAP_LINK} (±12 m, 14:20), last known`,
    );
  });

  test.each([{ locationOn: false }, { permissions: { location: false } }])(
    'nothing waits with %j',
    async state => {
      expect((await startSos({ state })).log()).toMatchObject([
        ...Array(3).fill({ body: NO_FIX_BODY }),
        { kind: 'call' },
      ]);
    },
  );

  test('"Call now" calls at once, and the texts still follow', async () => {
    const phone = await startSos({ state: { fix: null } });
    phone.getServices().sos.callNext();
    await phone.advanceTime(30_000);
    expect(phone.log().map(({ kind }) => kind)).toEqual(['call', ...Array(6).fill('text')]);
  });
});

describe('modes and permissions', () => {
  test('"text only" places no call', async () => {
    const phone = await startSos({ data: { sosSettings: { mode: 'sms' } } });
    await phone.advanceTime(60_000);
    expect(phone.log().map(({ kind }) => kind)).toEqual(['text', 'text', 'text']);
  });

  test('"call only" does not wait for a position', async () => {
    const phone = await startSos({ data: { sosSettings: { mode: 'call' } }, state: { fix: null } });
    expect(phone.log()).toMatchObject([{ kind: 'call', to: ANNA.phone }]);
  });

  test.each(['both', 'sms'])('without the SMS permission, mode %p calls at once', async mode => {
    const state = { fix: null, permissions: { sendSms: false } };
    const phone = await startSos({ data: { sosSettings: { mode } }, state });
    expect(listCalledPhones(phone)).toEqual([ANNA.phone]);
  });

  test('without the SMS permission, a person who is only texted is called', async () => {
    const sosRecipients = createRecipients([PRIYA.phone]).map(recipient => ({
      ...recipient,
      call: false,
    }));
    const phone = await startSos({
      data: { sosRecipients },
      state: { permissions: { sendSms: false } },
    });
    expect(listCalledPhones(phone)).toEqual([PRIYA.phone]);
  });

  test('without either permission, the dialer opens with the first number', async () => {
    const phone = await startSos({ state: { permissions: { sendSms: false, phone: false } } });
    expect(phone.getSurface()).toEqual({ kind: 'dialer', number: ANNA.phone });
  });

  test('with nobody set up, nothing is dialled and the event fails', async () => {
    const phone = await startSos({ data: { sosRecipients: [] } });
    expect(phone.log()).toEqual([]);
    expect(getStoredEvent(phone).state).toBe('failed');
  });
});

describe.each(['hang', 'throw', 'reject'])('a device call with the fault %p', effect => {
  async function startSosWithFault(fault) {
    const phone = await startPhone();
    await phone.injectFault({ ...fault, effect });
    await holdSos(phone);
    return phone;
  }

  test('in one text delays no other text, and the call by 3 s at most', async () => {
    const phone = await startSosWithFault({ method: 'sms.send', args: [ANNA.phone] });
    expect(listSentTexts(phone)).toMatchObject([{ to: DAVID.phone }, { to: PRIYA.phone }]);
    await phone.advanceTime(3000);
    expect(listCalledPhones(phone)).toEqual([ANNA.phone]);
  });

  test('in one call does not stop the next', async () => {
    const phone = await startSosWithFault({ method: 'dialer.call', args: [ANNA.phone] });
    await phone.advanceTime(30_000);
    expect(listCalledPhones(phone)).toEqual([DAVID.phone]);
  });

  test('in the position search does not stop the texts', async () => {
    const phone = await startSosWithFault({ method: 'location.getFix' });
    await phone.advanceTime(18_000);
    expect(phone.getTexts().at(-1).body).toBe(NO_FIX_BODY);
  });

  test('in storage delays nothing', async () => {
    expect((await startSosWithFault({ method: 'storage.setMany' })).log()).toHaveLength(4);
  });
});

test('every text, timeout and retry happens with JS timers frozen', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const phone = await startSos({
    state: { radioFaults: [{ to: PRIYA.phone, effect: 'neverAnswer' }] },
  });
  await phone.set({ radioFaults: [] });
  await phone.advanceTime(3000);
  await phone.endCall();
  await phone.advanceTime(30_000);
  jest.useRealTimers();
  expect(listSentTexts(phone)).toHaveLength(3);
  expect(listCalledPhones(phone)).toEqual([ANNA.phone, DAVID.phone]);
});
