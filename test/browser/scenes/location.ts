import { DEFAULT_FIX } from '../../../dev/phone/PhoneConfig';
import type { PhoneSetup } from '../../../dev/presets/createInitialState';
import { ANNA, DAVID, MARGARET, PRIYA } from '../../../dev/presets/people';
import { HOUR_MS } from '../../../src/constants/time';
import { removeSetupPin } from '../../support/phoneSetups';
import { openSettings, tapButtons, waitForText } from '../../support/sceneSteps';
import { createLogEntry, createSchedule } from '../../support/sharingFixtures';
import { START_TIME } from '../../support/startTime';
import type { Scene, SceneContext } from './Scene';

const EVENING_SCHEDULE = createSchedule({
  contactIds: [ANNA.id, DAVID.id, MARGARET.id],
  activeFrom: '18:00',
  activeTo: '07:00',
  lastSentAt: START_TIME - 8 * HOUR_MS,
});

function createSetup(data: PhoneSetup['data'] = {}, state?: PhoneSetup['state']): PhoneSetup {
  return removeSetupPin({ data, state });
}

function openPreview(context: SceneContext): Promise<void> {
  return tapButtons(context, context.t('home.sendLocation'), ANNA.name);
}

function openLocationSettings(context: SceneContext, ...labels: string[]): Promise<void> {
  return openSettings(context, context.t('settings.location.title'), ...labels);
}

async function sendLocation(context: SceneContext): Promise<void> {
  await openPreview(context);
  await waitForText(context, context.t('location.send.messageLabel'));
  await tapButtons(context, context.t('location.send.send'));
}

export const sendLocationScenes: Scene[] = [
  {
    name: 'location-send',
    async open(context) {
      await tapButtons(context, context.t('home.sendLocation'));
      await waitForText(context, context.t('location.send.question'));
    },
  },
  {
    name: 'location-send-number-error',
    async open(context) {
      const { t } = context;
      await tapButtons(
        context,
        t('home.sendLocation'),
        t('location.send.typeNumber'),
        t('location.send.next'),
      );
      await waitForText(context, t('common.phoneErrors.empty'));
    },
  },
  {
    name: 'location-send-preview',
    async open(context) {
      await openPreview(context);
      await waitForText(context, context.t('location.send.messageLabel'));
    },
  },
  {
    name: 'location-send-location-off',
    setup: { state: { locationOn: false } },
    async open(context) {
      await openPreview(context);
      await waitForText(context, context.t('location.problems.locationDetail'));
    },
  },
  {
    name: 'location-send-sent',
    async open(context) {
      await sendLocation(context);
      await waitForText(context, context.t('location.send.sent', { name: ANNA.name }));
    },
  },
  {
    name: 'location-send-failed',
    setup: { state: { signal: false } },
    async open(context) {
      await sendLocation(context);
      await waitForText(context, context.t('location.send.failed'));
    },
  },
];

