import { screen } from '@testing-library/react-native';
import { FIRST_SIM, SECOND_SIM, SIM_PATCHES } from '../../dev/phone/PhoneConfig';
import { en } from '../../src/i18n/en';
import { FINDING_SETUPS } from '../support/findingSetups';
import { renderApp } from '../support/renderApp';
import { fillFields, getButton } from '../support/screenQueries';
import { renderSafetyCheck } from '../support/settingsScreens';

function getFixButton(findingName) {
  return getButton(`Fix: ${en.safety.findings[findingName]}`);
}

function expectNoProblems() {
  expect(screen.getByText('No problems found.')).toBeOnTheScreen();
}

test('a phone that is fully set up lists who SOS reaches', async () => {
  await renderSafetyCheck();

  expectNoProblems();
  expect(screen.getByText('Anna, David, Priya')).toBeOnTheScreen();
});

test('the summary counts problems but not advice', async () => {
  await renderSafetyCheck({
    state: { locationOn: false, isBatteryExempt: false, manufacturer: 'samsung' },
  });

  expect(screen.getByText('2 things need your attention.')).toBeOnTheScreen();
});

test('a change that Android does not report appears on return to the app', async () => {
  const phone = await renderSafetyCheck();

  await phone.turnScreenOff();
  await phone.set({ isBatteryExempt: false });
  await phone.unlockScreen();

  expect(getFixButton('batteryOptimized')).toBeOnTheScreen();
});

test.each([
  ['airplaneMode', 'airplane_mode', { isAirplaneModeOn: false }],
  ['noSim', 'mobile_network', SIM_PATCHES.single],
  ['noSignal', 'mobile_network', { signal: true }],
  ['locationOff', 'location', { locationOn: true }],
  ['batterySaver', 'battery_saver', { isPowerSaveBlockingLocation: false }],
  ['batteryOptimized', 'battery_exemption', { isBatteryExempt: true }],
])('Fix clears %s through the %s settings page', async (findingName, page, patch) => {
  const phone = await renderSafetyCheck(FINDING_SETUPS[findingName]);

  await phone.tap(getFixButton(findingName));
  expect(phone.getSurface()).toEqual({ kind: 'settings', page });
  await phone.set(patch);
  await phone.pressBack();

  expectNoProblems();
});

test.each([
  ['smsDenied', ['sendSms']],
  ['phoneDenied', ['phone']],
  ['locationDenied', ['location']],
  ['locationApproximate', ['location']],
  ['backgroundLocationDenied', ['backgroundLocation']],
  ['notificationsBlocked', ['notifications']],
  ['incomingSmsDenied', []],
  ['sharingSuspended', ['notifications', 'backgroundLocation']],
])('Fix clears %s through the permission dialogs %j', async (findingName, permissions) => {
  const phone = await renderSafetyCheck(FINDING_SETUPS[findingName]);

  await phone.tap(getFixButton(findingName));
  for (const permission of permissions) {
    expect(phone.getSurface()).toEqual({ kind: 'permission', permission });
    await phone.answerPrompt('permission', 'allow');
  }

  expectNoProblems();
});

test('a refusal ends the requests for suspended sharing and keeps the finding', async () => {
  const phone = await renderSafetyCheck(FINDING_SETUPS.sharingSuspended);

  await phone.tap(getFixButton('sharingSuspended'));
  await phone.answerPrompt('permission', 'deny');

  expect(phone.getSurface()).toBeNull();
  expect(getFixButton('sharingSuspended')).toBeOnTheScreen();
});

test.each([
  ['backgroundRestricted', { isBackgroundRestricted: false, isBatteryExempt: true }],
  ['medicalIdChannelBlocked', { isMedicalIdChannelBlocked: false }],
  ['permissionAutoReset', { isPermissionAutoResetOn: false }],
])('Fix clears %s through its guide', async (findingName, patch) => {
  const phone = await renderSafetyCheck(FINDING_SETUPS[findingName]);

  await phone.tap(getFixButton(findingName));
  await phone.tapButtons('Open settings');
  await phone.set(patch);
  await phone.pressBack();

  expectNoProblems();
});

test('Fix clears homeRoleLost', async () => {
  const phone = await renderSafetyCheck(FINDING_SETUPS.homeRoleLost);

  await phone.tap(getFixButton('homeRoleLost'));
  await phone.answerPrompt('homeRole', true);

  expectNoProblems();
});

test('Fix clears ringerOff', async () => {
  const phone = await renderSafetyCheck(FINDING_SETUPS.ringerOff);

  await phone.tap(getFixButton('ringerOff'));

  expectNoProblems();
});

test('a cleared finding is announced to the screen reader', async () => {
  const phone = await renderSafetyCheck({
    state: { locationOn: false, isScreenReaderEnabled: true },
  });

  await phone.set({ locationOn: true });

  expect(phone.getAnnouncements().pop()).toBe('No problems found.');
});

