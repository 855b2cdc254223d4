import type { Page } from '@playwright/test';
import { createApp, createAppSlots } from '../../dev/presets/apps';
import { NO_PIN_SETTINGS, SAMPLE_PIN } from '../../dev/presets/samplePin';
import { getButton } from '../support/browserQueries';
import { expect, test } from '../support/browserTest';

const PLACED_APPS = ['Radio', 'Books', 'Bus'].map(createApp);

/** About 11 rows fill the 800 dp viewport, and half a viewport is mounted on each side. */
const MAX_MOUNTED_ROW_COUNT = 30;

async function pageDownToButton(page: Page, name: string): Promise<void> {
  await expect(async () => {
    // Unlike a tap, this does not wait while Down is disabled at the end of the mounted rows.
    await getButton(page, 'Down').dispatchEvent('click');
    await expect(getButton(page, name)).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });
}

for (const [area, positionName] of [
  ['home', 'Home slot'],
  ['page', 'More Apps tile'],
] as const) {
  test.describe(`edit mode in the area "${area}"`, () => {
    test.beforeEach(async ({ phone }) => {
      const appSlots = createAppSlots(area, PLACED_APPS);
      await phone.start({ data: { appSlots, settings: NO_PIN_SETTINGS } });
      await phone.tapButtons('More Apps', 'Edit', `Books, ${positionName} 2`);
    });

    test('Replace puts the picked app in the slot', async ({ page, phone }) => {
      await phone.tapButtons('Replace', 'Bank');
      await expect(getButton(page, `Bank, ${positionName} 2`)).toBeVisible();
    });

    test('Move right swaps two apps', async ({ page, phone }) => {
      await phone.tapButtons('Move right');
      await expect(getButton(page, `Bus, ${positionName} 2`)).toBeVisible();
      await expect(getButton(page, `Books, ${positionName} 3`)).toBeVisible();
    });

    test('Move left stops at the first slot', async ({ page, phone }) => {
      await phone.tapButtons('Move left', `Books, ${positionName} 1`);
      await expect(getButton(page, 'Move left')).toBeDisabled();
    });

    test('Remove empties the slot after a confirmation', async ({ page, phone }) => {
      await phone.tapButtons('Remove');
      await phone.tap(page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }));
      await expect(getButton(page, `Tap to add an app, ${positionName} 2`)).toBeVisible();
    });
  });
}

test.describe('with the edit sheet open', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.start();
    await phone.tapButtons('More Apps', 'Edit');
    await phone.enterPin(SAMPLE_PIN);
    await phone.tapButtons('Radio, Home slot 4');
    await expect(getButton(page, 'Replace')).toBeVisible();
  });

  test('the Back key closes only the sheet', async ({ page, phone }) => {
    await phone.pressBack();
    await expect(getButton(page, 'Replace')).toBeHidden();
    await expect(page.getByRole('heading', { name: 'Edit apps' })).toBeVisible();
  });

  test('the Home key leaves edit mode, which then needs the PIN again', async ({ page, phone }) => {
    await phone.pressHome();
    await phone.tapButtons('More Apps', 'Edit');
    await expect(page.getByRole('heading', { name: 'PIN' })).toBeVisible();
  });
});

test('long dock labels are whole at 360 dp beside short ones', async ({ page, phone }) => {
  const apps = ['Phone', 'Messages', 'Magnifier', 'Camera', 'Photos'].map(createApp);
  await phone.start({ data: { appSlots: createAppSlots('home', apps) } });
  for (const { label } of apps) {
    const text = getButton(page, label).getByText(label);
    expect(await text.evaluate(element => element.scrollWidth - element.clientWidth), label).toBe(
      0,
    );
  }
});

test('with 2,000 apps, the picker mounts about a screenful of rows', async ({ page, phone }) => {
  await phone.start({ preset: 'large', data: { appSlots: [], settings: NO_PIN_SETTINGS } });
  const rows = page.getByRole('button').filter({ has: page.locator('img') });
  await phone.tapButtons('Tap to add an app, Home slot 1');
  await expect(getButton(page, 'Bank')).toBeVisible();
  expect(await rows.count()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT / 2);

  await pageDownToButton(page, 'Bank 50');
  await expect.poll(() => rows.count()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test('the Down button alone reaches the last of 60 apps', async ({ page, phone }) => {
  await phone.start({ preset: 'large', state: { isReduceMotionEnabled: true } });
  const { label } = (await phone.getStoredData()).appSlots.find(slot => slot.index === 59)!;
  await phone.tapButtons('More Apps');

  await pageDownToButton(page, label);
  await phone.tapButtons(label);
  await expect.poll(() => phone.getSurface()).toMatchObject({ kind: 'app', label });
});
