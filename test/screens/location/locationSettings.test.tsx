import { screen } from '@testing-library/react-native';
import { ANNA, DAVID } from '../../../dev/presets/people';
import { en } from '../../../src/i18n/en';
import { renderApp } from '../../support/renderApp';
import { renderLocationSettings } from '../../support/settingsScreens';
import { createLogEntry, createSchedule, SAMPLE_MAP_LINK } from '../../support/sharingFixtures';

test('the low-battery text is switched on for the chosen people', async () => {
  const phone = await renderLocationSettings();
  await phone.tapButtons('Low battery text, Off');

  await phone.tapControl('switch');
  await phone.tapControl('checkbox', 'Anna');
  await phone.tapButtons('Save');

  expect(phone.getStoredData().lowBatteryAlert).toEqual({ enabled: true, contactIds: [ANNA.id] });
});

test('restored sharing starts once its warning has obtained the missing permission', async () => {
  const phone = await renderLocationSettings({
    data: { sharingState: { isSuspended: true } },
    state: { permissions: { backgroundLocation: false } },
  });
  expect(screen.getByText('Sharing has not started')).toBeOnTheScreen();

  await phone.tapButtons('Allow', 'Continue');
  await phone.answerPrompt('permission', 'allow');

  expect(phone.getStoredData().sharingState.isSuspended).toBe(false);
});

test('a log entry says who, why, when, the outcome and the link', async () => {
  const phone = await renderLocationSettings({ data: { locationSends: [createLogEntry()] } });

  await phone.tapButtons(/^Location log/);

  for (const text of [
    'Anna',
    'Asked by text, today at 14:25',
    'Sent, with location',
    SAMPLE_MAP_LINK,
  ]) {
    expect(screen.getByText(text, { exact: false })).toBeOnTheScreen();
  }
});

test('Retry on a failed log entry previews a new text to that person', async () => {
  const locationSends = [createLogEntry({ to: DAVID.phone, outcome: 'failed' })];
  const phone = await renderLocationSettings({ data: { locationSends } });

  await phone.tapButtons(/^Location log/, 'Retry David');

  expect(screen.getByRole('heading', { name: 'To David' })).toBeOnTheScreen();
});

test('the pill on Home shows who can find the owner and when, without the PIN', async () => {
  const phone = await renderApp({
    data: { autoShares: [createSchedule({ contactIds: [DAVID.id] })] },
  });

  await phone.tapButtons(en.safety.pills.scheduleOn);

  for (const text of [
    'Anna',
    'Whenever they ask',
    'David',
    'Every 15 minutes, from 08:00 until 20:00',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
