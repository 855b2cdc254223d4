import type { Locator, Page } from '@playwright/test';
import { expect, type BrowserPhone } from './browserTest';

/** "SOS" is the same in every language. */
export function getSosButton(page: Page): Locator {
  return page.getByRole('button', { name: /^SOS,/ });
}

export async function pressSosButton(page: Page): Promise<void> {
  await getSosButton(page).hover();
  await page.mouse.down();
}

export async function getNewestEventState(phone: BrowserPhone): Promise<string> {
  return (await phone.getStoredData()).sosEvents[0]?.state ?? 'none';
}

/** Holds the button in real time until the hold completes. `skippedMs` shortens the wait. */
export async function holdSosButton(page: Page, phone: BrowserPhone, skippedMs = 0): Promise<void> {
  await pressSosButton(page);
  await phone.advanceTime(skippedMs);
  await expect.poll(() => getNewestEventState(phone)).not.toMatch(/none|armed/);
  await page.mouse.up();
}
