import { getCenter } from '../support/browserQueries';
import { expect, test } from '../support/browserTest';

test('a press survives a slide onto the next tile', async ({ page, phone }) => {
  await phone.start();
  const { x, y } = await getCenter(page.getByRole('button', { name: 'Anna' }));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 80, y + 20, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'Anna' })).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a tap fires once', async ({ page, phone }) => {
    await phone.start();
    await page.getByRole('button', { name: 'Settings' }).tap();
    await page.getByRole('button', { name: '1', exact: true }).tap();
    await expect(page.getByRole('img', { name: '1 digit entered' })).toBeVisible();
  });
});
