import { DEFAULT_FIX, SIM_PATCHES } from '../../../dev/phone/PhoneConfig';
import type { PhoneSetup } from '../../../dev/presets/createInitialState';
import { ANNA, DAVID } from '../../../dev/presets/people';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../src/constants/time';
import {
  removeTrustedRequester,
  saveTrustedRequester,
} from '../../../src/services/sharing/sharingUpdates';
import { createRequester, SAMPLE_MAP_LINK } from '../../support/sharingFixtures';
import type { TestPhone } from '../../support/startPhone';
import { listLogOutcomes, listRecipients, startBackgroundPhone } from './backgroundPhone';

async function requestLocation(phone: TestPhone, from = ANNA.phone, body = 'where') {
  await phone.receiveText(from, body);
  await phone.advanceTime(DEFAULT_FIX.afterMs);
}

describe('the reply', () => {
  test('carries the link, accuracy, time and battery, with the process dead and no screen', async () => {
    const phone = await startBackgroundPhone();

    await requestLocation(phone);

    expect(phone.hasActivity()).toBe(false);
    expect(phone.getTexts()).toMatchObject([
      {
        to: ANNA.phone,
        body: `My location: ${SAMPLE_MAP_LINK} (within 12 m, 14:25). Battery 82%.`,
        partCount: 1,
      },
    ]);
  });

  test('is logged with its position', async () => {
    const phone = await startBackgroundPhone();

    await requestLocation(phone);

    expect(phone.getStoredData().locationSends).toMatchObject([
      { to: ANNA.phone, reason: 'request', lat: DEFAULT_FIX.lat, outcome: 'sent' },
    ]);
  });

  test('says "location unavailable" at 20 s if no position comes', async () => {
    const phone = await startBackgroundPhone({ state: { fix: null } });
    const requestTime = phone.getTime();

    await phone.receiveText(ANNA.phone, 'where');
    await phone.advanceTime(MINUTE_MS);

    expect(phone.getTexts()).toMatchObject([
      { at: requestTime + 20 * SECOND_MS, body: 'Current location unavailable. Battery 82%.' },
    ]);
    expect(listLogOutcomes(phone)).toEqual(['no_fix']);
  });

  test('marks a last known position, and gives the time of that position', async () => {
    const lastKnownFix = { lat: 1, lng: 2, accuracyM: 30, ageMs: 5 * MINUTE_MS };
    const phone = await startBackgroundPhone({ state: { fix: null, lastKnownFix } });

    await phone.receiveText(ANNA.phone, 'where');
    await phone.advanceTime(MINUTE_MS);

    expect(phone.getTexts()[0].body).toMatch(
      /last known.*=1\.00000,2\.00000 \(within 30 m, 14:20\)/,
    );
  });

  test('leaves on the SIM that received the request', async () => {
    const phone = await startBackgroundPhone({ state: SIM_PATCHES.dualAskEveryTime });

    await phone.receiveText(ANNA.phone, 'where', 2);
    await phone.advanceTime(MINUTE_MS);

    expect(phone.getTexts()).toMatchObject([{ subscriptionId: 2, outcome: 'sent' }]);
  });

  test.each([
    ['location.getFix', 'hang'],
    ['location.getFix', 'throw'],
    ['storage.setMany', 'hang'],
    ['storage.setMany', 'reject'],
  ] as const)('is sent despite the fault %s: %s', async (method, effect) => {
    const phone = await startBackgroundPhone();
    await phone.injectFault({ method, effect });

    await phone.receiveText(ANNA.phone, 'where');
    await phone.advanceTime(MINUTE_MS);

    expect(listRecipients(phone)).toEqual([ANNA.phone]);
  });

  test('is sent once when the signal returns within a minute', async () => {
    const phone = await startBackgroundPhone();
    await phone.receiveText(ANNA.phone, 'where');
    await phone.set({ signal: false });
    await phone.advanceTime(10 * SECOND_MS);

    await phone.set({ signal: true });
    await phone.advanceTime(10 * MINUTE_MS);

    expect(phone.getTexts().map(({ outcome }) => outcome)).toEqual(['failed', 'sent']);
  });

  test('is abandoned after three failures, which ends the service', async () => {
    const phone = await startBackgroundPhone({ state: { radioFaults: [{ effect: 'fail' }] } });

    await phone.receiveText(ANNA.phone, 'where');
    await phone.advanceTime(3 * MINUTE_MS);

    expect(listLogOutcomes(phone)).toEqual(['failed', 'failed', 'failed']);
    expect(phone.isForegroundServiceRunning()).toBe(false);
  });

  test.each([
    ['denied', { permissions: { sendSms: false } }],
    ['unconfirmed', { radioFaults: [{ effect: 'neverAnswer' }] }],
  ])('is not repeated after the outcome %s', async (outcome, state) => {
    const phone = await startBackgroundPhone({ state } as PhoneSetup);

    await phone.receiveText(ANNA.phone, 'where');
    await phone.advanceTime(10 * MINUTE_MS);

    expect(listLogOutcomes(phone)).toEqual([outcome]);
  });
});