test('a Samsung phone gets the steps for its sleeping apps', async () => {
  const phone = await renderSafetyCheck(FINDING_SETUPS.batteryManager);

  await phone.tapButtons(/^Steps/);

  expect(screen.getByText(/sleeping apps/)).toBeOnTheScreen();
});

test.each(['noRecipients', 'emergencyNumbersOnly'])(
  'Fix clears %s with one tap on a contact',
  async findingName => {
    const phone = await renderSafetyCheck(FINDING_SETUPS[findingName]);

    await phone.tap(getFixButton(findingName));
    await phone.tapButtons('David');

    expectNoProblems();
    expect(screen.queryByText(en.safety.findings[findingName])).toBeNull();
  },
);

test('Fix clears noRecipients through a new contact if there is none', async () => {
  const phone = await renderSafetyCheck({
    data: { contacts: [], sosRecipients: [], trustedRequesters: [] },
  });

  await phone.tap(getFixButton('noRecipients'));
  fillFields({ Name: 'Ruth', 'Phone number': '202 555 0143' });
  await phone.tapButtons('Save');

  expectNoProblems();
  expect(screen.getByText('Ruth')).toBeOnTheScreen();
});

test.each([
  ['noReachableRecipients', 'radio', 'Text and call'],
  ['requestsUnsupported', 'switch', /^Anna/],
])('Fix clears %s through its editor', async (findingName, role, name) => {
  const phone = await renderSafetyCheck(FINDING_SETUPS[findingName]);

  await phone.tap(getFixButton(findingName));
  await phone.tapControl(role, name);
  await phone.pressBack();

  expectNoProblems();
});

describe('SIM choice', () => {
  test('Fix clears selectedSimMissing', async () => {
    const phone = await renderSafetyCheck(FINDING_SETUPS.selectedSimMissing);

    await phone.tap(getFixButton('selectedSimMissing'));
    await phone.tapControl('radio', 'SIM 1: Home');

    expectNoProblems();
    expect(phone.getStoredData().settings.simSubscriptionId).toBe(FIRST_SIM.subscriptionId);
  });

  test('a phone with two SIMs stores the chosen one', async () => {
    const phone = await renderSafetyCheck({ state: SIM_PATCHES.dualAskEveryTime });

    await phone.tapButtons('SIM for texts and calls, Automatic');
    await phone.tapControl('radio', 'SIM 2: Work');

    expect(getButton('SIM for texts and calls, SIM 2: Work')).toBeOnTheScreen();
    expect(phone.getStoredData().settings.simSubscriptionId).toBe(SECOND_SIM.subscriptionId);
  });
});

describe('storage', () => {
  async function openFromUnreadablePill() {
    const phone = await renderApp(FINDING_SETUPS.storageUnreadable);
    await phone.tap(getButton(en.safety.findings.storageUnreadable));
    return phone;
  }

  test('Fix clears storageUnreadable and loads the SOS recipients', async () => {
    const phone = await openFromUnreadablePill();
    await phone.set({ isStorageReadFailing: false });

    await phone.tap(getFixButton('storageUnreadable'));

    expectNoProblems();
    expect(screen.getByText('Anna, David, Priya')).toBeOnTheScreen();
  });

  test('Fix says what to do if storage is still unreadable', async () => {
    const phone = await openFromUnreadablePill();

    await phone.tap(getFixButton('storageUnreadable'));

    expect(screen.getByText(/Nothing has been deleted. Restart the phone./)).toBeOnTheScreen();
  });

  test('Fix clears storageUnwritable and writes the unsaved change', async () => {
    const phone = await renderSafetyCheck({
      // Holding the Home role makes the app write `expectsDefaultHome` at start-up.
      data: { settings: { expectsDefaultHome: false } },
      state: { isStorageWriteFailing: true },
    });
    await phone.set({ isStorageWriteFailing: false });

    await phone.tap(getFixButton('storageUnwritable'));

    expectNoProblems();
    expect(phone.getStoredData().settings.expectsDefaultHome).toBe(true);
  });

  test('Fix clears damagedRecords and preserves the damaged value', async () => {
    const { storage } = FINDING_SETUPS.damagedRecords;
    const phone = await renderSafetyCheck({ storage });

    await phone.tap(getFixButton('damagedRecords'));
    expect(getButton('Medical details')).toBeOnTheScreen();
    await phone.tapButtons('I have checked');

    expectNoProblems();
    expect(phone.getStoredData().quarantine).toEqual([
      { tableName: 'medications', json: storage.medications, isAcknowledged: true },
    ]);
  });
});

test.each([[/^SIM for texts and calls/], ['Send a test SOS'], ['Fix: Some details were damaged']])(
  'the Safety check opens without the PIN, but %s asks for it',
  async buttonName => {
    const phone = await renderApp({
      ...FINDING_SETUPS.damagedRecords,
      state: SIM_PATCHES.dualAskEveryTime,
    });

    await phone.tapButtons('Some details were damaged', buttonName);

    expect(screen.getByRole('heading', { name: 'Enter the PIN' })).toBeOnTheScreen();
  },
);
