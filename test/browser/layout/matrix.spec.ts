import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { LANGUAGES } from '../../../src/constants/languages';
import { expect, test, type BrowserPhone } from '../../support/browserTest';
import { createTranslator } from '../scenes/Scene';
import { CONFIGURATIONS, formatConfiguration, type Configuration } from './configurations';
import { findLayoutDefects } from './findLayoutDefects';
import { listScenes } from './listScenes';
import { measureScreen } from './measureScreen';

/** If set, receives a screenshot of every scene in every configuration. */
const { SCREENSHOT_DIRECTORY } = process.env;

const APP_WINDOW_SELECTOR = '[data-testid=app-window]';

async function applyConfiguration(page: Page, phone: BrowserPhone, configuration: Configuration) {
  const { viewport, fontScale, textScale, palette } = configuration;
  await Promise.all([
    page.setViewportSize(viewport),
    phone.set({ fontScale }),
    phone.setAppSettings({ textScale, palette }),
  ]);
}

async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .include(APP_WINDOW_SELECTOR)
    // Landmarks structure web pages, and have no equivalent on Android.
    .disableRules('region')
    // The page has no frames, and the default mode opens a second page for each analysis.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

for (const scene of listScenes()) {
  for (const language of LANGUAGES) {
    test(`layout of ${scene.name} [${language}]`, async ({ page, phone }) => {
      await phone.start({ ...scene.setup, state: { ...scene.setup?.state, locale: language } });
      await scene.open({ page, phone, t: createTranslator(language) });
      const { contacts, appSlots } = await phone.getStoredData();
      const tileNames = [
        ...contacts.map(({ name }) => name),
        ...appSlots.map(({ label }) => label),
      ];

      async function findDefects(): Promise<string[]> {
        return findLayoutDefects(
          await page.locator(APP_WINDOW_SELECTOR).evaluate(measureScreen),
          tileNames,
        );
      }

      for (const configuration of CONFIGURATIONS.filter(entry => entry.language === language)) {
        const description = formatConfiguration(configuration);
        await applyConfiguration(page, phone, configuration);
        await expect
          .configure({ soft: true })
          .poll(findDefects, { message: description, timeout: 5000 })
          .toEqual([]);
        if (SCREENSHOT_DIRECTORY) {
          await page.screenshot({
            path: `${SCREENSHOT_DIRECTORY}/${description}/${scene.name}.png`,
          });
        }
      }
      expect(await findAxeViolations(page)).toEqual([]);
    });
  }
}
