import { expect, test } from '../../support/browserTest';
import { createTranslator } from '../scenes/Scene';
import { compareWithYoga } from './compareWithYoga';
import { listScenes } from './listScenes';
import { loadYoga } from './loadYoga';
import { measureScreen } from './measureScreen';

const CONFIGURATIONS = [
  { viewport: { width: 360, height: 640 }, textScale: 'large', fontScale: 1 },
  { viewport: { width: 800, height: 360 }, textScale: 'large', fontScale: 1 },
  { viewport: { width: 320, height: 568 }, textScale: 'extraLarge', fontScale: 2 },
] as const;

for (const scene of listScenes()) {
  test(`Yoga and CSS agree on ${scene.name}`, async ({ page, phone, pageErrors }) => {
    await phone.start(scene.setup);
    await scene.open({ page, phone, t: createTranslator('en') });
    const yoga = await loadYoga(page);
    const appWindow = page.getByTestId('app-window');

    async function listDifferences(): Promise<string[]> {
      // Resolves once the layout is stable.
      await appWindow.evaluate(measureScreen);
      return appWindow.evaluate(compareWithYoga, yoga);
    }

    for (const { viewport, textScale, fontScale } of CONFIGURATIONS) {
      await Promise.all([
        page.setViewportSize(viewport),
        phone.set({ fontScale }),
        phone.setAppSettings({ textScale }),
      ]);
      await expect.poll(listDifferences, `${viewport.width}x${viewport.height}`).toEqual([]);
    }
    if (scene.expectsPageErrors) {
      expect(pageErrors.splice(0)).not.toEqual([]);
    }
  });
}
