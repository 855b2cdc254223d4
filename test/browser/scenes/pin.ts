import { SAMPLE_PIN } from '../../../dev/presets/samplePin';
import { expect } from '../../support/browserTest';
import { openSettings, tapButtons } from '../../support/sceneSteps';
import type { Scene, SceneContext } from './Scene';

async function submitPin(context: SceneContext, pin: string): Promise<void> {
  await openSettings(context, ...pin, context.t('common.ok'));
}

async function openPinSettings(context: SceneContext): Promise<void> {
  await submitPin(context, SAMPLE_PIN);
  await tapButtons(context, context.t('pin.title'));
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
      await tapButtons(context, context.t('pin.change'));
      await expect(context.page.getByText(context.t('pin.newHint'))).toBeVisible();
    },
  },
  {
    name: 'pin-remove-dialog',
    async open(context) {
      await openPinSettings(context);
      await tapButtons(context, context.t('pin.remove'));
      await expect(context.page.getByRole('alertdialog')).toBeVisible();
    },
  },
];
