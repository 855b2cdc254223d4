import { PermissionsAndroid, Platform } from 'react-native';
import { createPermissions, getPermissionGrants } from '../../src/native/permissions';
import NativeNotifications from '../../src/native/specs/NativeNotifications';

jest.mock('../../src/native/specs/NativeNotifications', () => ({
  isSharingNoticeAllowed: jest.fn(),
}));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const BACKGROUND = 'android.permission.ACCESS_BACKGROUND_LOCATION';
const CALL_PHONE = 'android.permission.CALL_PHONE';

const { request } = createPermissions();

/** `answers` maps a permission to its dialog's result. Returns the permissions of each dialog. */
function mockAndroid({ apiLevel = 36, granted = [], answers = {} }) {
  const grants = new Set(granted);
  const dialogs = [];
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async name => grants.has(name));
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async names => {
    if (names.some(name => !grants.has(name))) {
      dialogs.push(names);
    }
    names.filter(name => answers[name] === 'granted').forEach(name => grants.add(name));
    return Object.fromEntries(
      names.map(name => [name, grants.has(name) ? 'granted' : (answers[name] ?? 'denied')]),
    );
  });
  NativeNotifications.isSharingNoticeAllowed.mockResolvedValue(false);
  return dialogs;
}

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['never_ask_again', 'blocked'],
])('maps the dialog result %s to %s', async (answer, expected) => {
  mockAndroid({ answers: { 'android.permission.SEND_SMS': answer } });
  expect(await request('sendSms')).toBe(expected);
});

test('does not treat an empty dialog result as a grant', async () => {
  mockAndroid({});
  PermissionsAndroid.requestMultiple.mockResolvedValue({});
  expect(await request('camera')).toBe('blocked');
});

test('resolves denied when there is no activity to show the dialog', async () => {
  mockAndroid({});
  PermissionsAndroid.requestMultiple.mockRejectedValue(new Error('E_INVALID_ACTIVITY'));
  expect(await request('camera')).toBe('denied');
});

test('requests READ_PHONE_STATE together with CALL_PHONE', async () => {
  const dialogs = mockAndroid({});
  await request('phone');
  expect(dialogs).toEqual([[CALL_PHONE, 'android.permission.READ_PHONE_STATE']]);
});

test('approximate location counts as granted', async () => {
  mockAndroid({ answers: { [COARSE]: 'granted' } });
  expect(await request('location')).toBe('granted');
});

test('asks for precise location when only approximate is held', async () => {
  const dialogs = mockAndroid({ granted: [COARSE] });
  await request('location');
  expect(dialogs).toEqual([[FINE, COARSE]]);
});

test('requests background location alone, after foreground location', async () => {
  const dialogs = mockAndroid({ answers: { [FINE]: 'granted', [COARSE]: 'granted' } });
  await request('backgroundLocation');
  expect(dialogs).toEqual([[FINE, COARSE], [BACKGROUND]]);
});

test('skips background location when foreground location is refused', async () => {
  const dialogs = mockAndroid({});
  await request('backgroundLocation');
  expect(dialogs).toEqual([[FINE, COARSE]]);
});

test.each([
  [28, [FINE], true],
  [28, [], false],
  [29, [FINE], false],
  [29, [FINE, BACKGROUND], true],
])('on API %d with %j, background location is %s', async (apiLevel, granted, expected) => {
  mockAndroid({ apiLevel, granted });
  expect((await getPermissionGrants()).backgroundLocation).toBe(expected);
});

test('disabled notifications are blocked below API 33, which has no dialog', async () => {
  mockAndroid({ apiLevel: 32 });
  expect(await request('notifications')).toBe('blocked');
});

test('a blocked sharing channel overrides a granted POST_NOTIFICATIONS', async () => {
  mockAndroid({ granted: ['android.permission.POST_NOTIFICATIONS'] });
  expect(await request('notifications')).toBe('blocked');
});
