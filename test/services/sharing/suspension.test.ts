import { ANNA, DAVID } from '../../../dev/presets/people';
import { HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { listFeaturePermissions } from '../../../src/services/sharing/sharingPermissions';
import { resetSharingForRestore } from '../../../src/services/sharing/sharingRestore';
import { createSchedule } from '../../support/sharingFixtures';
import { startPhone, type TestPhone } from '../../support/startPhone';
import { listSendTimes } from './backgroundPhone';

function restoreSchedule(phone: TestPhone): Promise<void> {
  return phone
    .getServices()
    .store.commit(() => resetSharingForRestore({ autoShares: [createSchedule()] }));
}

test.each(listFeaturePermissions(['request']))(
  'restored sharing of every kind waits for the permission %s',
  async permissionName => {
    const phone = await startPhone({
      data: { lowBatteryAlert: { enabled: true, contactIds: [DAVID.id] } },
      state: { permissions: { [permissionName]: false } },
    });

    await restoreSchedule(phone);
    await phone.receiveText(ANNA.phone, 'where');
    await phone.set({ batteryPercent: 5 });
    await phone.advanceTime(HOUR_MS);

    expect(phone.getDeviceCallCount('location.getFix')).toBe(0);
    expect(phone.getAlarmTime()).toBeNull();
  },
);

test('restored sharing starts, with its notice, at the first slot after the last grant', async () => {
  const phone = await startPhone({ state: { permissions: { notifications: false } } });
  await restoreSchedule(phone);

  await phone.set({ permissions: { notifications: true } });
  await phone.getServices().deviceStatus.refresh();
  await phone.advanceTime(10 * MINUTE_MS);

  expect(listSendTimes(phone)).toEqual(['14:30']);
  expect(phone.getNotifications()).toMatchObject([{ channel: 'sharing' }]);
});

test('a restored schedule does not wait for receiveSms on a phone that cannot listen', async () => {
  const phone = await startPhone({
    state: { supportsIncomingSms: false, permissions: { receiveSms: false } },
  });

  await restoreSchedule(phone);
  await phone.advanceTime(10 * MINUTE_MS);

  expect(listSendTimes(phone)).toEqual(['14:30']);
});
