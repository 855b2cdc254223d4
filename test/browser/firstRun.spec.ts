import type { Page } from '@playwright/test';
import { expect, test, type BrowserPhone } from '../support/browserTest';

const PERMISSION_TITLES = [
  'May Porchlight see your contacts?',
  'May Porchlight make phone calls?',
  'May Porchlight send text messages?',
  'May Porchlight use your location?',
];

/** The step's title, the button to tap on it, and the button to tap in Android's dialog. */
type StepAnswer = [title: string, buttonName: string, systemButtonName?: string];

async function answerSteps(page: Page, phone: BrowserPhone, answers: StepAnswer[]): Promise<void> {
  for (const [title, buttonName, systemButtonName] of answers) {
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await phone.tapButtons(buttonName);
    if (systemButtonName !== undefined) {
      const dialog = page.getByRole('dialog');
      await phone.tap(dialog.getByRole('button', { name: systemButtonName, exact: true }));
    }
  }
}

async function expectEmptyHome(page: Page): Promise<void> {
  await expect(page.getByRole('button', { name: 'Tap to add a person' })).toHaveCount(9);
  await expect(page.getByRole('button', { name: 'Tap to add an app' })).toHaveCount(5);
}

test.beforeEach(({ phone }) => phone.start({ preset: 'fresh' }));

test('first run with everything allowed', async ({ page, phone }) => {
  await answerSteps(page, phone, [
    ['Use Porchlight as your home screen?', 'Yes'],
    ...PERMISSION_TITLES.map((title): StepAnswer => [title, 'Allow', 'Allow']),
    ['Who should SOS alert first?', 'Add a person'],
  ]);
  await page.getByRole('textbox', { name: 'Name' }).fill('Anna');
  await page.getByRole('textbox', { name: 'Phone number' }).fill('(202) 555-0101');
  await phone.tapButtons('Save');
  await answerSteps(page, phone, [
    ['Add a shortcut to Porchlight?', 'Add the shortcut', 'Add'],
    ['Set the home screen now?', 'Set as home screen', 'Set as default'],
  ]);

  await expect(page.getByRole('button', { name: 'Anna', exact: true })).toBeVisible();
  expect(await phone.getState()).toMatchObject({
    permissions: { contacts: true, phone: true, sendSms: true, location: true },
    pinnedShortcutLabel: 'Back to Porchlight',
    isDefaultHome: true,
  });
  expect((await phone.getStoredData()).sosRecipients).toMatchObject([{ phone: '+12025550101' }]);
});

test("first run with everything refused in Android's dialogs", async ({ page, phone }) => {
  await answerSteps(page, phone, [
    ['Use Porchlight as your home screen?', 'Yes'],
    ...PERMISSION_TITLES.map((title): StepAnswer => [title, 'Allow', "Don't allow"]),
    ['Who should SOS alert first?', 'Not now'],
    ['Add a shortcut to Porchlight?', 'Add the shortcut', 'Cancel'],
    ['Set the home screen now?', 'Set as home screen', 'Cancel'],
  ]);
  await expectEmptyHome(page);
});

test('first run with "Not now" throughout is not shown again', async ({ page, phone }) => {
  const titles = [
    'Use Porchlight as your home screen?',
    ...PERMISSION_TITLES,
    'Who should SOS alert first?',
    'Add a shortcut to Porchlight?',
  ];
  await answerSteps(
    page,
    phone,
    titles.map(title => [title, 'Not now']),
  );
  await expectEmptyHome(page);

  await phone.reload();
  await expectEmptyHome(page);
});
