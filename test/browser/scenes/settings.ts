import { NO_PIN_SETTINGS } from '../../../dev/presets/samplePin';
import { BACKUP_FIXTURE_TEXT } from '../../support/backupFixture';
import { NO_PIN_SETUP } from '../../support/phoneSetups';
import { openSettings, waitForHeading } from '../../support/sceneSteps';
import type { Scene, SceneContext } from './Scene';

async function openMainScreen(context: SceneContext): Promise<void> {
  await openSettings(context);
  await waitForHeading(context, context.t('settings.title'));
}

/** Opens the screen whose heading is also the title of its row in Settings. */
async function openSubscreen(context: SceneContext, title: string): Promise<void> {
  await openSettings(context, title);
  await waitForHeading(context, title);
}

async function openBackupFile(context: SceneContext, text: string): Promise<void> {
  const { phone, t } = context;
  await openSubscreen(context, t('backup.restore.title'));
  await phone.answerPrompt('openDocument', text);
  await phone.tapButtons(t('backup.restore.choose'));
}

export const settingsScenes: Scene[] = [
  { name: 'settings', setup: NO_PIN_SETUP, open: openMainScreen },
  ...(['display', 'language', 'about'] as const).map((topic): Scene => ({
    name: `settings-${topic}`,
    setup: NO_PIN_SETUP,
    open: context => openSubscreen(context, context.t(`settings.${topic}.title`)),
  })),
  {
    name: 'settings-region',
    setup: NO_PIN_SETUP,
    async open(context) {
      await openSubscreen(context, context.t('settings.region.title'));
      await context.page.getByRole('radio', { checked: true }).waitFor();
    },
  },
  {
    name: 'settings-licenses',
    setup: NO_PIN_SETUP,
    async open(context) {
      const { page, phone, t } = context;
      await openSubscreen(context, t('settings.about.title'));
      await phone.tapButtons(t('settings.licenses.title'));
      await page.getByRole('heading', { name: 'MIT License' }).waitFor();
    },
  },
  {
    name: 'settings-lock-screen-dialog',
    setup: NO_PIN_SETUP,
    async open(context) {
      const { page, phone, t } = context;
      await openMainScreen(context);
      await phone.tap(page.getByRole('switch', { name: t('settings.lockScreen.title') }));
      await page.getByRole('alertdialog').waitFor();
    },
  },
  {
    name: 'settings-lock-screen-blocked',
    setup: {
      data: { settings: { ...NO_PIN_SETTINGS, showsMedicalIdOnLockScreen: true } },
      state: { permissions: { notifications: false } },
    },
    async open(context) {
      const { page, t } = context;
      await openMainScreen(context);
      await page
        .getByRole('button', { name: t('settings.lockScreen.allow'), exact: true })
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'backup-save',
    setup: NO_PIN_SETUP,
    open: context => openSubscreen(context, context.t('backup.save.title')),
  },
  {
    name: 'backup-restore',
    setup: NO_PIN_SETUP,
    open: context => openSubscreen(context, context.t('backup.restore.title')),
  },
  {
    name: 'backup-preview',
    setup: NO_PIN_SETUP,
    async open(context) {
      const { page, t } = context;
      await openBackupFile(context, BACKUP_FIXTURE_TEXT);
      await page.getByRole('heading', { name: t('backup.preview.title') }).waitFor();
    },
  },
  {
    name: 'backup-replace-dialog',
    setup: NO_PIN_SETUP,
    async open(context) {
      const { page, phone, t } = context;
      await openBackupFile(context, BACKUP_FIXTURE_TEXT);
      await phone.tapButtons(t('backup.restore.action'));
      await page.getByRole('alertdialog').waitFor();
    },
  },
  {
    name: 'backup-refused-dialog',
    setup: NO_PIN_SETUP,
    async open(context) {
      await openBackupFile(context, BACKUP_FIXTURE_TEXT.replace('"O-"', '"Z"'));
      await context.page.getByRole('alertdialog').waitFor();
    },
  },
];
