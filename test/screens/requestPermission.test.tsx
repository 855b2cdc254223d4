import { screen } from '@testing-library/react-native';
import { SAMPLE_PIN } from '../../dev/presets/samplePin';
import { FINDING_SETUPS } from '../support/findingSetups';
import { renderApp } from '../support/renderApp';
import { getButton } from '../support/screenQueries';
import { renderSafetyCheck } from '../support/settingsScreens';

const BLOCKED_SMS = { ...FINDING_SETUPS.smsDenied.state, blockedPermissions: ['sendSms'] };

const BLOCKED_SUSPENDED_SHARING = {
  ...FINDING_SETUPS.sharingSuspended,
  state: { ...FINDING_SETUPS.sharingSuspended.state, blockedPermissions: ['notifications'] },
};

async function startRequest(setup) {
  const phone = await renderSafetyCheck(setup);
  await phone.tapButtons(/^Fix/);
  return phone;
}

test.each([
  ['SMS', BLOCKED_SMS, /Allow restricted settings/, 'app_details'],
  [
    'background location',
    { permissions: { backgroundLocation: false }, blockedPermissions: ['backgroundLocation'] },
    /Allow all the time/,
    'app_details',
  ],
  [
    'precise location',
    { isLocationPrecise: false, blockedPermissions: ['location'] },
    /Use precise location/,
    'app_details',
  ],
  [
    'notifications',
    { permissions: { notifications: false }, apiLevel: 30 },
    /If “Location sharing” is listed/,
    'notifications',
  ],
])('a blocked request for %s leads to its settings page', async (_name, state, step, page) => {
  const phone = await startRequest({ state });

  expect(screen.getByText(step)).toBeOnTheScreen();
  await phone.tapButtons('Open settings');

  expect(phone.getSurface()).toEqual({ kind: 'settings', page });
});

test('the restricted settings steps are omitted before Android 15', async () => {
  await startRequest({ state: { ...BLOCKED_SMS, apiLevel: 34 } });

  expect(screen.getByLabelText('Step 2: Tap “SMS”.')).toBeOnTheScreen();
  expect(screen.queryByText(/restricted settings/)).toBeNull();
});

test('the guide stays open and says so if the permission is still denied', async () => {
  const phone = await startRequest({ state: BLOCKED_SMS });

  await phone.tapButtons('Open settings');
  await phone.pressBack();

  expect(screen.getByText('Not allowed yet')).toBeOnTheScreen();
});

test('a grant in settings resolves the request, so that the next one starts', async () => {
  const phone = await startRequest(BLOCKED_SUSPENDED_SHARING);
  expect(phone.getDeviceCallCount('permissions.request')).toBe(1);

  await phone.tapButtons('Open settings');
  await phone.set({ permissions: { notifications: true } });
  await phone.pressBack();

  expect(phone.getSurface()).toEqual({ kind: 'permission', permission: 'backgroundLocation' });
});

test('leaving the guide resolves the request, so that it can be repeated', async () => {
  const phone = await startRequest(BLOCKED_SUSPENDED_SHARING);

  await phone.tapButtons('Back', /^Fix/);

  expect(screen.getByRole('heading', { name: 'Allow notifications' })).toBeOnTheScreen();
});

test('the Home key in settings leads to Home, with no further dialog', async () => {
  const phone = await startRequest(BLOCKED_SUSPENDED_SHARING);

  await phone.tapButtons('Open settings');
  await phone.set({ permissions: { notifications: true } });
  await phone.pressHome();

  expect(getButton('Medical ID')).toBeOnTheScreen();
  expect(phone.getSurface()).toBeNull();
});

test('a missing settings page is explained', async () => {
  await startRequest({ state: { locationOn: false, missingSettingsPages: ['location'] } });

  expect(screen.getByText(/Settings app, and look for “Location”/)).toBeOnTheScreen();
});

test.each([
  ['a permission dialog', FINDING_SETUPS.phoneDenied],
  ['a settings page', FINDING_SETUPS.locationOff],
])('%s does not end the setup session', async (_name, setup) => {
  const phone = await renderApp(setup);
  await phone.tapButtons('Settings', ...SAMPLE_PIN, 'OK', /^Safety check/, /^Fix/);
  expect(phone.isAppInForeground()).toBe(false);

  await phone.pressBack();

  expect(phone.getServices().setupSession.getState().isActive).toBe(true);
});
