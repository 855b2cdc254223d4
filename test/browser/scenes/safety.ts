import { SIM_PATCHES } from '../../../dev/phone/PhoneConfig';
import type { PhoneSetup } from '../../../dev/presets/createInitialState';
import type { FindingName } from '../../../src/services/safety/findings';
import { matchSubstring } from '../../support/accessibleNames';
import { getAppButton } from '../../support/browserQueries';
import {
  ANNA_AND_EMERGENCY_RECIPIENTS,
  FINDING_SETUPS,
  MORNING_SCHEDULE,
} from '../../support/findingSetups';
import { EMPTY_HOME_SETUP, removeSetupPin } from '../../support/phoneSetups';
import { openSettings, tapButtons, waitForHeading } from '../../support/sceneSteps';
import { holdSosButton } from '../../support/sosButton';
import type { Scene, SceneContext } from './Scene';

const RETRYING_SOS_SETUP = removeSetupPin({
  data: { sosSettings: { mode: 'sms' } },
  state: { isAirplaneModeOn: true },
});

async function openSafetyCheck(context: SceneContext): Promise<void> {
  await openSettings(context, context.t('settings.safetyCheck.title'));
  await waitForHeading(context, context.t('safety.title'));
}

async function startRemedy(context: SceneContext, findingName: FindingName): Promise<void> {
  const { t } = context;
  const finding = t(`safety.findings.${findingName}`);
  await tapButtons(context, finding, t('safety.fixLabel', { finding }));
}

/** Completes an SOS hold, and returns to Home. */
async function startRetryingSos({ page, phone, t }: SceneContext): Promise<void> {
  await holdSosButton(page, phone, 3000);
  await getAppButton(page, t('sos.status.safe')).waitFor();
  await phone.pressBack();
  await page.getByRole('button', { name: t('safety.pills.sosRetrying') }).waitFor();
}

function createCheckScene(name: string, setup?: PhoneSetup): Scene {
  return { name, setup: removeSetupPin(setup), open: openSafetyCheck };
}

function createRemedyScene(name: string, findingName, headingKey, state = {}): Scene {
  const setup = FINDING_SETUPS[findingName];
  return {
    name,
    setup: removeSetupPin({ ...setup, state: { ...setup.state, ...state } }),
    async open(context) {
      await startRemedy(context, findingName);
      await waitForHeading(context, context.t(headingKey));
    },
  };
}

export const safetyScenes: Scene[] = [
  {
    name: 'home-pills-most',
    setup: {
      data: { autoShares: [MORNING_SCHEDULE] },
      state: { isAirplaneModeOn: true, isRingerOff: true },
    },
    open: ({ page, t }) =>
      page.getByRole('button', { name: t('safety.pills.scheduleOn') }).waitFor(),
  },
  {
    name: 'home-pills-battery-and-role',
    setup: { state: { batteryPercent: 12, isDefaultHome: false } },
    open: ({ page, t }) =>
      page.getByRole('button', { name: t('safety.pills.homeRoleLost') }).waitFor(),
  },
  {
    name: 'battery-low-dialog',
    setup: { state: { batteryPercent: 12 } },
    async open(context) {
      await tapButtons(context, context.t('safety.pills.batteryLow'));
      await waitForHeading(context, context.t('safety.batteryLowTitle'));
    },
  },
  {
    name: 'do-not-disturb-dialog',
    setup: { state: { isRingerOff: true, isDoNotDisturbOn: true } },
    async open(context) {
      await tapButtons(context, context.t('safety.pills.ringerOff'));
      await waitForHeading(context, context.t('safety.doNotDisturbTitle'));
    },
  },
  createCheckScene('safety-check-passed'),
  createCheckScene('safety-check-warnings', {
    state: { locationOn: false, isBatteryExempt: false },
  }),
  createCheckScene('safety-check-no-recipients', EMPTY_HOME_SETUP),
  createCheckScene('safety-check-many-findings', {
    ...FINDING_SETUPS.damagedRecords,
    ...FINDING_SETUPS.selectedSimMissing,
    state: {
      ...SIM_PATCHES.dualAskEveryTime,
      permissions: { sendSms: false, backgroundLocation: false, notifications: false },
      isAirplaneModeOn: true,
      isLocationPrecise: false,
      isBackgroundRestricted: true,
      isPowerSaveBlockingLocation: true,
      manufacturer: 'samsung',
    },
  }),
  createRemedyScene('damaged-records', 'damagedRecords', 'safety.damagedRecords.title'),
  createRemedyScene(
    'sim-choice',
    'selectedSimMissing',
    'safety.sim.title',
    SIM_PATCHES.dualAskEveryTime,
  ),
  createRemedyScene('settings-page-missing-dialog', 'locationOff', 'permissions.missingPageTitle', {
    missingSettingsPages: ['location'],
  }),
  createRemedyScene('guide-restricted-sms', 'smsDenied', 'permissions.titles.sendSms', {
    isSmsRestricted: true,
  }),
  {
    name: 'guide-notifications-still-blocked',
    setup: removeSetupPin({ state: { permissions: { notifications: false }, apiLevel: 30 } }),
    async open(context) {
      const { page, phone, t } = context;
      await startRemedy(context, 'notificationsBlocked');
      await tapButtons(context, t('permissions.openSettings'));
      await phone.answerPrompt('settings', null);
      await page.getByText(t('permissions.incompleteDetail')).waitFor();
    },
  },
  {
    name: 'guide-battery-manager',
    setup: removeSetupPin(FINDING_SETUPS.batteryManager),
    async open(context) {
      await openSafetyCheck(context);
      await tapButtons(context, matchSubstring(context.t('safety.findings.batteryManager')));
      await waitForHeading(context, context.t('permissions.titles.batteryManager'));
    },
  },
  {
    name: 'test-sos',
    setup: removeSetupPin({ data: { sosRecipients: ANNA_AND_EMERGENCY_RECIPIENTS } }),
    async open(context) {
      await openSafetyCheck(context);
      await tapButtons(context, context.t('safety.sendTestSos'));
      await waitForHeading(context, context.t('safety.testSos.title'));
    },
  },
  { name: 'home-pills-sos', setup: RETRYING_SOS_SETUP, open: startRetryingSos },
  {
    name: 'test-sos-during-real-sos',
    setup: RETRYING_SOS_SETUP,
    async open(context) {
      await startRetryingSos(context);
      await tapButtons(
        context,
        context.t('safety.findings.airplaneMode'),
        context.t('safety.sendTestSos'),
      );
      await waitForHeading(context, context.t('safety.testSos.title'));
    },
  },
];
