import { listScenes } from '../../test/browser/layout/listScenes';
import { measureScreen } from '../../test/browser/layout/measureScreen';
import { createTranslator } from '../../test/browser/scenes/Scene';
import { test } from '../../test/support/browserTest';

const README_SCENE_NAMES = [
  'home',
  'contact-action',
  'sos-status-countdown',
  'medical-id',
  'location-send-preview',
];

for (const scene of listScenes().filter(({ name }) => README_SCENE_NAMES.includes(name))) {
  test(`capture ${scene.name}`, async ({ page, phone }) => {
    await phone.start(scene.setup);
    await scene.open({ page, phone, t: createTranslator('en') });
    // Resolves once the layout is stable.
    await page.getByTestId('app-window').evaluate(measureScreen);
    await page.screenshot({ path: `docs/screenshots/${scene.name}.png` });
  });
}
