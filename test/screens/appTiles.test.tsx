import { screen } from '@testing-library/react-native';
import { createApp, createAppSlots, SAMPLE_APPS } from '../../dev/presets/apps';
import { SECOND_MS } from '../../src/constants/time';
import { renderApp, type RenderedPhone } from '../support/renderApp';
import { getButton } from '../support/screenQueries';

const RADIO = createApp('Radio');
const APPS_WITHOUT_RADIO = SAMPLE_APPS.filter(app => app.packageName !== RADIO.packageName);

function getStoredLabels(phone: RenderedPhone): string[] {
  return phone.getStoredData().appSlots.map(slot => slot.label);
}

test('a dock app opens while the scan is still running', async () => {
  const phone = await renderApp();
  await phone.kill();
  await phone.injectFault({ method: 'launcher.listApps', effect: 'hang' });
  await phone.openApp();
  await phone.tapButtons('Radio');
  expect(phone.getSurface()).toMatchObject({ kind: 'app', label: 'Radio' });
});

test('an app on More Apps opens without the PIN', async () => {
  const phone = await renderApp();
  await phone.tapButtons('More Apps', 'Books');
  expect(phone.getSurface()).toMatchObject({ kind: 'app', label: 'Books' });
});

test("a tile follows its app's new label", async () => {
  const phone = await renderApp();
  await phone.set({ apps: [...APPS_WITHOUT_RADIO, { ...RADIO, label: 'Sounds' }] });
  expect(getButton('Sounds')).toBeOnTheScreen();
});

describe('an uninstalled app', () => {
  test('shows "App removed" without a restart', async () => {
    const phone = await renderApp();
    await phone.set({ apps: APPS_WITHOUT_RADIO });
    expect(screen.getByText('App removed')).toBeOnTheScreen();
  });

  test('is cleared on a tap', async () => {
    const phone = await renderApp({ state: { apps: APPS_WITHOUT_RADIO } });
    await phone.tapButtons('App removed: Radio');
    expect(getStoredLabels(phone)).not.toContain('Radio');
    expect(getButton('Tap to add an app, Home slot 4')).toBeOnTheScreen();
  });

  test('opens instead if it came back with no change event', async () => {
    const phone = await renderApp({ state: { apps: APPS_WITHOUT_RADIO } });
    phone.system.state.setState({ apps: SAMPLE_APPS });
    await phone.tapButtons('App removed: Radio');
    expect(getStoredLabels(phone)).toContain('Radio');
    expect(phone.getSurface()).toMatchObject({ kind: 'app', label: 'Radio' });
  });
});

describe('an app that is unavailable after boot', () => {
  const setup = { state: { unavailablePackages: [RADIO.packageName] } };

  test('says why it did not open', async () => {
    const phone = await renderApp(setup);
    await phone.tapButtons('Radio');
    expect(screen.getByText('Radio did not open')).toBeOnTheScreen();
    expect(screen.getByText(/may be updating/)).toBeOnTheScreen();
  });

  test('keeps its slot through a tap, and opens 3 s later', async () => {
    const phone = await renderApp(setup);
    await phone.tapButtons('Radio', 'OK');
    await phone.advanceTime(3 * SECOND_MS);
    await phone.set({ unavailablePackages: [] });
    await phone.tapButtons('Radio');
    expect(phone.getSurface()).toMatchObject({ kind: 'app', label: 'Radio' });
  });
});

test('a slot still opens its app when the whole scan fails', async () => {
  const phone = await renderApp({ state: { isAppScanFailing: true } });
  await phone.tapButtons('Radio');
  expect(phone.getSurface()).toMatchObject({ kind: 'app', label: 'Radio' });
});

test('hidesEmptyTiles hides the empty dock slots', async () => {
  await renderApp({
    data: { appSlots: createAppSlots('home', [RADIO]), settings: { hidesEmptyTiles: true } },
  });
  expect(getButton('Radio')).toBeOnTheScreen();
  expect(screen.queryByText('Tap to add')).toBeNull();
});
