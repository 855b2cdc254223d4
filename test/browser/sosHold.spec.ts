import type { Page } from '@playwright/test';
import { PRESS_DEBOUNCE_MS } from '../../src/constants/touch';
import { getCenter } from '../support/browserQueries';
import { expect, test, type BrowserPhone } from '../support/browserTest';
import { getNewestEventState, getSosButton } from '../support/sosButton';

test.use({ hasTouch: true });

/** Sends real multi-touch input. Each finger has an `id`. */
async function createTouchScreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  const fingers = new Map();

  async function updateFinger(type, id, point) {
    fingers.set(id, { id, ...point });
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [...fingers.values()] });
  }

  return {
    pressFinger: (point, id = 0) => updateFinger('touchStart', id, point),
    moveFinger: (point, id = 0) => updateFinger('touchMove', id, point),
    async liftFinger(id = 0) {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [fingers.get(id)],
      });
      fingers.delete(id);
    },
  };
}

let touchScreen: Awaited<ReturnType<typeof createTouchScreen>>;
let buttonCenter: { x: number; y: number };

async function tapBack(page: Page, phone: BrowserPhone): Promise<void> {
  await phone.advanceTime(PRESS_DEBOUNCE_MS);
  await touchScreen.pressFinger(await getCenter(page.getByRole('button', { name: 'Back' })));
  await touchScreen.liftFinger();
}

// The page's clock is paused, so that a slow machine cannot lengthen a lift.
test.beforeEach(async ({ page, phone }) => {
  await page.clock.setFixedTime(Date.now());
  await phone.start({ data: { sosSettings: { mode: 'sms' } } });
  touchScreen = await createTouchScreen(page);
  buttonCenter = await getCenter(getSosButton(page));
  await touchScreen.pressFinger(buttonCenter);
  await expect(page.getByRole('heading', { name: 'Keep holding' })).toBeVisible();
});

test('a hold that drifts 80 dp off the button and lifts for 200 ms sends', async ({ phone }) => {
  const driftedPoint = { x: buttonCenter.x, y: buttonCenter.y - 80 };
  await phone.advanceTime(1000);
  await touchScreen.moveFinger(driftedPoint);
  await touchScreen.liftFinger();
  await phone.advanceTime(200);
  await touchScreen.pressFinger(driftedPoint);
  await phone.advanceTime(1800);

  expect(await phone.getTexts()).toHaveLength(3);
});

for (const [location, offsetY] of [
  ['on the button', 20],
  ['elsewhere', -300],
] as const) {
  test(`a hold survives a second finger ${location}`, async ({ phone }) => {
    await touchScreen.pressFinger({ x: buttonCenter.x + 30, y: buttonCenter.y + offsetY }, 1);
    await phone.advanceTime(500);
    await touchScreen.liftFinger(1);
    await phone.advanceTime(2500);

    expect(await phone.getTexts()).toHaveLength(3);
  });

  test(`lifting the first finger and a second one ${location} cancels`, async ({ phone }) => {
    await touchScreen.pressFinger({ x: buttonCenter.x + 30, y: buttonCenter.y + offsetY }, 1);
    await touchScreen.liftFinger(0);
    await touchScreen.liftFinger(1);
    await phone.advanceTime(5000);

    expect(await getNewestEventState(phone)).toBe('cancelled');
  });
}

test('a hold survives a bounce off the button before its first frame', async ({ page, phone }) => {
  await touchScreen.liftFinger();
  await phone.advanceTime(1000);
  await expect(page.getByRole('button', { name: 'Medical ID' })).toBeVisible();

  const session = await page.context().newCDPSession(page);
  const events = [
    { type: 'touchStart', touchPoints: [buttonCenter] },
    { type: 'touchEnd', touchPoints: [] },
    { type: 'touchStart', touchPoints: [{ x: buttonCenter.x, y: buttonCenter.y - 80 }] },
  ];
  await Promise.all(events.map(event => session.send('Input.dispatchTouchEvent', event)));
  await phone.advanceTime(3000);

  expect(await phone.getTexts()).toHaveLength(3);
});

test('a palm that was down before the hold does not continue it', async ({ phone }) => {
  await touchScreen.liftFinger();
  await phone.advanceTime(1000);

  await touchScreen.pressFinger({ x: 100, y: 30 }, 1);
  await touchScreen.pressFinger(buttonCenter);
  await phone.advanceTime(500);
  await touchScreen.liftFinger();
  await phone.advanceTime(5000);

  expect(await phone.log()).toEqual([]);
});

test('a second finger can tap Cancel', async ({ page, phone }) => {
  await touchScreen.pressFinger(await getCenter(page.getByRole('button', { name: 'Cancel' })), 1);
  await touchScreen.liftFinger(1);
  await expect.poll(() => getNewestEventState(phone)).toBe('cancelled');
  await phone.advanceTime(5000);

  expect(await phone.log()).toEqual([]);
});

test('quick repeated taps never send', async ({ phone }) => {
  for (let tapCount = 0; tapCount < 25; tapCount += 1) {
    await phone.advanceTime(100);
    await touchScreen.liftFinger();
    await phone.advanceTime(100);
    await touchScreen.pressFinger(buttonCenter);
  }
  await touchScreen.liftFinger();
  await phone.advanceTime(10_000);

  expect(await phone.log()).toEqual([]);
});

test('the finger that completes the hold presses nothing when it bounces', async ({
  page,
  phone,
}) => {
  const headline = page.getByRole('heading', { name: 'SOS sent' });
  await phone.advanceTime(3000);
  await expect(headline).toBeVisible();
  await phone.advanceTime(2000);
  await touchScreen.liftFinger();
  await phone.advanceTime(200);
  await touchScreen.pressFinger(buttonCenter);
  await touchScreen.liftFinger();
  await phone.advanceTime(PRESS_DEBOUNCE_MS);
  await expect(headline).toBeVisible();

  await touchScreen.pressFinger(buttonCenter);
  await touchScreen.liftFinger();
  await expect(getSosButton(page)).toBeVisible();
});

test('a hold after the SOS has ended sends again', async ({ page, phone }) => {
  await phone.advanceTime(3000);
  await touchScreen.liftFinger();
  await tapBack(page, phone);
  await touchScreen.pressFinger(await getCenter(getSosButton(page)));
  await phone.advanceTime(3000);

  expect(await phone.getTexts()).toHaveLength(6);
});

test('a hold that ended under a drifted finger leaves no touch behind', async ({ page, phone }) => {
  const driftedPoint = { x: buttonCenter.x, y: buttonCenter.y - 80 };
  await touchScreen.liftFinger();
  await touchScreen.pressFinger(driftedPoint);
  await phone.advanceTime(3000);
  await touchScreen.liftFinger();
  await tapBack(page, phone);

  await touchScreen.pressFinger(await getCenter(getSosButton(page)));
  await touchScreen.liftFinger();
  await touchScreen.pressFinger(driftedPoint);
  await touchScreen.liftFinger();
  await phone.advanceTime(5000);

  expect(await getNewestEventState(phone)).toBe('cancelled');
});
