import { expect, test } from '../support/browserTest';
import { listScenes } from './layout/listScenes';
import { createTranslator } from './scenes/Scene';

/** One scene for each screen that has a text field. */
const FORM_SCENE_NAMES = [
  'app-picker',
  'contact-editor-existing',
  'contact-import',
  'location-keyword',
  'location-new-recipient',
  'location-send-number-error',
  'medical-editor-medication',
  'settings-region',
  'sos-recipient-picker',
  'sos-template',
];

for (const sceneName of FORM_SCENE_NAMES) {
  test(`the keyboard covers no focused field or bottom bar of ${sceneName}`, async ({
    page,
    phone,
  }) => {
    const scene = listScenes().find(({ name }) => name === sceneName);
    await phone.start(scene.setup);
    await scene.open({ page, phone, t: createTranslator('en') });
    await page.setViewportSize({ width: 320, height: 568 });
    await phone.set({ hasOnScreenKeyboard: true });

    for (const fontScale of [1, 2]) {
      await phone.set({ fontScale });
      const fields = await page.getByRole('textbox').all();
      expect(fields).not.toEqual([]);
      for (const field of fields) {
        await field.evaluate(element => element.focus({ preventScroll: true }));
        const keyboardBox = await page
          .getByRole('img', { name: 'On-screen keyboard' })
          .boundingBox();
        const lastBarButton = page.getByTestId('app-window').getByRole('button').last();
        for (const element of [field, lastBarButton]) {
          await expect(element).toBeInViewport({ ratio: 0.99 });
          await expect
            .poll(() => element.evaluate(node => node.getBoundingClientRect().bottom))
            .toBeLessThanOrEqual(keyboardBox.y);
        }
      }
    }
  });
}
