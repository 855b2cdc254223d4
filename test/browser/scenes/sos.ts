import { HOME_PEOPLE, ANNA, PRIYA } from '../../../dev/presets/people';
import { matchSubstring, type AccessibleName } from '../../support/accessibleNames';
import { getAppButton } from '../../support/browserQueries';
import { expect } from '../../support/browserTest';
import { NO_PIN_SETUP, removeSetupPin } from '../../support/phoneSetups';
import { openSettings, tapButtons } from '../../support/sceneSteps';
import {
  getNewestEventState,
  getSosButton,
  holdSosButton,
  pressSosButton,
} from '../../support/sosButton';
import { CONTACTS_WITH_LONG_NAME } from './home';
import type { Scene, SceneContext } from './Scene';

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
  await expect(getAppButton(context.page, context.t('common.back'))).toBeVisible();
}

function openSosSettings(context: SceneContext, ...names: AccessibleName[]): Promise<void> {
  return openSettings(context, matchSubstring(context.t('settings.sos.detail')), ...names);
}

async function openFilledHistory(context: SceneContext): Promise<void> {
  const { page, phone, t } = context;
  await getSosButton(page).click();
  await expect.poll(() => getNewestEventState(phone)).toBe('cancelled');
  await startSos(context);
  await phone.receiveText(ANNA.phone, 'OK');
  await phone.endCall();
  await tapButtons(context, t('common.back'));
  await openSosSettings(context, t('sos.history.title'));
}

export const sosScenes: Scene[] = [
  {
    name: 'sos-storage-unreadable',
    setup: { state: { isStorageReadFailing: true } },
    async open(context) {
      // `holdSosButton` waits for a stored event, and this one is never written.
      await pressSosButton(context.page);
      await expect(getAppButton(context.page, context.t('sos.status.safe'))).toBeVisible();
      await context.page.mouse.up();
    },
  },
  {
    name: 'sos-no-service',
    setup: {
      data: { sosSettings: { mode: 'call', isCallLadderEnabled: false } },
      state: { signal: false },
    },
    async open(context) {
      await startSos(context);
      await context.phone.advanceTime(30_000);
      await expect(context.page.getByText(context.t('sos.headline.noService'))).toBeVisible();
    },
  },
  {
    name: 'sos-ended-pill',
    setup: { data: { sosSettings: { mode: 'sms' } } },
    async open(context) {
      await startSos(context);
      await tapButtons(context, context.t('common.back'));
      await expect(getAppButton(context.page, context.t('safety.pills.sosEnded'))).toBeVisible();
    },
  },
  {
    name: 'sos-hold',
    async open(context) {
      await suspendTimers(context);
      await pressSosButton(context.page);
      await expect(getAppButton(context.page, context.t('common.cancel'))).toBeVisible();
    },
  },
  {
    name: 'sos-click-countdown',
    async open(context) {
      await suspendTimers(context);
      await getSosButton(context.page).press('Enter');
      await expect(getAppButton(context.page, context.t('common.cancel'))).toBeVisible();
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
    setup: removeSetupPin({ data: { sosSettings: { mode: 'sms' } } }),
    async open(context) {
      const { phone, t } = context;
      await openSettings(
        context,
        t('settings.safetyCheck.title'),
        t('safety.sendTestSos'),
        t('safety.testSos.send'),
      );
      await phone.advanceTime(1000);
    },
  },
  {
    name: 'sos-settings',
    setup: removeSetupPin({ data: { sosRecipients: FULL_RECIPIENT_LIST } }),
    open: context => openSosSettings(context),
  },
  {
    name: 'sos-settings-empty',
    setup: removeSetupPin({ data: { sosRecipients: [] } }),
    open: context => openSosSettings(context),
  },
  {
    name: 'sos-recipient-picker',
    setup: NO_PIN_SETUP,
    open: context => openSosSettings(context, context.t('sos.settings.addPerson')),
  },
  {
    name: 'sos-recipient',
    setup: NO_PIN_SETUP,
    open: context => openSosSettings(context, /Anna/),
  },
  {
    name: 'sos-recipient-emergency',
    setup: removeSetupPin({ data: { sosRecipients: FULL_RECIPIENT_LIST } }),
    open: context => openSosSettings(context, /911/),
  },
  {
    name: 'sos-template',
    setup: removeSetupPin({
      data: { sosSettings: { messageTemplate: 'Edith here. Key under the pot.' } },
    }),
    open: context => openSosSettings(context, context.t('sos.template.title')),
  },
  {
    name: 'sos-history-empty',
    setup: NO_PIN_SETUP,
    open: context => openSosSettings(context, context.t('sos.history.title')),
  },
  { name: 'sos-history', setup: NO_PIN_SETUP, open: openFilledHistory },
  {
    name: 'sos-history-event',
    setup: NO_PIN_SETUP,
    async open(context) {
      await openFilledHistory(context);
      await tapButtons(context, matchSubstring(context.t('sos.headline.sent')));
    },
  },
];
