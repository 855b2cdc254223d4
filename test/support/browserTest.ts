import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';
import { createSetupHash } from '../../dev/browser/setupHash';
import type { WindowPhone } from '../../dev/browser/windowPhone';
import type { PhoneSetup } from '../../dev/presets/createInitialState';
import { PRESS_DEBOUNCE_MS } from '../../src/constants/touch';
import type { AccessibleName } from './accessibleNames';
import type { AsyncMethods } from './AsyncMethods';
import { getAppButton } from './browserQueries';
import { START_TIME } from './startTime';

interface PageControls {
  /** Opens a new phone at `path`, and resolves once the app has rendered. */
  start(setup?: PhoneSetup, path?: string): Promise<void>;
  /** Kills the process by reloading the page, and resolves once the app has rendered again. */
  reload(): Promise<void>;
  /** Clicks `target` after skipping the press debounce interval on the phone's clock. */
  tap(target: Locator): Promise<void>;
  /** Taps the app's buttons in order. A string must be the whole name. */
  tapButtons(...names: AccessibleName[]): Promise<void>;
  enterPin(pin: string): Promise<void>;
}

export type BrowserPhone = AsyncMethods<WindowPhone> & PageControls;

/** Forwards each method that is not a page control to `window.phone`. */
function createBrowserPhone(page: Page): BrowserPhone {
  function callWindowPhone(methodName: string, ...args: unknown[]): Promise<unknown> {
    return page.evaluate(call => Reflect.get(window.phone, call.methodName)(...call.args), {
      methodName,
      args,
    });
  }

  async function waitForApp(): Promise<void> {
    await page.getByTestId('app-window').getByRole('button').first().waitFor();
    await page.evaluate(() => document.fonts.ready.then(() => undefined));
  }

  const controls: PageControls = {
    async start(setup, path = '/?bare') {
      // A URL that differs only in its hash would not load the page again.
      await page.goto('about:blank');
      await page.goto(path + createSetupHash({ time: START_TIME, ...setup }));
      await waitForApp();
    },
    async reload() {
      await page.reload();
      await waitForApp();
    },
    async tap(target) {
      await callWindowPhone('advanceTime', PRESS_DEBOUNCE_MS);
      await target.hover();
      // Scrolling to `target` fires its event in the next frame, which would cancel a press.
      await page.evaluate(() => new Promise(resolve => requestAnimationFrame(resolve)));
      await target.click();
    },
    async tapButtons(...names) {
      for (const name of names) {
        await controls.tap(getAppButton(page, name));
      }
    },
    enterPin: pin => controls.tapButtons(...pin, 'OK'),
  };

  return new Proxy(controls as BrowserPhone, {
    get(target, name) {
      // A forwarded `then` would make `await` treat the proxy as a promise.
      const isForwarded = typeof name === 'string' && name !== 'then' && !(name in target);
      return isForwarded
        ? (...args: unknown[]) => callWindowPhone(name, ...args)
        : Reflect.get(target, name);
    },
  });
}

interface Fixtures {
  phone: BrowserPhone;
  /** Console errors and uncaught exceptions. Any that a test leaves in the list fail it. */
  pageErrors: string[];
}

export const test = baseTest.extend<Fixtures>({
  phone: ({ page }, provide) => provide(createBrowserPhone(page)),
  pageErrors: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      page.on('pageerror', error => errors.push(error.stack ?? error.message));
      page.on('console', message => {
        if (message.type() === 'error') {
          errors.push(message.text());
        }
      });
      await provide(errors);
      expect(errors, 'console errors and uncaught exceptions').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
