import { act } from '@testing-library/react-native';
import { ANNA } from '../../dev/presets/people';
import { LOCATION_FIX_TIMEOUT_MS } from '../../src/constants/limits';
import { SECOND_MS } from '../../src/constants/time';
import { renderApp } from '../support/renderApp';
import { getButton } from '../support/screenQueries';

test('Back on Home does nothing while the app is the default home', async () => {
  const phone = await renderApp();
  await phone.pressBack();
  expect(phone.isAppInForeground()).toBe(true);
  expect(getButton('Switch Home')).toBeOnTheScreen();
});

test('Back on Home leaves the app while it is not the default home', async () => {
  const phone = await renderApp({ state: { isDefaultHome: false } });
  await phone.pressBack();
  expect(phone.getSurface()).toEqual({ kind: 'standardHome' });
});

test('the Home key returns from More Apps to Home', async () => {
  const phone = await renderApp();
  await phone.tapButtons('More Apps');
  await phone.pressHome();
  expect(getButton('Switch Home')).toBeOnTheScreen();
});

test('the Home key does not stop an SOS that is still locating', async () => {
  const phone = await renderApp({ state: { fix: null } });
  await act(async () => phone.getServices().sos.startCountdown());
  await phone.advanceTime(15 * SECOND_MS);
  expect(phone.getStoredData().sosEvents).toMatchObject([{ state: 'locating' }]);

  await phone.pressHome();
  await phone.advanceTime(LOCATION_FIX_TIMEOUT_MS);
  expect(phone.log()).toContainEqual(expect.objectContaining({ kind: 'call', to: ANNA.phone }));
});
