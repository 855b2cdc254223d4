import { ANNA, DAVID, PRIYA } from '../../dev/presets/people';
import { expect, test } from '../support/browserTest';
import { getNewestEventState, getSosButton, holdSosButton } from '../support/sosButton';

test('after a reload without signal, everyone gets the link when it returns', async ({
  page,
  phone,
}) => {
  await phone.start({ state: { signal: false } });
  await holdSosButton(page, phone);
  await expect(page.getByText('0 of 3 messages sent')).toBeVisible();

  await phone.reload();
  await phone.set({ signal: true });

  await expect(page.getByText('3 of 3 messages sent')).toBeVisible();
  const sentTexts = (await phone.getTexts()).filter(({ outcome }) => outcome === 'sent');
  expect(sentTexts).toMatchObject(
    [ANNA, DAVID, PRIYA].map(person => ({
      to: person.phone,
      body: expect.stringContaining('query=38.88947,-77.03524'),
    })),
  );
});

test('the Home key during the call shows the status, with a way back to the call', async ({
  page,
  phone,
}) => {
  await phone.start();
  await holdSosButton(page, phone, 3000);

  await phone.pressHome();

  await expect(page.getByRole('heading', { name: 'Calling Anna' })).toBeVisible();
  await phone.tapButtons('Back to the call');
  expect(await phone.getSurface()).toEqual({ kind: 'call' });
});

test('the button works again after its release was hidden by the call screen', async ({
  page,
  phone,
}) => {
  await phone.start();
  await holdSosButton(page, phone, 3000);
  await phone.endCall();
  await phone.tapButtons('Back');

  await holdSosButton(page, phone, 3000);

  expect(await phone.getTexts()).toHaveLength(6);
});

test('the keyboard alone starts an SOS', async ({ page, phone }) => {
  await phone.start();

  await getSosButton(page).press('Enter');

  await expect.poll(() => phone.getTexts()).toHaveLength(3);
});

test('the keyboard lands on Cancel during the countdown', async ({ page, phone }) => {
  await phone.start();
  await getSosButton(page).press('Enter');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeFocused();

  await page.keyboard.press('Enter');

  await expect.poll(() => getNewestEventState(phone)).toBe('cancelled');
});
