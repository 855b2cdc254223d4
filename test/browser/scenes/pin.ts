import { SAMPLE_PIN } from '../../../dev/presets/samplePin';
import { expect } from '../../support/browserTest';
import { enterPin } from '../../support/pinKeypad';
import type { Scene, SceneContext } from './Scene';

async function tapButton({ page, phone }: SceneContext, name: string | RegExp): Promise<void> {
  await phone.tap(page.getByRole('button', { name, exact: true }));
}

async function submitPin(context: SceneContext, pin: string): Promise<void> {
  await tapButton(context, context.t('home.settings'));
  await enterPin(context.page, context.phone, pin, context.t('common.ok'));
}

async function openPinSettings(context: SceneContext): Promise<void> {
  await submitPin(context, SAMPLE_PIN);
  await tapButton(context, new RegExp(`^${context.t('pin.title')}`));
  await expect(context.page.getByText(context.t('pin.explanation'))).toBeVisible();
}

export const pinScenes: Scene[] = [
  {
    name: 'pin-wrong',
    async open(context) {
      await submitPin(context, '0000');
      await expect(context.page.getByText(context.t('pin.wrong', { count: 4 }))).toBeVisible();
    },
  },
  {
    name: 'pin-lockout',
    setup: { data: { pinLockout: { failedAttemptCount: 4 } } },
    async open(context) {
      await submitPin(context, '0000');
      await expect(context.page.getByText(context.t('pin.lockedTitle'))).toBeVisible();
    },
  },
  { name: 'pin-settings', open: openPinSettings },
  {
    name: 'pin-editor',
    async open(context) {
      await openPinSettings(context);
      await tapButton(context, context.t('pin.change'));
      await expect(context.page.getByText(context.t('pin.newHint'))).toBeVisible();
    },
  },
  {
    name: 'pin-remove-dialog',
    async open(context) {
      await openPinSettings(context);
      await tapButton(context, context.t('pin.remove'));
      await expect(context.page.getByRole('alertdialog')).toBeVisible();
    },
  },
];
