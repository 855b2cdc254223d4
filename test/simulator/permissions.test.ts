import type { PromptAnswer } from '../../dev/phone/Surface';
import type { PermissionName } from '../../src/device/Permissions';
import type { TestPhone } from '../support/startPhone';
import { startBarePhone } from './startBarePhone';

async function requestAndAnswer(
  phone: TestPhone,
  name: PermissionName,
  answer: PromptAnswer<'permission'>,
) {
  const result = phone.getDevice().permissions.request(name);
  await phone.answerPrompt('permission', answer);
  return result;
}

test('the second denial blocks the dialog', async () => {
  const { phone, device } = await startBarePhone({ preset: 'fresh' });

  expect(await requestAndAnswer(phone, 'contacts', 'deny')).toBe('denied');
  expect(await requestAndAnswer(phone, 'contacts', 'deny')).toBe('blocked');
  expect(await device.permissions.request('contacts')).toBe('blocked');
});

test('a permission is granted before the app resumes', async () => {
  const { phone, device } = await startBarePhone({ preset: 'fresh' });
  const observations: unknown[] = [];
  device.window.onForegroundChange(isForeground =>
    observations.push({ isForeground, isGranted: phone.getState().permissions.camera }),
  );

  await requestAndAnswer(phone, 'camera', 'allow');

  expect(observations).toEqual([
    { isForeground: false, isGranted: false },
    { isForeground: true, isGranted: true },
  ]);
});

test('an answer given before the dialog opens is queued for it', async () => {
  const { phone, device } = await startBarePhone({ preset: 'fresh' });

  await phone.answerPrompt('permission', 'allow');

  expect(await device.permissions.request('camera')).toBe('granted');
});

test('approximate location can be upgraded by a second request', async () => {
  const { phone, device } = await startBarePhone({ preset: 'fresh' });

  await requestAndAnswer(phone, 'location', 'approximate');
  expect(await device.system.getStatus()).toMatchObject({
    permissions: { location: true },
    isLocationPrecise: false,
  });
  await requestAndAnswer(phone, 'location', 'allow');
  expect(await device.system.getStatus()).toMatchObject({ isLocationPrecise: true });
});

test('the second SMS permission is granted without a dialog', async () => {
  const { phone, device } = await startBarePhone({ preset: 'fresh' });
  await requestAndAnswer(phone, 'sendSms', 'allow');

  expect(await device.permissions.request('receiveSms')).toBe('granted');
});

test('restricted settings block the SMS permission', async () => {
  const { device } = await startBarePhone({ preset: 'fresh', state: { isSmsRestricted: true } });

  expect(await device.permissions.request('sendSms')).toBe('blocked');
});
