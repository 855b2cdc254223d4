import AxeBuilder from '@axe-core/playwright';
import { readFile } from 'node:fs/promises';
import { ANNA } from '../../dev/presets/people';
import { SAMPLE_PIN } from '../../dev/presets/samplePin';
import { PHOTO_SIZE_PX } from '../../src/constants/limits';
import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { getButton } from '../support/browserQueries';
import { expect, test } from '../support/browserTest';
import { NO_PIN_SETUP } from '../support/phoneSetups';
import { START_TIME } from '../support/startTime';

test.describe('persistence', () => {
  test('with nothing stored, ?fresh opens a new install', async ({ page, phone }) => {
    await page.goto('/?bare&fresh');

    expect((await phone.getStoredData()).contacts).toEqual([]);
  });

  test('a change made in the same task as a reload survives it', async ({ page, phone }) => {
    await phone.start();
    const pageLoad = page.waitForEvent('load');

    await page.evaluate(() => {
      window.phone.setAppSettings({ keyword: 'FIND' });
      window.phone.set({ signal: false });
      window.location.reload();
    });
    await pageLoad;

    expect((await phone.getStoredData()).settings.keyword).toBe('FIND');
    expect((await phone.getState()).signal).toBe(false);
  });

  test('the log survives a reload', async ({ phone }) => {
    await phone.start();
    await phone.receiveText(ANNA.phone, 'where');
    await phone.advanceTime(MINUTE_MS);

    await phone.reload();

    expect(await phone.log()).toMatchObject([{ kind: 'text', to: ANNA.phone, outcome: 'sent' }]);
  });

  test('skipped time survives a reload', async ({ phone }) => {
    await phone.start();
    await phone.advanceTime(HOUR_MS);

    await phone.reload();

    expect(await phone.getTime()).toBeGreaterThan(START_TIME + HOUR_MS);
  });
});

test('the phone keeps time while the JS timers are frozen', async ({ page, phone }) => {
  await phone.start();
  await page.evaluate(() => {
    Reflect.set(window, 'setTimeout', () => 0);
  });

  await phone.receiveText(ANNA.phone, 'where');

  await expect.poll(() => phone.log()).toHaveLength(1);
});

