import type { Page } from '@playwright/test';
import type { BrowserPhone } from './browserTest';

export async function enterPin(
  page: Page,
  phone: BrowserPhone,
  pin: string,
  okLabel = 'OK',
): Promise<void> {
  for (const name of [...pin, okLabel]) {
    await phone.tap(page.getByRole('button', { name, exact: true }));
  }
}
