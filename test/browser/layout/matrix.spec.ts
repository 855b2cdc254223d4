import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { Language } from '../../../src/constants/languages';
import { expect, test, type BrowserPhone } from '../../support/browserTest';
import { createTranslator, type Scene } from '../scenes/Scene';
import {
  formatConfiguration,
  FULL_CONFIGURATIONS,
  listPairwiseConfigurations,
  type Configuration,
} from './configurations';
import { findLayoutDefects } from './findLayoutDefects';
import { listScenes } from './listScenes';
import { measureScreen } from './measureScreen';

/** If set, receives a screenshot of every scene in every configuration. */
const { SCREENSHOT_DIRECTORY } = process.env;

/** If set, every scene gets `FULL_CONFIGURATIONS`, which takes about three times as long. */
const { FULL_MATRIX } = process.env;

const MAX_MEASUREMENT_ATTEMPTS = 8;
const NAVIGATION_VIEWPORT = { width: 360, height: 800 };
const APP_WINDOW_SELECTOR = '[data-testid=app-window]';

async function applyConfiguration(page: Page, phone: BrowserPhone, configuration: Configuration) {
  const { viewport, fontScale, ...settings } = configuration;
  await Promise.all([
    page.setViewportSize(viewport),
    phone.set({ fontScale }),
    phone.setAppSettings(settings),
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

/** Measures again after a defect, because a slow machine can pause between two layout passes. */
async function findPersistentDefects(page: Page, tileNames: string[]): Promise<string[]> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    const screen = await page.locator(APP_WINDOW_SELECTOR).evaluate(measureScreen);
    const defects = findLayoutDefects(screen, tileNames);
    if (defects.length === 0 || attemptCount === MAX_MEASUREMENT_ATTEMPTS) {
      return defects;
    }
  }
}

async function openScene(page: Page, phone: BrowserPhone, scene: Scene, language: Language) {
  await page.setViewportSize(NAVIGATION_VIEWPORT);
  await phone.start({ ...scene.setup, state: { ...scene.setup?.state, locale: language } });
  await scene.open({ page, phone, t: createTranslator(language) });
}

listScenes().forEach((scene, sceneIndex) => {
  test(`layout of ${scene.name}`, async ({ page, phone, pageErrors }) => {
    test.slow();
    const configurations = FULL_MATRIX
      ? FULL_CONFIGURATIONS
      : listPairwiseConfigurations(sceneIndex);
    let openedLanguage = configurations[0].language;
    await openScene(page, phone, scene, openedLanguage);
    expect.soft(await findAxeViolations(page), 'axe violations').toEqual([]);

    const { contacts, appSlots } = await phone.getStoredData();
    const tileNames = [...contacts.map(({ name }) => name), ...appSlots.map(({ label }) => label)];
    // A dialog or an error keeps the language in which it appeared.
    const hasFixedText = (await page.locator('[role=alertdialog], [role=alert]').count()) > 0;

    for (const configuration of configurations) {
      if (hasFixedText && configuration.language !== openedLanguage) {
        openedLanguage = configuration.language;
        await openScene(page, phone, scene, openedLanguage);
      }
      await applyConfiguration(page, phone, configuration);
      const message = formatConfiguration(configuration);
      expect.soft(await findPersistentDefects(page, tileNames), message).toEqual([]);
      if (SCREENSHOT_DIRECTORY) {
        await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${message}/${scene.name}.png` });
      }
    }
    if (scene.expectsPageErrors) {
      expect(pageErrors.splice(0)).not.toEqual([]);
    }
  });
});
