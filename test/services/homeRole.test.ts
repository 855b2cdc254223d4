import type { PhoneSetup } from '../../dev/presets/createInitialState';
import { SECOND_MS } from '../../src/constants/time';
import { releaseHomeRole, requestHomeRole } from '../../src/services/apps/homeRole';
import { requestReturnShortcut } from '../../src/services/apps/returnShortcut';
import { startPhone, type TestPhone } from '../support/startPhone';

const NO_ROLE_SETUP: PhoneSetup = {
  data: { settings: { expectsDefaultHome: false } },
  state: { isDefaultHome: false },
};

function isHomeRoleExpected(phone: TestPhone): boolean {
  return phone.getStoredData().settings.expectsDefaultHome;
}

describe('expectsDefaultHome', () => {
  test.each([true, false])('becomes %s with that answer to the role dialog', async isAccepted => {
    const phone = await startPhone(NO_ROLE_SETUP);
    requestHomeRole(phone.getServices());
    await phone.answerPrompt('homeRole', isAccepted);
    expect(isHomeRoleExpected(phone)).toBe(isAccepted);
  });

  test('is set at start-up when the role is held', async () => {
    const phone = await startPhone({ ...NO_ROLE_SETUP, state: { isDefaultHome: true } });
    expect(isHomeRoleExpected(phone)).toBe(true);
  });

  test("is set on resume when the role was granted in Android's settings", async () => {
    const phone = await startPhone(NO_ROLE_SETUP);
    await phone.pressHome();
    await phone.set({ isDefaultHome: true });
    await phone.pressHome();
    expect(isHomeRoleExpected(phone)).toBe(true);
  });

  test('stays set when a crash costs the role', async () => {
    const phone = await startPhone();
    await phone.kill();
    await phone.set({ isDefaultHome: false });
    await phone.openApp();
    expect(isHomeRoleExpected(phone)).toBe(true);
  });

  test('is cleared when the role is released', async () => {
    const phone = await startPhone();
    releaseHomeRole(phone.getServices());
    await phone.answerPrompt('homeChooser', false);
    expect(isHomeRoleExpected(phone)).toBe(false);
  });

  test('is cleared when the process dies during the release', async () => {
    const phone = await startPhone();
    releaseHomeRole(phone.getServices());
    await phone.advanceTime(0);
    await phone.set({ isDefaultHome: false });
    await phone.kill();
    await phone.openApp();
    expect(isHomeRoleExpected(phone)).toBe(false);
  });

  test('is set again when the home chooser is dismissed', async () => {
    const phone = await startPhone();
    releaseHomeRole(phone.getServices());
    await phone.advanceTime(0);
    await phone.pressBack();
    expect(isHomeRoleExpected(phone)).toBe(true);
  });

  test('is set again when the phone has no home chooser', async () => {
    const phone = await startPhone({ state: { missingSystemApps: ['homeChooser'] } });
    await releaseHomeRole(phone.getServices());
    expect(isHomeRoleExpected(phone)).toBe(true);
  });
});

describe('requestReturnShortcut', () => {
  async function requestDuringSetup(canPinShortcuts: boolean) {
    const phone = await startPhone({ state: { isDefaultHome: false, canPinShortcuts } });
    const { device, setupSession } = phone.getServices();
    setupSession.start();
    await requestReturnShortcut(device, setupSession, 'Porchlight');
    await phone.advanceTime(10 * SECOND_MS);
    return { phone, setupSession };
  }

  test("keeps the setup session through the launcher's dialog", async () => {
    const { phone, setupSession } = await requestDuringSetup(true);
    await phone.answerPrompt('pinShortcut', true);
    expect(setupSession.getState().isActive).toBe(true);
  });

  test('lets the session end on leaving the app after the dialog', async () => {
    const { phone, setupSession } = await requestDuringSetup(true);
    await phone.answerPrompt('pinShortcut', true);
    await phone.pressHome();
    expect(setupSession.getState().isActive).toBe(false);
  });

  test('lets the session end on leaving the app if no dialog opened', async () => {
    const { phone, setupSession } = await requestDuringSetup(false);
    await phone.pressHome();
    expect(setupSession.getState().isActive).toBe(false);
  });
});
