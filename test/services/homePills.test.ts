import { listHomePills } from '../../src/services/safety/homePills';
import { createSafetyContext } from '../../src/services/safety/safetyContext';
import { FINDING_SETUPS, MORNING_SCHEDULE } from '../support/findingSetups';
import { startPhone } from '../support/startPhone';

async function loadPills(setup) {
  const { store, deviceStatus } = (await startPhone(setup)).getServices();
  return listHomePills(createSafetyContext(store.getState(), deviceStatus.getState()));
}

test('a phone that is fully set up shows no pill', async () => {
  expect(await loadPills({})).toEqual([]);
});

test('only the worst finding has a pill', async () => {
  const state = { locationOn: false, isAirplaneModeOn: true, isBatteryExempt: false };

  expect(await loadPills({ state })).toEqual(['airplaneMode']);
});

test('advice has no pill', async () => {
  expect(await loadPills(FINDING_SETUPS.batteryManager)).toEqual([]);
});

test.each(Object.entries(FINDING_SETUPS))(
  '%s does not hide the ringer pill',
  async (_name, setup) => {
    const state = { ...setup.state, isRingerOff: true, batteryPercent: 5 };

    expect(await loadPills({ ...setup, state })).toContain('ringerOff');
  },
);

test('a blocking finding does not hide the lost Home role', async () => {
  const setup = { data: { sosRecipients: [] }, state: { isDefaultHome: false } };

  expect(await loadPills(setup)).toEqual(['noRecipients', 'homeRoleLost']);
});

test.each([
  [{ batteryPercent: 21 }, []],
  [{ batteryPercent: 20 }, ['batteryLow']],
  [{ batteryPercent: 0 }, ['batteryLow']],
  [{ batteryPercent: 5, isCharging: true }, []],
  [{ batteryPercent: null }, []],
])('the battery state %j gives the pills %j', async (state, expected) => {
  expect(await loadPills({ state })).toEqual(expected);
});

test('the schedule pill stays when the alert pills exceed their limit', async () => {
  const pills = await loadPills({
    data: { autoShares: [MORNING_SCHEDULE] },
    state: { isAirplaneModeOn: true, isRingerOff: true, batteryPercent: 5, isDefaultHome: false },
  });

  expect(pills).toEqual(['scheduleOn', 'ringerOff', 'airplaneMode']);
});

test('remote requests show the sharing pill when the notification is blocked', async () => {
  expect(await loadPills(FINDING_SETUPS.notificationsBlocked)).toEqual([
    'sharingOn',
    'notificationsBlocked',
  ]);
});

test('a suspended schedule is not shown as being shared', async () => {
  const { data, state } = FINDING_SETUPS.sharingSuspended;

  expect(await loadPills({ data: { ...data, autoShares: [MORNING_SCHEDULE] }, state })).toEqual([
    'sharingSuspended',
  ]);
});
