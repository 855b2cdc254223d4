import { FIRST_RUN_STEPS } from '../../../src/services/firstRun';
import type { Scene } from './Scene';

const stepScenes = FIRST_RUN_STEPS.map((step): Scene => ({
  name: `first-run-${step.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`)}`,
  setup: {
    preset: 'fresh',
    data: { settings: { firstRunStep: step, expectsDefaultHome: true } },
  },
  open: ({ page, t }) => page.getByRole('heading', { name: t(`firstRun.${step}.title`) }).waitFor(),
}));

export const firstRunScenes: Scene[] = [
  ...stepScenes,
  {
    name: 'first-run-already-default',
    setup: { preset: 'fresh', state: { isDefaultHome: true } },
    open: ({ page, t }) =>
      page.getByRole('heading', { name: t('firstRun.welcome.title') }).waitFor(),
  },
  {
    name: 'first-run-shortcut-failed',
    setup: {
      preset: 'fresh',
      data: { settings: { firstRunStep: 'returnShortcut' } },
      state: { canPinShortcuts: false },
    },
    async open({ page, phone, t }) {
      await phone.tapButtons(t('firstRun.returnShortcut.accept'));
      await page.getByRole('heading', { name: t('apps.shortcut.failedTitle') }).waitFor();
    },
  },
];
