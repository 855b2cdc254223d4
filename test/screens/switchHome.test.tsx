import { screen } from '@testing-library/react-native';
import type { PhoneSetup } from '../../dev/presets/createInitialState';
import { renderApp } from '../support/renderApp';
import { getButton } from '../support/screenQueries';

async function openSwitchHome(setup?: PhoneSetup) {
  const phone = await renderApp(setup);
  await phone.tapButtons('Switch Home');
  return phone;
}

test('the Home key returns from the standard home', async () => {
  const phone = await openSwitchHome();
  await phone.tapButtons('Yes');
  await phone.pressHome();
  expect(phone.getSurface()).toBeNull();
  expect(getButton('More Apps')).toBeOnTheScreen();
});

test('without a standard launcher, Yes opens the home chooser', async () => {
  const phone = await openSwitchHome({ state: { missingSystemApps: ['standardHome'] } });
  await phone.tapButtons('Yes');
  expect(phone.getSurface()).toEqual({ kind: 'homeChooser' });
});

test('without a launcher or a chooser, Yes says so', async () => {
  const phone = await openSwitchHome({
    state: { missingSystemApps: ['standardHome', 'homeChooser'] },
  });
  await phone.tapButtons('Yes');
  expect(screen.getByText('No other home screen was found')).toBeOnTheScreen();
});

test('requiresPinToSwitchHome asks for the PIN first', async () => {
  const phone = await openSwitchHome({ data: { settings: { requiresPinToSwitchHome: true } } });
  expect(screen.getByText(phone.getServices().i18n.t('pin.promptTitle'))).toBeOnTheScreen();
});

describe('when the app is not the default home', () => {
  const setup = { state: { isDefaultHome: false } };

  test('it explains how to set it', async () => {
    await openSwitchHome(setup);
    expect(screen.getByText(/choose Porchlight in the list/)).toBeOnTheScreen();
  });

  test('taking the role returns to Home', async () => {
    const phone = await openSwitchHome(setup);
    await phone.tapButtons('Set as home screen');
    await phone.answerPrompt('homeRole', true);
    expect(phone.getState().isDefaultHome).toBe(true);
    expect(getButton('More Apps')).toBeOnTheScreen();
  });

  test("a failed role request gives the steps in the phone's Settings", async () => {
    const phone = await openSwitchHome(setup);
    await phone.injectFault({ method: 'launcher.requestDefaultHome', effect: 'reject' });
    await phone.tapButtons('Set as home screen');
    expect(screen.getByText(/Default apps, then Home app/)).toBeOnTheScreen();
  });
});