describe('a reply that a kill interrupts', () => {
  test('while locating is logged as failed, and sent once when Android restarts the service', async () => {
    const phone = await startBackgroundPhone({ state: { serviceRestartDelayMs: 5 * SECOND_MS } });
    await phone.receiveText(ANNA.phone, 'where');

    await phone.kill();
    await phone.advanceTime(10 * MINUTE_MS);

    expect(listLogOutcomes(phone)).toEqual(['failed', 'sent']);
  });

  test('is sent once if the next request is what restarts the process', async () => {
    const phone = await startBackgroundPhone();
    await phone.receiveText(ANNA.phone, 'where');
    await phone.kill();

    await phone.advanceTime(5 * MINUTE_MS);
    await requestLocation(phone);

    expect(listRecipients(phone)).toEqual([ANNA.phone]);
  });

  test('is not resumed after 30 minutes', async () => {
    const phone = await startBackgroundPhone();
    await phone.receiveText(ANNA.phone, 'where');
    await phone.kill();

    await phone.advanceTime(30 * MINUTE_MS);
    await phone.openApp();
    await phone.advanceTime(MINUTE_MS);

    expect(listLogOutcomes(phone)).toEqual(['failed']);
  });

  test('after the radio has taken it is not repeated', async () => {
    const phone = await startBackgroundPhone({ state: { serviceRestartDelayMs: 5 * SECOND_MS } });
    await phone.injectFault({ method: 'sms.send', effect: 'killAfter' });

    await phone.receiveText(ANNA.phone, 'where');
    await phone.advanceTime(10 * MINUTE_MS);

    expect(listRecipients(phone)).toEqual([ANNA.phone]);
  });
});

describe('the keyword', () => {
  test.each(['WHERE', 'Where', '  where\n', '\u200ewhere\u00a0'])('matches %j', async body => {
    const phone = await startBackgroundPhone();

    await requestLocation(phone, ANNA.phone, body);

    expect(listRecipients(phone)).toEqual([ANNA.phone]);
  });

  test.each(['where?', 'where are you', 'nowhere', ''])('does not match %j', async body => {
    const phone = await startBackgroundPhone();

    await requestLocation(phone, ANNA.phone, body);

    expect(phone.getTexts()).toEqual([]);
    expect(phone.getDeviceCallCount('storage.setMany')).toBe(0);
  });

  test.each([
    ['DÓNDE', 'do\u0301nde'],
    ['STRASSE', 'straße'],
    ['ГДЕ', 'где'],
  ])('%s matches %s', async (keyword, body) => {
    const phone = await startBackgroundPhone({ data: { settings: { keyword } } });

    await requestLocation(phone, ANNA.phone, body);

    expect(listRecipients(phone)).toEqual([ANNA.phone]);
  });
});

