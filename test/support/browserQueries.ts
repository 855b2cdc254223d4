import type { Locator, Page } from '@playwright/test';
import type { AccessibleName } from './screenQueries';

export function getButton(scope: Page | Locator, name: AccessibleName): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Excludes the buttons of the simulator and its system dialogs. */
export function getAppButton(page: Page, name: AccessibleName): Locator {
  return getButton(page.getByTestId('app-window'), name);
}

/** Playwright normalises the white space of an accessible name before it applies a pattern. */
function toPatternSource(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s+/g, ' ');
}

/** Matches the name of a row, which is its `title` and then any detail after a comma. */
export function matchTitle(title: string): RegExp {
  return new RegExp(`^${toPatternSource(title)}(,|$)`);
}

export function matchSubstring(text: string): RegExp {
  return new RegExp(toPatternSource(text));
}

export async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  const box = await locator.boundingBox();
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}
