import type { Scene } from './Scene';

export const crashScenes: Scene[] = [
  {
    name: 'crash',
    expectsPageErrors: true,
    async open({ page, phone, t }) {
      await phone.injectFault({
        method: 'feedback.setAccessibilityFocus',
        effect: 'throw',
        callCount: 1,
      });
      await phone.tapButtons(t('home.moreApps'));
      await page.getByRole('heading', { name: t('sos.crash.title') }).waitFor();
    },
  },
];