describe('trust', () => {
  test.each(['2025550101', '12025550101', '0012025550101', '(202) 555-0101'])(
    'the sender %s is answered at the stored number',
    async from => {
      const phone = await startBackgroundPhone();

      await requestLocation(phone, from);

      expect(listRecipients(phone)).toEqual([ANNA.phone]);
    },
  );

  test.each(['BANK', 'BANK2025550101', '5550101', '+13035550101', '+442025550101', DAVID.phone])(
    'the sender %s is ignored',
    async from => {
      const phone = await startBackgroundPhone();

      await requestLocation(phone, from);

      expect(phone.getTexts()).toEqual([]);
    },
  );

  test('a disabled person is ignored', async () => {
    const phone = await startBackgroundPhone({
      data: { trustedRequesters: [createRequester(ANNA, false)] },
    });

    await requestLocation(phone);

    expect(phone.getTexts()).toEqual([]);
  });

  test.each([
    ['disabled', saveTrustedRequester(createRequester(ANNA, false))],
    ['removed', removeTrustedRequester(createRequester(ANNA).id)],
  ])('a person who is %s while the phone locates gets nothing', async (_description, update) => {
    const phone = await startBackgroundPhone();
    await phone.receiveText(ANNA.phone, 'where');

    await phone.getServices().store.commit(update);
    await phone.advanceTime(MINUTE_MS);

    expect(phone.getTexts()).toEqual([]);
    expect(phone.getStoredData().sharingState.pendingSends).toEqual([]);
  });

  test('1,000 strangers who pass the native filter cause no reply, search or write', async () => {
    const phone = await startBackgroundPhone();

    for (let index = 0; index < 1000; index += 1) {
      await phone.receiveText(`+4474${String(index).padStart(3, '0')}50101`, 'where');
    }
    await phone.advanceTime(MINUTE_MS);

    expect(phone.isProcessRunning()).toBe(true);
    expect(phone.getDeviceCallCount('sms.send')).toBe(0);
    expect(phone.getDeviceCallCount('location.getFix')).toBe(0);
    expect(phone.getDeviceCallCount('storage.setMany')).toBe(0);
  });
});

describe('the throttle', () => {
  test('gives 100 simultaneous requests one reply', async () => {
    const phone = await startBackgroundPhone();

    await Promise.all(Array.from({ length: 100 }, () => phone.receiveText(ANNA.phone, 'where')));
    await phone.advanceTime(10 * MINUTE_MS);

    expect(listRecipients(phone)).toEqual([ANNA.phone]);
  });

  test.each([
    [2 * MINUTE_MS - 1, 1],
    [2 * MINUTE_MS, 2],
  ])('gives two requests %d ms apart %d replies', async (gapMs, expectedCount) => {
    const phone = await startBackgroundPhone();
    await phone.receiveText(ANNA.phone, 'where');
    await phone.advanceTime(gapMs);

    await requestLocation(phone);

    expect(phone.getTexts()).toHaveLength(expectedCount);
  });

  test('is not extended by an ignored request', async () => {
    const phone = await startBackgroundPhone();

    for (let index = 0; index < 3; index += 1) {
      await requestLocation(phone);
      await phone.advanceTime(MINUTE_MS);
    }

    expect(phone.getTexts()).toHaveLength(2);
  });

  test('applies to each person separately', async () => {
    const trustedRequesters = [createRequester(ANNA), createRequester(DAVID)];
    const phone = await startBackgroundPhone({ data: { trustedRequesters } });

    await requestLocation(phone, ANNA.phone);
    await requestLocation(phone, DAVID.phone);

    expect(listRecipients(phone)).toEqual([ANNA.phone, DAVID.phone]);
  });

  test('is stored before locating', async () => {
    const phone = await startBackgroundPhone();
    await phone.injectFault({ method: 'location.getFix', effect: 'killBefore' });

    await phone.receiveText(ANNA.phone, 'where');

    const { lastRequestByPhone } = phone.getStoredData().sharingState;
    expect(phone.isProcessRunning()).toBe(false);
    expect(lastRequestByPhone[ANNA.phone].time).toBe(phone.getTime());
  });

  describe.each<[string, (phone: TestPhone) => Promise<unknown>]>([
    ['a kill', phone => phone.kill()],
    ['a reboot', phone => phone.reboot()],
    ['a clock set forward', phone => phone.setTime(phone.getTime() + DAY_MS)],
    ['a clock set back', phone => phone.setTime(phone.getTime() - DAY_MS)],
    [
      'a clock set back and a reboot',
      phone => phone.setTime(phone.getTime() - DAY_MS).then(phone.reboot),
    ],
  ])('after %s', (_description, disturbPhone) => {
    test.each([
      [1, 1],
      [2, 2],
    ])('gives a request %d minutes later %d replies in all', async (minutes, expectedCount) => {
      const phone = await startBackgroundPhone();
      await requestLocation(phone);

      await disturbPhone(phone);
      await phone.advanceTime(minutes * MINUTE_MS);
      await requestLocation(phone);

      expect(phone.getTexts()).toHaveLength(expectedCount);
    });
  });
});
