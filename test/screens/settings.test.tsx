import { screen } from '@testing-library/react-native';
import { EMPTY_MEDICAL_RECORD } from '../../src/storage/records/medical';
import { renderSettings } from '../support/renderApp';
import { fillFields } from '../support/screenQueries';

test.each([
  ['Hide empty tiles', 'hidesEmptyTiles'],
  ['Ask for the PIN before Switch Home', 'requiresPinToSwitchHome'],
])('the switch "%s" sets %s', async (title, settingName) => {
  const phone = await renderSettings();
  await phone.tapControl('switch', title);
  expect(phone.getStoredData().settings[settingName]).toBe(true);
});

test.each([
  ['Display and speech', 'radio', 'Extra large', { textScale: 'extraLarge' }],
  ['Display and speech', 'radio', 'Light', { palette: 'light' }],
  ['Display and speech', 'switch', 'Speak button names', { speaksButtonNames: true }],
  ['Language', 'radio', 'Deutsch', { language: 'de' }],
])('in "%s", the %s "%s" stores %j', async (screenTitle, role, name, expectedSettings) => {
  const phone = await renderSettings();
  await phone.tapButtons(screenTitle);
  await phone.tapControl(role, name);
  expect(phone.getStoredData().settings).toMatchObject(expectedSettings);
});

describe('phone region', () => {
  test.each(['kingdom', 'UK', '+44'])('a search for %j finds the United Kingdom', async query => {
    const phone = await renderSettings();
    await phone.tapButtons('Phone region');
    fillFields({ Search: query });
    await phone.tapControl('radio', 'United Kingdom, +44');
    expect(phone.getStoredData().settings.regionOverride).toBe('GB');
  });

  test('codes replace the names if the phone cannot supply them', async () => {
    const phone = await renderSettings();
    await phone.injectFault({ method: 'system.getRegionNames', effect: 'reject' });
    await phone.tapButtons('Phone region');
    expect(screen.getByRole('radio', { name: 'AD, +376' })).toBeVisible();
  });
});

describe('Medical ID export', () => {
  test('opens the share sheet with the record', async () => {
    const phone = await renderSettings();
    await phone.tapButtons('Export Medical ID');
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
    const phone = await renderSettings(setup);
    await phone.tapButtons('Export Medical ID');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('the lock-screen switch', () => {
  test.each([
    ['allow', true],
    ['deny', false],
  ])('after the notification answer "%s" is stored as %s', async (answer, isOn) => {
    const phone = await renderSettings({ state: { permissions: { notifications: false } } });
    await phone.tapControl('switch', 'Medical ID on the lock screen');
    await phone.tapButtons('Show it');
    await phone.answerPrompt('permission', answer);
    expect(phone.getStoredData().settings.showsMedicalIdOnLockScreen).toBe(isOn);
  });

  test('turns off with one tap', async () => {
    const phone = await renderSettings({
      data: { settings: { showsMedicalIdOnLockScreen: true } },
    });
    await phone.tapControl('switch', 'Medical ID on the lock screen');
    expect(phone.getState().lockScreenMedicalId).toBeNull();
  });
});
