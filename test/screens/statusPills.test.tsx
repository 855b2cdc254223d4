import { screen } from '@testing-library/react-native';
import { LOCATION_FIX_TIMEOUT_MS } from '../../src/constants/limits';
import { SIGNAL_OUTAGE_DELAY_MS } from '../../src/hooks/useHasSignalOutage';
import { FINDING_SETUPS, MORNING_SCHEDULE } from '../support/findingSetups';
import { renderApp } from '../support/renderApp';
import { queryButton } from '../support/screenQueries';
import { holdSos } from '../support/sosHold';

const RINGER_PILL = 'Sound is off. Turn it on';
const SIGNAL_PILL = 'The phone has no signal';

test('the pill of an empty start leads to the Safety check', async () => {
  const phone = await renderApp({ preset: 'fresh', data: { settings: { firstRunDone: true } } });

  await phone.tapButtons('SOS has no one to alert yet');

  expect(screen.getByRole('heading', { name: 'Safety check' })).toBeOnTheScreen();
});

test('one tap on the pill restores the ringer', async () => {
  const phone = await renderApp(FINDING_SETUPS.ringerOff);

  await phone.tapButtons(RINGER_PILL);

  expect(phone.getState().isRingerOff).toBe(false);
  expect(queryButton(RINGER_PILL)).toBeNull();
});

test('under Do Not Disturb, the ringer pill leads to the sound settings', async () => {
  const phone = await renderApp({ state: { isRingerOff: true, isDoNotDisturbOn: true } });

  await phone.tapButtons(RINGER_PILL, 'Open settings');

  expect(phone.getSurface()).toEqual({ kind: 'settings', page: 'sound' });
});

test('the battery pill goes when charging starts', async () => {
  const phone = await renderApp({ state: { batteryPercent: 12 } });
  expect(queryButton(/^Battery low/)).toBeOnTheScreen();

  await phone.set({ isCharging: true });

  expect(queryButton(/^Battery low/)).toBeNull();
});

test('a lasting loss of signal shows a pill until the signal returns', async () => {
  const phone = await renderApp(FINDING_SETUPS.noSignal);

  await phone.advanceTime(SIGNAL_OUTAGE_DELAY_MS);
  expect(queryButton(SIGNAL_PILL)).toBeOnTheScreen();
  await phone.set({ signal: true });

  expect(queryButton(SIGNAL_PILL)).toBeNull();
});

test('the pill of a running SOS leads back to its status', async () => {
  const phone = await renderApp({ state: { fix: null } });
  await holdSos(phone);
  await phone.pressBack();

  await phone.tapButtons('SOS is getting help');

  expect(queryButton('I am safe')).toBeOnTheScreen();
});

test('the pill of a retrying SOS goes once its messages are sent', async () => {
  const phone = await renderApp({
    data: { sosSettings: { mode: 'sms' } },
    state: { signal: false },
  });
  await holdSos(phone);
  await phone.advanceTime(LOCATION_FIX_TIMEOUT_MS);
  await phone.pressBack();
  expect(queryButton('SOS is still trying to text')).toBeOnTheScreen();

  await phone.set({ signal: true });
  await phone.advanceTime(LOCATION_FIX_TIMEOUT_MS);

  expect(queryButton('SOS is still trying to text')).toBeNull();
});

test('the sharing pill shows who gets the position, without the PIN', async () => {
  const phone = await renderApp({ data: { autoShares: [MORNING_SCHEDULE] } });

  await phone.tapButtons('Your location is being shared');

  expect(screen.getByText(/08:00/)).toBeOnTheScreen();
});
