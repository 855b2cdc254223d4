import { fireEvent, screen } from '@testing-library/react-native';
import { NO_PIN_SETTINGS } from '../../dev/presets/samplePin';
import { EMPTY_MEDICAL_RECORD } from '../../src/storage/records/medical';
import { renderApp, type RenderedPhone } from '../support/renderApp';

let phone: RenderedPhone;

function tapControl(role: string, name: string | RegExp): Promise<void> {
  return phone.tap(screen.getByRole(role, { name }));
}

async function openSettings({ data = {}, state = {} } = {}): Promise<void> {
  phone = await renderApp({ data: { settings: NO_PIN_SETTINGS, ...data }, state });
  await tapControl('button', 'Settings');
}

test.each([
  ['Hide empty tiles', 'hidesEmptyTiles'],
  ['Ask for the PIN before Switch Home', 'requiresPinToSwitchHome'],
])('the switch "%s" sets %s', async (title, settingName) => {
  await openSettings();
  await tapControl('switch', title);
  expect(phone.getStoredData().settings[settingName]).toBe(true);
});

test.each([
  ['Display and speech', 'radio', 'Extra large', { textScale: 'extraLarge' }],
  ['Display and speech', 'radio', 'Light', { palette: 'light' }],
  ['Display and speech', 'switch', 'Speak button names', { speaksButtonNames: true }],
  ['Language', 'radio', 'Deutsch', { language: 'de' }],
])('in "%s", the %s "%s" stores %j', async (screenTitle, role, name, expectedSettings) => {
  await openSettings();
  await tapControl('button', screenTitle);
  await tapControl(role, name);
  expect(phone.getStoredData().settings).toMatchObject(expectedSettings);
});

describe('phone region', () => {
  test.each(['kingdom', 'UK', '+44'])('a search for %j finds the United Kingdom', async query => {
    await openSettings();
    await tapControl('button', 'Phone region');
    fireEvent.changeText(screen.getByLabelText('Search'), query);
    await tapControl('radio', 'United Kingdom, +44');
    expect(phone.getStoredData().settings.regionOverride).toBe('GB');
  });

  test('codes replace the names if the phone cannot supply them', async () => {
    await openSettings();
    await phone.injectFault({ method: 'system.getRegionNames', effect: 'reject' });
    await tapControl('button', 'Phone region');
    expect(screen.getByRole('radio', { name: 'AD, +376' })).toBeVisible();
  });
});

describe('Medical ID export', () => {
  test('opens the share sheet with the record', async () => {
    await openSettings();
    await tapControl('button', 'Export Medical ID');
    expect(phone.getSurface()).toMatchObject({
      kind: 'share',
      text: expect.stringContaining('Warfarin 3 mg'),
    });
  });

  test.each([
    [
      'There is nothing to export',
      { data: { medicalRecord: EMPTY_MEDICAL_RECORD, medications: [] } },
    ],
    ['Medical ID was not shared', { state: { missingSystemApps: ['share'] } }],
  ])('can fail with "%s"', async (message, setup) => {
    await openSettings(setup);
    await tapControl('button', 'Export Medical ID');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('the lock-screen switch', () => {
  test.each([
    ['allow', true],
    ['deny', false],
  ])('after the notification answer "%s" is stored as %s', async (answer, isOn) => {
    await openSettings({ state: { permissions: { notifications: false } } });
    await tapControl('switch', 'Medical ID on the lock screen');
    await tapControl('button', 'Show it');
    await phone.answerPrompt('permission', answer);
    expect(phone.getStoredData().settings.showsMedicalIdOnLockScreen).toBe(isOn);
  });

  test('turns off with one tap', async () => {
    await openSettings({
      data: { settings: { ...NO_PIN_SETTINGS, showsMedicalIdOnLockScreen: true } },
    });
    await tapControl('switch', 'Medical ID on the lock screen');
    expect(phone.getState().lockScreenMedicalId).toBeNull();
  });
});
