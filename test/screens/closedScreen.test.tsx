import { en } from '../../src/i18n/en';
import { renderSettings } from '../support/renderApp';
import { getButton } from '../support/screenQueries';
import { renderLocationSettings } from '../support/settingsScreens';

const BLOCKED_NOTIFICATIONS = {
  data: { trustedRequesters: [] },
  state: {
    permissions: { notifications: false, backgroundLocation: false },
    blockedPermissions: ['notifications'],
  },
};

function expectUncoveredHome(): void {
  // A dialog or another screen would hide Home's buttons from this query.
  expect(getButton('Switch Home')).toBeOnTheScreen();
}

describe('after the Home key closes a screen that awaits a settings guide', () => {
  test('the reason for the next permission is not shown', async () => {
    const phone = await renderLocationSettings(BLOCKED_NOTIFICATIONS, /^Trusted people/);
    await phone.tapButtons('Add', 'David', 'Continue', 'Open settings');
    await phone.set({ permissions: { notifications: true } });
    await phone.pressHome();
    expectUncoveredHome();
  });

  test('sharing does not report the refusal', async () => {
    const phone = await renderLocationSettings(BLOCKED_NOTIFICATIONS, /^Trusted people/);
    await phone.tapButtons('Add', 'David', 'Continue');
    await phone.pressHome();
    expectUncoveredHome();
  });

  test('the lock-screen switch does not report the refusal', async () => {
    const phone = await renderSettings(BLOCKED_NOTIFICATIONS);
    await phone.tapControl('switch', 'Medical ID on the lock screen');
    await phone.tapButtons('Show it');
    await phone.pressHome();
    expectUncoveredHome();
  });

  test('a draft that was discarded is not saved', async () => {
    const phone = await renderLocationSettings(BLOCKED_NOTIFICATIONS, /^Schedules/, 'Add');
    await phone.tapControl('checkbox', 'Anna');
    await phone.tapButtons('Save', 'Continue');
    await phone.pressHome();
    await phone.tapButtons(en.common.discard);
    expect(phone.getStoredData().autoShares).toEqual([]);
  });
});
