import { Platform } from 'react-native';
import { renderApp } from '../support/renderApp';
import { getButton, queryButton } from '../support/screenQueries';

function queryMedicalIdButton() {
  return queryButton('Medical ID');
}

test('the app renders as Android', async () => {
  await renderApp();

  expect(Platform.OS).toBe('android');
  expect(queryMedicalIdButton()).toBeOnTheScreen();
});

test('a kill unmounts the app, and reopening mounts it again', async () => {
  const phone = await renderApp();

  await phone.kill();
  expect(queryMedicalIdButton()).toBeNull();
  await phone.openApp();
  expect(queryMedicalIdButton()).toBeOnTheScreen();
});

test('consecutive taps are not treated as a tremor bounce', async () => {
  const phone = await renderApp();

  await phone.tapButtons('Medical ID');
  await phone.tapButtons('Back');

  expect(getButton('Settings')).toBeOnTheScreen();
});
