import { createApp } from '../../dev/presets/apps';
import { startBarePhone } from './startBarePhone';

const RADIO = createApp('Radio');

test('an unavailable app is unlisted but not uninstalled', async () => {
  const { device } = await startBarePhone({
    state: { apps: [RADIO], unavailablePackages: [RADIO.packageName] },
  });

  expect(await device.launcher.listApps()).toEqual([]);
  expect(await device.launcher.getPackageState(RADIO.packageName)).toBe('unavailable');
});

test('a launch falls back to the first activity of the package', async () => {
  const { phone, device } = await startBarePhone({
    state: { apps: [{ ...RADIO, activityName: 'Renamed' }] },
  });

  await device.launcher.launchApp(RADIO.packageName, 'Removed');

  expect(phone.getSurface()).toMatchObject({ kind: 'app', activityName: 'Renamed' });
});

test('the default home cannot pin its own shortcut', async () => {
  const { device } = await startBarePhone();

  expect(await device.launcher.requestReturnShortcut('Porchlight')).toBe(false);
});

test('the Home key cancels an open prompt', async () => {
  const { phone, device } = await startBarePhone();
  const image = device.photos.pickFromGallery();

  await phone.pressHome();

  expect(await image).toBeNull();
});

test('the Back key stops at the newest handler that returns true', async () => {
  const { phone, device } = await startBarePhone();
  const handlers = [jest.fn(() => true), jest.fn(() => true), jest.fn(() => false)];
  handlers.forEach(handler => device.window.onBackKey(handler));

  await phone.pressBack();

  expect(handlers.map(handler => handler.mock.calls.length)).toEqual([0, 1, 1]);
});

test.each([true, false])(
  'after an unhandled Back key, the app stays in front only as the default home (%s)',
  async isDefaultHome => {
    const { phone } = await startBarePhone({ state: { isDefaultHome } });

    await phone.pressBack();

    expect(phone.isAppInForeground()).toBe(isDefaultHome);
  },
);
