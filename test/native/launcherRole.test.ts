import { createLauncherRole } from '../../src/native/launcherRole';
import NativeLauncher from '../../src/native/specs/NativeLauncher';

jest.mock('../../src/native/specs/NativeLauncher', () => ({}));

/** The user always selects us in the home settings. */
async function requestDefaultHome({ isSupported = true, durationMs = 0, isAccepted = false }) {
  let elapsedMs = 0;
  let hasOpenedSettings = false;
  Object.assign(NativeLauncher, {
    async showHomeRoleDialog() {
      elapsedMs += durationMs;
      return isSupported;
    },
    openHomeSettings: async () => (hasOpenedSettings = true),
    isDefaultHome: async () => isAccepted || hasOpenedSettings,
  });
  const launcher = createLauncherRole({ getUptime: () => ({ bootCount: 1, elapsedMs }) });
  return { isDefaultHome: await launcher.requestDefaultHome(), hasOpenedSettings };
}

test.each([
  ['the dialog is accepted', { durationMs: 3000, isAccepted: true }, true],
  ['the dialog is refused', { durationMs: 3000 }, false],
  ['the role is already held', { isAccepted: true }, true],
])('does not open the home settings when %s', async (_name, dialog, isDefaultHome) => {
  expect(await requestDefaultHome(dialog)).toEqual({ isDefaultHome, hasOpenedSettings: false });
});

test.each([
  ['Android has no role dialog', { isSupported: false }],
  ['Android cancels the dialog unseen', { durationMs: 200 }],
])('falls back to the home settings when %s', async (_name, dialog) => {
  expect(await requestDefaultHome(dialog)).toEqual({
    isDefaultHome: true,
    hasOpenedSettings: true,
  });
});
