import { HOME_PEOPLE, ANNA, PRIYA } from '../../../dev/presets/people';
import { NO_PIN_SETTINGS } from '../../../dev/presets/samplePin';
import { expect } from '../../support/browserTest';
import {
  getNewestEventState,
  getSosButton,
  holdSosButton,
  pressSosButton,
} from '../../support/sosButton';
import { CONTACTS_WITH_LONG_NAME } from './home';
import type { Scene, SceneContext } from './Scene';

const NO_PIN = { settings: NO_PIN_SETTINGS };

const FULL_RECIPIENT_LIST = [...HOME_PEOPLE.slice(0, 4), { id: null, phone: '911' }].map(
  ({ id, phone }, order) => ({
    id: phone,
    contactId: id,
    phone,
    order,
    sendSms: id !== null,
    call: order !== 2,
  }),
);

function getButton({ page }: SceneContext, name: string) {
  return page.getByTestId('app-window').getByRole('button', { name }).first();
}

async function tapButtons(context: SceneContext, ...names: string[]): Promise<void> {
  for (const name of names) {
    await context.phone.tap(getButton(context, name));
  }
}

/** Keeps the SOS in the phase that it enters next, although the browser's clock runs on. */
async function suspendTimers({ phone }: SceneContext): Promise<void> {
  await phone.injectFault({ method: 'clock.startTimer', effect: 'hang' });
  await phone.set({ isBackgroundRestricted: true });
}

async function startSos(context: SceneContext): Promise<void> {
  await holdSosButton(context.page, context.phone, 3000);
}

async function openStatus(context: SceneContext): Promise<void> {
  await startSos(context);
  await suspendTimers(context);
  await context.phone.resumeApp();
  await expect(getButton(context, context.t('common.back'))).toBeVisible();
}

async function openSettings(context: SceneContext, ...names: string[]): Promise<void> {
  const { t } = context;
  await tapButtons(context, t('home.settings'), t('settings.sos.detail'), ...names);
}

async function openFilledHistory(context: SceneContext): Promise<void> {
  const { page, phone, t } = context;
  await getSosButton(page).click();
  await expect.poll(() => getNewestEventState(phone)).toBe('cancelled');
  await startSos(context);
  await phone.receiveText(ANNA.phone, 'OK');
  await phone.endCall();
  await tapButtons(context, t('common.back'));
  await openSettings(context, t('sos.history.title'));
}

export const sosScenes: Scene[] = [
  {
    name: 'sos-storage-unreadable',
    setup: { state: { isStorageReadFailing: true } },
    open: openStatus,
  },
  {
    name: 'sos-ended-pill',
    setup: { data: { sosSettings: { mode: 'sms' } } },
    async open(context) {
      await startSos(context);
      await tapButtons(context, context.t('common.back'));
      await expect(getButton(context, context.t('safety.pills.sosEnded'))).toBeVisible();
    },
  },
  {
    name: 'sos-hold',
    async open(context) {
      await suspendTimers(context);
      await pressSosButton(context.page);
      await expect(getButton(context, context.t('common.cancel'))).toBeVisible();
    },
  },
  {
    name: 'sos-click-countdown',
    async open(context) {
      await suspendTimers(context);
      await getSosButton(context.page).press('Enter');
      await expect(getButton(context, context.t('common.cancel'))).toBeVisible();
    },
  },
  {
    name: 'sos-status-locating',
    async open(context) {
      await context.phone.injectFault({ method: 'location.getFix', effect: 'hang' });
      await openStatus(context);
    },
  },
  {
    name: 'sos-status-in-call',
    setup: { state: { radioFaults: [{ to: PRIYA.phone, effect: 'fail' }] } },
    open: openStatus,
  },
  {
    name: 'sos-status-countdown',
    async open(context) {
      await openStatus(context);
      await context.phone.endCall();
    },
  },
  {
    name: 'sos-status-flight-mode',
    setup: {
      data: { contacts: CONTACTS_WITH_LONG_NAME, sosSettings: { mode: 'sms' } },
      state: { isAirplaneModeOn: true },
    },
    open: openStatus,
  },
  {
    name: 'sos-status-no-permissions',
    setup: { state: { permissions: { sendSms: false, phone: false, location: false } } },
    open: openStatus,
  },
  { name: 'sos-status-nobody', setup: { data: { sosRecipients: [] } }, open: openStatus },
  {
    name: 'sos-safe-dialog',
    async open(context) {
      await openStatus(context);
      await tapButtons(context, context.t('sos.status.safe'));
    },
  },
  {
    name: 'sos-status-safe',
    async open(context) {
      await openStatus(context);
      await context.phone.receiveText(ANNA.phone, 'OK');
      await tapButtons(context, context.t('sos.status.safe'), context.t('sos.status.safeConfirm'));
    },
  },
  {
    name: 'sos-status-test',
    setup: { data: { ...NO_PIN, sosSettings: { mode: 'sms' } } },
    async open(context) {
      const { phone, t } = context;
      await tapButtons(
        context,
        t('home.settings'),
        t('settings.safetyCheck.title'),
        t('safety.sendTestSos'),
        t('safety.testSos.send'),
      );
      await phone.advanceTime(1000);
    },
  },
  {
    name: 'sos-settings',
    setup: { data: { ...NO_PIN, sosRecipients: FULL_RECIPIENT_LIST } },
    open: context => openSettings(context),
  },
  {
    name: 'sos-settings-empty',
    setup: { data: { ...NO_PIN, sosRecipients: [] } },
    open: context => openSettings(context),
  },
  {
    name: 'sos-recipient-picker',
    setup: { data: NO_PIN },
    open: context => openSettings(context, context.t('sos.settings.addPerson')),
  },
  {
    name: 'sos-recipient',
    setup: { data: NO_PIN },
    open: context => openSettings(context, 'Anna'),
  },
  {
    name: 'sos-recipient-emergency',
    setup: { data: { ...NO_PIN, sosRecipients: FULL_RECIPIENT_LIST } },
    open: context => openSettings(context, '911'),
  },
  {
    name: 'sos-template',
    setup: {
      data: { ...NO_PIN, sosSettings: { messageTemplate: 'Edith here. Key under the pot.' } },
    },
    open: context => openSettings(context, context.t('sos.template.title')),
  },
  {
    name: 'sos-history-empty',
    setup: { data: NO_PIN },
    open: context => openSettings(context, context.t('sos.history.title')),
  },
  { name: 'sos-history', setup: { data: NO_PIN }, open: openFilledHistory },
  {
    name: 'sos-history-event',
    setup: { data: NO_PIN },
    async open(context) {
      await openFilledHistory(context);
      await tapButtons(context, context.t('sos.headline.sent'));
    },
  },
];
