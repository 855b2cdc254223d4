import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp } from '../support/renderApp';

function queryMedicalIdButton() {
  return screen.queryByRole('button', { name: 'Medical ID' });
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

  await phone.tap(screen.getByRole('button', { name: 'Medical ID' }));
  await phone.tap(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});
