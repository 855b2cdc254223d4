import type { Locator, Page } from '@playwright/test';
import type { AccessibleName } from './accessibleNames';

export function getButton(scope: Page | Locator, name: AccessibleName): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Excludes the buttons of the simulator and its system dialogs. */
export function getAppButton(page: Page, name: AccessibleName): Locator {
  return getButton(page.getByTestId('app-window'), name);
}

export async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  const box = await locator.boundingBox();
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}
