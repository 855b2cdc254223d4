import { createApp, createAppSlots, SAMPLE_APPS } from '../../../dev/presets/apps';
import { NO_PIN_SETUP } from '../../support/phoneSetups';
import { openSettings, tapButtons, waitForHeading } from '../../support/sceneSteps';
import type { Scene, SceneContext } from './Scene';

/** Taps each of `buttonNames` in order, and waits for the heading `title`. */
async function openByButtons(context: SceneContext, buttonNames: string[], title: string) {
  await tapButtons(context, ...buttonNames);
  await waitForHeading(context, title);
}

function openMoreApps(context: SceneContext) {
  return openByButtons(context, [context.t('home.moreApps')], context.t('apps.moreApps.title'));
}

function openEditor(context: SceneContext) {
  const { t } = context;
  return openByButtons(context, [t('home.moreApps'), t('common.edit')], t('apps.editor.title'));
}

async function openSheet(context: SceneContext) {
  await openEditor(context);
  const tileName = context.t('apps.editor.tile.home', { label: 'Radio', number: 4 });
  await openByButtons(context, [tileName], 'Radio');
  // A trial click waits for the opening animation to end.
  const replaceButton = context.page.getByRole('button', {
    name: context.t('apps.editor.replace'),
  });
  await replaceButton.click({ trial: true });
}

async function openPicker(context: SceneContext) {
  await openSheet(context);
  await openByButtons(context, [context.t('apps.editor.replace')], context.t('apps.picker.title'));
}

async function openHomeRoleSettings(context: SceneContext) {
  await openSettings(context, context.t('settings.homeRole.title'));
  await waitForHeading(context, context.t('apps.homeRole.title'));
}

const DOCK_APPS = ['Phone', 'Messages', 'Radio', 'Calendar'].map(createApp);
const PAGE_APPS = ['Bank', 'Radio', 'Bus and Train Times', 'Taschenrechner', 'Video Calls'].map(
  createApp,
);

/** Long labels, an uninstalled app and an empty slot, in both areas. */
const MIXED_TILES_SETUP = {
  data: { appSlots: [...createAppSlots('home', DOCK_APPS), ...createAppSlots('page', PAGE_APPS)] },
  state: { apps: [...DOCK_APPS, ...PAGE_APPS].filter(app => app.label !== 'Radio') },
};

export const appScenes: Scene[] = [
  {
    name: 'dock-mixed-tiles',
    setup: MIXED_TILES_SETUP,
    open: ({ page, t }) => page.getByText(t('apps.removed')).waitFor(),
  },
  {
    name: 'app-launch-failed',
    setup: { state: { unavailablePackages: [createApp('Radio').packageName] } },
    open: context =>
      openByButtons(context, ['Radio'], context.t('apps.launchFailedTitle', { label: 'Radio' })),
  },
  { name: 'more-apps', setup: MIXED_TILES_SETUP, open: openMoreApps },
  {
    name: 'more-apps-empty',
    setup: { data: { appSlots: [], settings: { hidesEmptyTiles: true } } },
    open: openMoreApps,
  },
  { name: 'apps-editor', setup: NO_PIN_SETUP, open: openEditor },
  { name: 'apps-editor-sheet', setup: NO_PIN_SETUP, open: openSheet },
  {
    name: 'apps-editor-remove',
    setup: NO_PIN_SETUP,
    async open(context) {
      await openSheet(context);
      const title = context.t('apps.editor.removeTitle.home', { label: 'Radio' });
      await openByButtons(context, [context.t('common.remove')], title);
    },
  },
  {
    name: 'apps-editor-page-full',
    setup: { preset: 'large', ...NO_PIN_SETUP },
    async open(context) {
      await openEditor(context);
      await openByButtons(context, [context.t('common.add')], context.t('apps.editor.pageFull'));
    },
  },
  {
    name: 'app-picker',
    setup: {
      ...NO_PIN_SETUP,
      state: {
        apps: [
          ...SAMPLE_APPS,
          createApp('Accessibility Sound Amplifier'),
          { packageName: 'org.example.savings', label: 'Bank' },
        ],
      },
    },
    open: openPicker,
  },
  {
    name: 'app-picker-nothing-found',
    setup: NO_PIN_SETUP,
    async open(context) {
      const { page, t } = context;
      await openPicker(context);
      await page.getByRole('textbox', { name: t('common.search') }).fill('xyz');
      await page.getByText(t('common.nothingFound')).waitFor();
    },
  },
  {
    name: 'app-picker-scan-failed',
    setup: { ...NO_PIN_SETUP, state: { isAppScanFailing: true } },
    open: openPicker,
  },
  {
    name: 'switch-home',
    open: context =>
      openByButtons(context, [context.t('home.switchHome')], context.t('apps.switchHome.title')),
  },
  {
    name: 'switch-home-not-default',
    setup: { state: { isDefaultHome: false } },
    open: context =>
      openByButtons(
        context,
        [context.t('home.switchHome')],
        context.t('apps.homeRole.isNotDefault'),
      ),
  },
  { name: 'home-role-held', setup: NO_PIN_SETUP, open: openHomeRoleSettings },
  {
    name: 'home-role-release',
    setup: NO_PIN_SETUP,
    async open(context) {
      const { t } = context;
      await openHomeRoleSettings(context);
      await openByButtons(context, [t('apps.homeRole.release')], t('apps.homeRole.releaseTitle'));
    },
  },
  {
    name: 'home-role-lost',
    setup: { ...NO_PIN_SETUP, state: { isDefaultHome: false } },
    open: openHomeRoleSettings,
  },
];
