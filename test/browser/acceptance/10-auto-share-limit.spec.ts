import { ANNA, DAVID, PRIYA } from '../../../dev/presets/people';
import { NO_PIN_SETTINGS } from '../../../dev/presets/samplePin';
import { en } from '../../../src/i18n/en';
import { matchTitle } from '../../support/accessibleNames';
import { expect, test } from '../../support/browserTest';

const RECIPIENTS = [ANNA, DAVID, PRIYA];
const EXPECTED_TIMES = ['14:30', '14:45', '15:00', '15:15'];

test('Acceptance 10: Auto-share limit', async ({ page, phone }) => {
  const locationSettingsName = matchTitle(en.settings.location.title);
  await phone.start({
    time: '2027-01-07T14:20Z',
    state: { timeZone: 'UTC' },
    data: { settings: NO_PIN_SETTINGS },
  });

  await test.step('a fourth person is blocked', async () => {
    await phone.tapButtons('Settings', locationSettingsName, /^Schedules/, 'Add');
    for (const name of ['Anna', 'David', 'Priya', 'Tom']) {
      await phone.tap(page.getByRole('checkbox', { name }));
    }
    await expect(page.getByRole('alertdialog')).toContainText('Only 3 people');
    await phone.tapButtons('OK');
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  });

  await test.step('each person gets one text in 15 minutes, with the app closed', async () => {
    await phone.tap(page.getByRole('radio', { name: 'Every 15 minutes' }));
    await phone.tapButtons('Save');
    await expect(page.getByText('Next text today at 14:30')).toBeVisible();
    await phone.kill();
    await phone.advanceTime(Date.parse('2027-01-07T15:20Z') - (await phone.getTime()));

    const texts = await phone.getTexts();
    expect(texts.map(({ at, to }) => [new Date(at).toISOString().slice(11, 16), to])).toEqual(
      EXPECTED_TIMES.flatMap(time => RECIPIENTS.map(person => [time, person.phone])),
    );
  });

  await test.step('the log lists the sends', async () => {
    await phone.openApp();
    await phone.tapButtons('Settings', locationSettingsName, /^Location log/);
    await expect(page.getByText('Schedule, today at 15:15')).toHaveCount(RECIPIENTS.length);
    expect((await phone.getStoredData()).locationSends).toHaveLength(
      EXPECTED_TIMES.length * RECIPIENTS.length,
    );
  });
});
