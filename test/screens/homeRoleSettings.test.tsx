import { screen } from '@testing-library/react-native';
import { NO_PIN_SETTINGS } from '../../dev/presets/samplePin';
import { en } from '../../src/i18n/en';
import { renderApp } from '../support/renderApp';

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

function queryLostRolePill() {
  return screen.queryByRole('button', { name: en.safety.pills.homeRoleLost });
}

async function openHomeRoleSettings(isDefaultHome: boolean) {
  const phone = await renderApp({ data: { settings: NO_PIN_SETTINGS }, state: { isDefaultHome } });
  await phone.tap(getButton('Settings'));
  await phone.tap(getButton(new RegExp(`^${en.settings.homeRole.title}`)));
  return phone;
}

test('a role that was given up is not offered back', async () => {
  const phone = await openHomeRoleSettings(true);
  await phone.tap(getButton('Use another home screen'));
  await phone.tap(getButton('Choose another'));
  await phone.answerPrompt('homeChooser', false);
  await phone.openApp();
  expect(phone.getState().isDefaultHome).toBe(false);
  expect(queryLostRolePill()).toBeNull();
});

describe('after the role was lost', () => {
  test('Home offers it back', async () => {
    const phone = await openHomeRoleSettings(false);
    await phone.openApp();
    expect(queryLostRolePill()).toBeOnTheScreen();
  });

  test('"Stop reminding me" ends that offer', async () => {
    const phone = await openHomeRoleSettings(false);
    await phone.tap(getButton('Stop reminding me'));
    await phone.openApp();
    expect(queryLostRolePill()).toBeNull();
  });

  test('it can be taken again', async () => {
    const phone = await openHomeRoleSettings(false);
    await phone.tap(getButton('Set as home screen'));
    await phone.answerPrompt('homeRole', true);
    expect(screen.getByText('Porchlight is your home screen')).toBeOnTheScreen();
  });

  test('the return shortcut can be requested', async () => {
    const phone = await openHomeRoleSettings(false);
    await phone.tap(getButton('Add the shortcut'));
    expect(phone.getSurface()).toEqual({ kind: 'pinShortcut', label: 'Back to Porchlight' });
  });
});