test.describe('system surfaces', () => {
  test('an uploaded picture is cropped to its centre square as a JPEG', async ({ page, phone }) => {
    const blueSquareOnRed =
      '<svg xmlns="http://www.w3.org/2000/svg" width="900" height="300">' +
      '<path fill="red" d="M0 0h900v300H0z"/><path fill="blue" d="M300 0h300v300H300z"/></svg>';
    await phone.start(NO_PIN_SETUP);
    await phone.tapButtons('Medical ID', 'Edit', 'Gallery');

    await page.getByLabel('Upload a picture').setInputFiles({
      name: 'picture.svg',
      mimeType: 'image/svg+xml',
      buffer: Buffer.from(blueSquareOnRed),
    });
    await phone.tapButtons('Done');
    await expect.poll(async () => (await phone.getState()).savedPhotoCount).toBe(1);

    const photo = await page.evaluate(async () => {
      const blob = await (await fetch(window.phone.getState().photos['photo-1.jpg']!)).blob();
      const bitmap = await window.createImageBitmap(blob);
      const context = document.createElement('canvas').getContext('2d')!;
      context.drawImage(bitmap, 0, 0);
      const [red, , blue] = context.getImageData(8, 8, 1, 1).data;
      return { type: blob.type, size: [bitmap.width, bitmap.height], isCornerBlue: blue! > red! };
    });
    expect(photo).toEqual({
      type: 'image/jpeg',
      size: [PHOTO_SIZE_PX, PHOTO_SIZE_PX],
      isCornerBlue: true,
    });
  });

  test('a downloaded backup can be uploaded again', async ({ page, phone }) => {
    await phone.start(NO_PIN_SETUP);
    await phone.tapButtons('Settings', /^Save a backup/, 'Save the file');
    const pendingDownload = page.waitForEvent('download');
    await page.getByRole('link', { name: 'Download' }).click();
    const buffer = await readFile(await (await pendingDownload).path());

    await phone.start({ preset: 'fresh' });
    await phone.tapButtons('Restore a backup', 'Choose the file');
    await page
      .getByLabel('Upload a file')
      .setInputFiles({ name: 'backup.json', mimeType: 'application/json', buffer });

    await expect(page.getByText('9 photos')).toBeVisible();
  });

  test('the keyboard opens for a field and closes on the Back key', async ({ page, phone }) => {
    const keyboard = page.getByRole('img', { name: 'On-screen keyboard' });
    await phone.start({ ...NO_PIN_SETUP, state: { hasOnScreenKeyboard: true } });
    await phone.tapButtons('Medical ID', 'Edit');

    await page.getByRole('textbox').first().click();
    await expect(keyboard).toBeVisible();
    await phone.pressBack();

    await expect(keyboard).toBeHidden();
    await expect(page.getByRole('textbox').first()).not.toBeFocused();
  });

  test('the lock screen shows Medical ID while the process is dead', async ({ page, phone }) => {
    await phone.start({ data: { settings: { showsMedicalIdOnLockScreen: true } } });
    await phone.kill();

    await getButton(page, /^The screen is off/).click();
    await page
      .getByRole('dialog', { name: 'Lock screen' })
      .getByRole('button', { name: 'Medical ID' })
      .click();

    await expect(page.getByText('Penicillin')).toBeVisible();
    expect(await phone.isProcessRunning()).toBe(false);
  });

  test('a click whose touch began before the surface opened is ignored', async ({
    page,
    phone,
  }) => {
    await phone.start();
    await phone.receiveCall(ANNA.phone);

    await getButton(page, 'Decline').dispatchEvent('click', { detail: 1 });

    expect(await phone.getCallState()).toBe('ringing');
  });
});

test.describe('panel', () => {
  test.use({ viewport: { width: 1360, height: 860 } });
  test.beforeEach(({ page }) => page.goto('/'));

  test('shows the PIN of the sample household', async ({ page }) => {
    await expect(page.getByText(`Setup PIN ${SAMPLE_PIN}`)).toBeVisible();
  });

  test('shows the reply to a text that was sent to a killed app', async ({ page }) => {
    await getButton(page, 'Medical ID').waitFor();
    await getButton(page, 'Kill app').click();

    await getButton(page, 'Send SMS').click();

    await expect(page.getByRole('log').getByRole('link')).toContainText('query=38.88947,-77.03524');
  });

  test('an RCS chat never reaches the app', async ({ page, phone }) => {
    await getButton(page, 'Medical ID').waitFor();

    await getButton(page, 'Send as RCS chat').click();
    await phone.advanceTime(MINUTE_MS);

    expect(await phone.log()).toEqual([]);
  });

  test('hanging up closes the call screen', async ({ page }) => {
    await getButton(page, 'Ring').click();
    await getButton(page, 'Answer').click();

    await getButton(page, 'Hang up').click();

    await expect(page.getByRole('dialog', { name: 'Phone call' })).toBeHidden();
  });

  test('switches to a fresh install', async ({ page }) => {
    await getButton(page, 'Change phone').click();
    await getButton(page, 'Fresh install').click();

    await expect(getButton(page, 'Restore a backup')).toBeVisible();
  });

  test('every section fits a 320 px window without an axe violation', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });

    for (const name of ['Network', 'Position', 'Hardware', 'Permissions', 'Apps', 'Display']) {
      await getButton(page, name).click();
      const { violations } = await new AxeBuilder({ page }).include('.panel').analyze();

      expect(violations, name).toEqual([]);
      expect(await page.evaluate(() => document.documentElement.scrollWidth), name).toBe(320);
    }
  });
});
