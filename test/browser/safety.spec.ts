import { ANNA } from '../../dev/presets/people';
import { createSamplePreset } from '../../dev/presets/sample';
import { getAppButton } from '../support/browserQueries';
import { expect, test } from '../support/browserTest';
import { FINDING_SETUPS } from '../support/findingSetups';
import { pressSosButton } from '../support/sosButton';

const [ANNA_CONTACT, DAVID_CONTACT] = createSamplePreset().data.contacts;

test.describe('with a damaged record, a missing photo and a lost Home role', () => {
  test.beforeEach(async ({ phone }) => {
    const contacts = [{ ...ANNA_CONTACT, photoUri: 'missing.jpg' }, { id: 7 }, DAVID_CONTACT];
    await phone.start({ storage: { contacts: JSON.stringify(contacts) } });
    await phone.set({ isDefaultHome: false });
    await phone.pressHome();
    await phone.openApp();
  });

  test('the pill restores the role, and the damaged record is still reported', async ({
    page,
    phone,
  }) => {
    await phone.tapButtons('Restore my home screen');
    await phone.answerPrompt('homeRole', true);

    await expect(getAppButton(page, 'Some details were damaged')).toBeVisible();
    await expect(getAppButton(page, 'Restore my home screen')).toBeHidden();
    expect((await phone.getState()).isDefaultHome).toBe(true);
  });

  test('Home shows the valid contacts, and SOS sends', async ({ page, phone }) => {
    await expect(getAppButton(page, 'Anna')).toBeVisible();
    await expect(getAppButton(page, 'David')).toBeVisible();

    await pressSosButton(page);

    await expect
      .poll(() => phone.log())
      .toContainEqual(expect.objectContaining({ kind: 'text', to: ANNA.phone, outcome: 'sent' }));
  });
});

test('on a Home with two faces, the pill restores a ringer that was turned to zero', async ({
  page,
  phone,
}) => {
  await phone.start({
    data: {
      contacts: [ANNA_CONTACT, DAVID_CONTACT],
      appSlots: [],
      settings: { hidesEmptyTiles: true },
    },
  });
  await expect(getAppButton(page, /Tap to add/)).toHaveCount(0);

  await phone.set({ isRingerOff: true });
  await phone.tapButtons(/^Sound is off/);

  await expect(getAppButton(page, /^Sound is off/)).toBeHidden();
  expect((await phone.getState()).isRingerOff).toBe(false);
});

test('the guide leads from the pill through restricted settings to a granted SMS permission', async ({
  page,
  phone,
}) => {
  await phone.start({ state: { ...FINDING_SETUPS.smsDenied.state, isSmsRestricted: true } });
  const appInfo = page.getByRole('dialog', { name: 'App info' });

  await phone.tapButtons('Texts are not allowed', 'Fix: Texts are not allowed', 'Open settings');
  await appInfo.getByRole('button', { name: 'Allow restricted settings' }).click();
  await appInfo.getByRole('switch', { name: 'Send SMS' }).click();
  await phone.pressBack();

  await expect(page.getByTestId('app-window').getByText('No problems found.')).toBeVisible();
});
