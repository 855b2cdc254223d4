import { screen } from '@testing-library/react-native';
import type { PhonePatch } from '../../dev/phone/PhoneConfig';
import { en } from '../../src/i18n/en';
import { FIRST_RUN_STEPS, type FirstRunStep } from '../../src/services/firstRun';
import { BACKUP_FIXTURE_TEXT } from '../support/backupFixture';
import { renderApp } from '../support/renderApp';
import { getButton } from '../support/screenQueries';

function getShownStep(): FirstRunStep | undefined {
  return FIRST_RUN_STEPS.find(step => screen.queryByText(en.firstRun[step].title) !== null);
}

function renderAtStep(firstRunStep: string | null, state: PhonePatch = {}) {
  const settings = { firstRunStep, expectsDefaultHome: true };
  return renderApp({ preset: 'fresh', data: { settings }, state });
}

test('it resumes at the same step after a kill', async () => {
  const phone = await renderApp({ preset: 'fresh' });
  await phone.tapButtons('Yes', 'Not now');
  await phone.kill();
  await phone.openApp();
  expect(getShownStep()).toBe('phone');
});

test('an unknown stored step starts from the beginning', async () => {
  await renderAtStep('unknownStep');
  expect(getShownStep()).toBe('launcherChoice');
});

test('permissions that are already granted are skipped', async () => {
  const phone = await renderAtStep(null, { permissions: { contacts: true, phone: true } });
  await phone.tapButtons('Yes');
  expect(getShownStep()).toBe('sendSms');
});

test('a phone that already has the role is not asked about it', async () => {
  const phone = await renderAtStep('sosRecipient', { isDefaultHome: true });
  await phone.tapButtons('Not now');
  expect(getButton('More Apps')).toBeOnTheScreen();
});

test('the Back key returns to the previous unsatisfied step', async () => {
  const phone = await renderAtStep('sendSms', {
    permissions: { phone: true },
    isDefaultHome: true,
  });
  await phone.pressBack();
  expect(getShownStep()).toBe('contacts');
});

test('allowing SMS also allows receiving, with one dialog', async () => {
  const phone = await renderAtStep('sendSms');
  await phone.tapButtons('Allow');
  await phone.answerPrompt('permission', 'allow');
  expect(phone.getState().permissions).toMatchObject({ sendSms: true, receiveSms: true });
  expect(phone.getSurface()).toBeNull();
});

describe('a restricted SMS permission', () => {
  test('leads to the settings steps', async () => {
    const phone = await renderAtStep('sendSms', { isSmsRestricted: true });
    await phone.tapButtons('Allow');
    expect(screen.getByText(/Allow restricted settings/)).toBeOnTheScreen();
  });

  test('is not asked again after leaving those steps', async () => {
    const phone = await renderAtStep('sendSms', { isSmsRestricted: true });
    await phone.tapButtons('Allow');
    await phone.pressBack();
    expect(getShownStep()).toBe('location');
  });
});

test('leaving the person editor without saving returns to its step', async () => {
  const phone = await renderAtStep('sosRecipient');
  await phone.tapButtons('Add a person');
  await phone.pressBack();
  expect(getShownStep()).toBe('sosRecipient');
});

test('after a restore, it asks for the permissions but not for an SOS person', async () => {
  const phone = await renderApp({ preset: 'fresh' });
  await phone.answerPrompt('openDocument', BACKUP_FIXTURE_TEXT);
  await phone.tapButtons('Restore a backup', 'Choose the file', 'Restore', 'OK');

  const shownSteps: FirstRunStep[] = [];
  for (const step of FIRST_RUN_STEPS) {
    if (getShownStep() === step) {
      shownSteps.push(step);
      await phone.tapButtons('Not now');
    }
  }
  expect(shownSteps).toEqual([
    'launcherChoice',
    'contacts',
    'phone',
    'sendSms',
    'location',
    'returnShortcut',
  ]);
});

test('a launcher that cannot pin the shortcut is explained', async () => {
  const phone = await renderAtStep('returnShortcut', { canPinShortcuts: false });
  await phone.tapButtons('Add the shortcut');
  expect(screen.getByText('The shortcut could not be added')).toBeOnTheScreen();
});

test('failing writes do not prevent reaching Home', async () => {
  const phone = await renderAtStep('returnShortcut', { isStorageWriteFailing: true });
  await phone.tapButtons('Not now', 'Not now');
  expect(getButton('More Apps')).toBeOnTheScreen();
});

describe('the Home role', () => {
  async function openRoleDialog() {
    const phone = await renderAtStep('defaultHome');
    await phone.tapButtons('Set as home screen');
    return phone;
  }

  test('does not count as lost after a refusal', async () => {
    const phone = await openRoleDialog();
    await phone.answerPrompt('homeRole', false);
    expect(phone.getStoredData().settings).toMatchObject({
      firstRunDone: true,
      expectsDefaultHome: false,
    });
  });

  test('ends on Home when Android follows the grant with a Home intent', async () => {
    const phone = await openRoleDialog();
    await phone.set({ isDefaultHome: true });
    await phone.pressHome();
    expect(getButton('More Apps')).toBeOnTheScreen();
  });

  test('ends on Home when Android restarts the app for the grant', async () => {
    const phone = await openRoleDialog();
    await phone.set({ isDefaultHome: true });
    await phone.kill();
    await phone.pressHome();
    expect(getButton('More Apps')).toBeOnTheScreen();
  });

  test('leaves no first-run screen for the Back or Home key to return to', async () => {
    const phone = await openRoleDialog();
    await phone.answerPrompt('homeRole', true);
    await phone.pressBack();
    await phone.pressHome();
    expect(getButton('More Apps')).toBeOnTheScreen();
  });
});
