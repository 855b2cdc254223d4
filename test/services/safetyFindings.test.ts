import { createPermissionFlags, SIM_PATCHES } from '../../dev/phone/PhoneConfig';
import { listDamagedAreas } from '../../src/services/safety/damagedRecords';
import { listFindings } from '../../src/services/safety/findings';
import { listPassedChecks } from '../../src/services/safety/passedChecks';
import { createSafetyContext } from '../../src/services/safety/safetyContext';
import { FINDING_SETUPS } from '../support/findingSetups';
import { startPhone } from '../support/startPhone';

const NO_SHARING = { trustedRequesters: [] };

async function loadContext(setup) {
  const { store, deviceStatus } = (await startPhone(setup)).getServices();
  return createSafetyContext(store.getState(), deviceStatus.getState());
}

async function loadFindings(setup) {
  return listFindings(await loadContext(setup));
}

async function loadFindingNames(setup) {
  return (await loadFindings(setup)).map(finding => finding.name);
}

test('a phone that is fully set up has no finding', async () => {
  expect(await loadFindingNames({})).toEqual([]);
});

test.each(Object.entries(FINDING_SETUPS))(
  'one cause gives one finding: %s',
  async (name, setup) => {
    expect(await loadFindingNames(setup)).toEqual([name]);
  },
);

test('findings are ordered by severity', async () => {
  const findings = await loadFindings({
    data: NO_SHARING,
    state: { isBatteryExempt: false, isRingerOff: true, isAirplaneModeOn: true },
  });

  expect(findings).toMatchObject([
    { name: 'airplaneMode', severity: 'blocking' },
    { name: 'ringerOff', severity: 'warning' },
    { name: 'batteryOptimized', severity: 'advice' },
  ]);
});

test('a new install reports only that SOS has no recipients', async () => {
  expect(await loadFindingNames({ preset: 'fresh' })).toEqual(['noRecipients']);
});

describe('a condition that affects no feature in use is not reported', () => {
  test.each([
    [
      'SMS and location with a call-only SOS',
      { ...NO_SHARING, sosSettings: { mode: 'call' } },
      { permissions: { ...createPermissionFlags(false), phone: true }, locationOn: false },
    ],
    [
      'calls with an SMS-only SOS',
      { sosSettings: { mode: 'sms' } },
      { permissions: { phone: false } },
    ],
    [
      'background location without sharing',
      NO_SHARING,
      { permissions: { backgroundLocation: false } },
    ],
    ['notifications without sharing', NO_SHARING, { permissions: { notifications: false } }],
    ['Battery Saver without sharing', NO_SHARING, { isPowerSaveBlockingLocation: true }],
    [
      'incoming SMS in the lite flavour',
      NO_SHARING,
      { supportsIncomingSms: false, permissions: { receiveSms: false } },
    ],
    [
      'a Home role that was never chosen',
      { settings: { expectsDefaultHome: false } },
      { isDefaultHome: false },
    ],
    ['two SIMs, of which the app picks one', {}, SIM_PATCHES.dualAskEveryTime],
  ])('%s', async (_description, data, state) => {
    expect(await loadFindingNames({ data, state })).toEqual([]);
  });
});

test('an SMS-only SOS needs the phone permission when no SIM is the default', async () => {
  const findings = await loadFindings({
    data: { sosSettings: { mode: 'sms' } },
    state: { ...SIM_PATCHES.dualAskEveryTime, permissions: { phone: false } },
  });

  expect(findings).toMatchObject([{ name: 'phoneDenied', impact: 'simUnselectable' }]);
});

test('the selected SIM is not reported as missing while SIMs cannot be listed', async () => {
  const names = await loadFindingNames({
    data: { settings: { simSubscriptionId: 1 } },
    state: { permissions: { phone: false } },
  });

  expect(names).toEqual(['phoneDenied']);
});

test('location off is attributed to sharing when SOS sends no SMS', async () => {
  const findings = await loadFindings({
    data: { sosSettings: { mode: 'call' } },
    state: { locationOn: false },
  });

  expect(findings).toMatchObject([{ name: 'locationOff', impact: 'sharingBlocked' }]);
});

test('blocked notifications are reported for the lock-screen Medical ID', async () => {
  const findings = await loadFindings({
    data: { ...NO_SHARING, settings: { showsMedicalIdOnLockScreen: true } },
    state: { permissions: { notifications: false } },
  });

  expect(findings).toMatchObject([{ name: 'notificationsBlocked', impact: 'medicalIdHidden' }]);
});

test('a blocked Medical ID channel is no finding while the lock screen option is off', async () => {
  expect(await loadFindingNames({ state: { isMedicalIdChannelBlocked: true } })).toEqual([]);
});

test('permission auto-reset is no finding for the default home', async () => {
  expect(await loadFindingNames({ state: { isPermissionAutoResetOn: true } })).toEqual([]);
});

test.each(['Xiaomi', 'HUAWEI', 'HONOR', 'OnePlus', 'realme', 'vivo'])(
  'the manufacturer %s gets battery advice',
  async manufacturer => {
    expect(await loadFindings({ state: { manufacturer } })).toMatchObject([
      { name: 'batteryManager', severity: 'advice' },
    ]);
  },
);

test.each([
  ['noReachableRecipients', 'recipients'],
  ['smsDenied', 'smsAndCalls'],
  ['phoneDenied', 'smsAndCalls'],
  ['airplaneMode', 'network'],
  ['noSim', 'network'],
  ['noSignal', 'network'],
  ['locationDenied', 'location'],
  ['locationOff', 'location'],
  ['locationApproximate', 'location'],
  ['sharingSuspended', 'sharing'],
  ['backgroundLocationDenied', 'sharing'],
  ['batterySaver', 'sharing'],
  ['homeRoleLost', 'homeRole'],
])('the finding %s removes the passed check %s', async (findingName, checkName) => {
  expect(listPassedChecks(await loadContext({}))).toContain(checkName);
  expect(listPassedChecks(await loadContext(FINDING_SETUPS[findingName]))).not.toContain(checkName);
});

test('damaged records are grouped by the editor that can restore them', async () => {
  const { data } = await loadContext({
    storage: { medications: '[1, 2]', sosSettings: '{"mode":"fax"}', smsUsage: '{' },
  });

  expect(listDamagedAreas(data.quarantine)).toEqual(['sos', 'medical']);
});