export const locationSharingScenes: Scene[] = [
  {
    name: 'location-status',
    setup: createSetup({
      autoShares: [EVENING_SCHEDULE],
      lowBatteryAlert: { enabled: true, contactIds: [ANNA.id] },
      locationSends: [createLogEntry()],
    }),
    async open(context) {
      await tapButtons(context, context.t('safety.pills.scheduleOn'));
      await waitForText(context, context.t('location.status.explanation'));
    },
  },
  {
    name: 'location-settings',
    setup: createSetup({ autoShares: [EVENING_SCHEDULE] }, { isBatteryExempt: false }),
    async open(context) {
      await openLocationSettings(context);
      await waitForText(context, context.t('location.settings.explanation'));
    },
  },
  {
    name: 'location-permission-reason',
    setup: createSetup({}, { permissions: { backgroundLocation: false } }),
    async open(context) {
      await openLocationSettings(context, context.t('location.problems.allow'));
      await waitForText(context, context.t('location.access.backgroundLocation.title'));
    },
  },
  {
    name: 'location-trusted',
    setup: createSetup(),
    async open(context) {
      await openLocationSettings(context, context.t('location.trusted.title'));
      await waitForText(context, context.t('location.trusted.notTested'));
    },
  },
  {
    name: 'location-trusted-unavailable',
    setup: createSetup({}, { supportsIncomingSms: false }),
    async open(context) {
      await openLocationSettings(context, context.t('location.trusted.title'));
      await waitForText(context, context.t('location.trusted.unavailableDetail'));
    },
  },
  {
    name: 'location-trusted-picker',
    setup: createSetup(),
    async open(context) {
      const { t } = context;
      await openLocationSettings(context, t('location.trusted.title'), t('common.add'));
      await waitForText(context, t('location.trusted.pickerTitle'));
    },
  },
  {
    name: 'location-new-recipient',
    setup: createSetup(),
    async open(context) {
      const { t } = context;
      await openLocationSettings(
        context,
        t('location.trusted.title'),
        t('common.add'),
        t('location.person.title'),
      );
      await waitForText(context, t('location.person.explanation'));
    },
  },
  {
    name: 'location-keyword',
    setup: createSetup(),
    async open(context) {
      const { t } = context;
      await openLocationSettings(context, t('location.trusted.title'), t('location.keyword.title'));
      await waitForText(context, t('location.keyword.hint'));
    },
  },
  {
    name: 'location-test-waiting',
    setup: createSetup(),
    async open(context) {
      const { t } = context;
      await openLocationSettings(
        context,
        t('location.trusted.title'),
        t('location.trusted.testLabel', ANNA),
      );
      await waitForText(context, t('location.test.waiting'));
    },
  },
  {
    name: 'location-test-passed',
    setup: createSetup(),
    async open(context) {
      const { t, phone } = context;
      await openLocationSettings(
        context,
        t('location.trusted.title'),
        t('location.trusted.testLabel', ANNA),
      );
      await waitForText(context, t('location.test.waiting'));
      await phone.receiveText(ANNA.phone, 'where');
      await phone.advanceTime(DEFAULT_FIX.afterMs);
      await waitForText(context, t('location.test.checkStep'));
    },
  },
  {
    name: 'location-schedules-empty',
    setup: createSetup(),
    async open(context) {
      await openLocationSettings(context, context.t('location.schedules.title'));
      await waitForText(context, context.t('location.schedules.emptyTitle'));
    },
  },
  {
    name: 'location-schedules',
    setup: createSetup({ autoShares: [EVENING_SCHEDULE] }),
    async open(context) {
      await openLocationSettings(context, context.t('location.schedules.title'));
      await waitForText(context, context.t('location.schedules.explanation'));
    },
  },
  {
    name: 'location-schedule-editor',
    setup: createSetup({ autoShares: [EVENING_SCHEDULE] }),
    async open(context) {
      const { t } = context;
      await openLocationSettings(
        context,
        t('location.schedules.title'),
        t('location.schedules.editLabel', { number: 1 }),
      );
      await waitForText(context, t('location.recipients.label'));
    },
  },
  {
    name: 'location-low-battery',
    setup: createSetup({ lowBatteryAlert: { enabled: true, contactIds: [ANNA.id] } }),
    async open(context) {
      await openLocationSettings(context, context.t('location.lowBattery.title'));
      await waitForText(context, context.t('location.lowBattery.explanation'));
    },
  },
  {
    name: 'location-log',
    setup: createSetup({
      locationSends: [
        createLogEntry(),
        createLogEntry({ id: 'failed', to: DAVID.phone, reason: 'schedule', outcome: 'failed' }),
        createLogEntry({
          id: 'no-fix',
          to: PRIYA.phone,
          reason: 'sos',
          outcome: 'no_fix',
          lat: null,
          lng: null,
        }),
      ],
    }),
    async open(context) {
      await openLocationSettings(context, context.t('location.log.title'));
      await waitForText(context, context.t('location.log.outcomes.sent'));
    },
  },
];
