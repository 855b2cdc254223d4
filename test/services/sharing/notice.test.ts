import { ANNA, DAVID, PRIYA } from '../../../dev/presets/people';
import { saveTrustedRequester } from '../../../src/services/sharing/sharingUpdates';
import { createRequester, createSchedule } from '../../support/sharingFixtures';
import { startPhone, type TestPhone } from '../../support/startPhone';
import { startBackgroundPhone } from './backgroundPhone';

function getNoticeBody(phone: TestPhone): string | undefined {
  return phone.getNotifications().find(({ channel }) => channel === 'sharing')?.body;
}

test.each([
  ['a trusted person', { trustedRequesters: [createRequester(DAVID)] }],
  ['a schedule', { autoShares: [createSchedule({ contactIds: [DAVID.id] })] }],
  ['the low-battery alert', { lowBatteryAlert: { enabled: true, contactIds: [DAVID.id] } }],
])('%s alone shows the notice', async (_description, data) => {
  const phone = await startPhone({ data: { trustedRequesters: [], ...data } });

  expect(getNoticeBody(phone)).toBe('Who can find you: David');
});

test('the notice names each person once', async () => {
  const phone = await startPhone({
    data: { autoShares: [createSchedule({ contactIds: [PRIYA.id, ANNA.id] })] },
  });

  expect(getNoticeBody(phone)).toBe('Who can find you: Anna, Priya');
});

test('switching off the last person removes the notice', async () => {
  const phone = await startPhone();

  await phone.getServices().store.commit(saveTrustedRequester(createRequester(ANNA, false)));

  expect(getNoticeBody(phone)).toBeUndefined();
});

test('a trusted person causes no notice on a phone that cannot listen', async () => {
  const phone = await startPhone({ state: { supportsIncomingSms: false } });

  expect(getNoticeBody(phone)).toBeUndefined();
});

test('unreadable storage does not remove the notice', async () => {
  const phone = await startBackgroundPhone();

  await phone.set({ isStorageReadFailing: true });
  await phone.openApp();

  expect(getNoticeBody(phone)).toBe('Who can find you: Anna');
});

test('the notice follows the language', async () => {
  const phone = await startPhone();
  const { i18n } = phone.getServices();
  const callCount = phone.getDeviceCallCount('notifications.setSharingNotice');

  await phone.set({ locale: 'de-DE' });

  expect(phone.getDeviceCallCount('notifications.setSharingNotice')).toBe(callCount + 1);
  expect(getNoticeBody(phone)).toBe(i18n.t('location.notice.body', { names: 'Anna', lng: 'de' }));
});
