import { screen } from '@testing-library/react-native';
import { en } from '../../src/i18n/en';
import { renderSettings } from '../support/renderApp';
import { queryButton } from '../support/screenQueries';

function queryLostRolePill() {
  return queryButton(en.safety.pills.homeRoleLost);
}

function openHomeRoleSettings(isDefaultHome: boolean) {
  return renderSettings({ state: { isDefaultHome } }, new RegExp(`^${en.settings.homeRole.title}`));
}

test('a role that was given up is not offered back', async () => {
  const phone = await openHomeRoleSettings(true);
  await phone.tapButtons('Use another home screen', 'Choose another');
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
    await phone.tapButtons('Stop reminding me');
    await phone.openApp();
    expect(queryLostRolePill()).toBeNull();
  });

  test('it can be taken again', async () => {
    const phone = await openHomeRoleSettings(false);
    await phone.tapButtons('Set as home screen');
    await phone.answerPrompt('homeRole', true);
    expect(screen.getByText('Porchlight is your home screen')).toBeOnTheScreen();
  });

  test('the return shortcut can be requested', async () => {
    const phone = await openHomeRoleSettings(false);
    await phone.tapButtons('Add the shortcut');
    expect(phone.getSurface()).toEqual({ kind: 'pinShortcut', label: 'Back to Porchlight' });
  });
});
