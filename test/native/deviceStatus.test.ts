import { PermissionsAndroid } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import { getDeviceStatus } from '../../src/native/deviceStatus';
import NativeSystem from '../../src/native/specs/NativeSystem';

jest.mock('../../src/native/apiLevel', () => ({ getApiLevel: () => 36 }));
jest.mock('../../src/native/specs/NativeSystem', () => ({ getStatus: jest.fn() }));
jest.mock('../../src/native/specs/NativeNotifications', () => ({
  isSharingNoticeAllowed: async () => true,
}));
jest.mock('react-native-device-info', () => ({
  getPowerState: jest.fn(),
  getManufacturer: async () => 'samsung',
  getVersion: () => '1.0.0',
}));

beforeEach(() => {
  NativeSystem.getStatus.mockResolvedValue({});
  DeviceInfo.getPowerState.mockResolvedValue({});
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
});

test.each([
  [{ simCountry: 'gb', networkCountry: 'fr', localeCountry: 'US' }, 'GB'],
  [{ simCountry: '', networkCountry: 'fr', localeCountry: 'US' }, 'FR'],
  [{ localeCountry: 'US' }, 'US'],
  [{ simCountry: '', localeCountry: '419' }, null],
])('derives the region from %j', async (countries, expected) => {
  NativeSystem.getStatus.mockResolvedValue(countries);
  expect((await getDeviceStatus()).region).toBe(expected);
});

test('converts the country of each SIM to a region', async () => {
  const simCard = { subscriptionId: 3, slotIndex: 0, label: 'Personal' };
  NativeSystem.getStatus.mockResolvedValue({ simCards: [{ ...simCard, country: 'de' }] });
  expect((await getDeviceStatus()).simCards).toEqual([{ ...simCard, region: 'DE' }]);
});

test('a reported field overrides its fallback', async () => {
  const fields = { hasSim: false, isLocationEnabled: false, defaultSmsSubscriptionId: 0 };
  NativeSystem.getStatus.mockResolvedValue(fields);
  expect(await getDeviceStatus()).toMatchObject(fields);
});

test.each([
  [{ batteryLevel: 0.10000000149, batteryState: 'unplugged' }, 10, false],
  [{ batteryLevel: 0, batteryState: 'charging' }, 0, true],
  [{ batteryLevel: 1, batteryState: 'full' }, 100, true],
  [{ batteryLevel: -0.01, batteryState: 'unknown' }, null, false],
  [null, null, false],
])('converts the power state %j', async (powerState, batteryPercent, isCharging) => {
  DeviceInfo.getPowerState.mockResolvedValue(powerState);
  expect(await getDeviceStatus()).toMatchObject({ batteryPercent, isCharging });
});

test('nothing blocks an SOS when the status and the permissions cannot be read', async () => {
  NativeSystem.getStatus.mockRejectedValue(new Error('failed'));
  PermissionsAndroid.check.mockRejectedValue(new Error('failed'));
  expect(await getDeviceStatus()).toMatchObject({
    permissions: { sendSms: true, phone: true, location: true },
    hasSim: true,
    hasCellService: true,
    isAirplaneModeOn: false,
    isLocationEnabled: true,
  });
});
