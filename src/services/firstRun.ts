import type { DeviceStatus } from '../device/DeviceStatus';
import type { StoreState } from '../storage/store';
import type { StoredData } from '../storage/tables';
import type { ServiceContext } from './ServiceContext';
import { updateSettings } from './settingsUpdates';

/**
 * `returnShortcut` precedes `defaultHome`, because only the default launcher receives pin requests.
 * `defaultHome` is last, because Android can replace the activity when it grants the role.
 */
export const FIRST_RUN_STEPS = [
  'launcherChoice',
  'contacts',
  'phone',
  'sendSms',
  'location',
  'sosRecipient',
  'returnShortcut',
  'defaultHome',
] as const;

export type FirstRunStep = (typeof FIRST_RUN_STEPS)[number];

/** Unreadable settings also read as "not done", but they must not hide Home and SOS. */
export function isFirstRunPending({ data, isLoaded }: StoreState): boolean {
  const areSettingsDamaged = data.quarantine.some(record => record.tableName === 'settings');
  return isLoaded && !areSettingsDamaged && !data.settings.firstRunDone;
}

function isStepNeeded(step: FirstRunStep, data: StoredData, status: DeviceStatus): boolean {
  switch (step) {
    case 'launcherChoice':
      return true;
    case 'sosRecipient':
      return data.sosRecipients.length === 0;
    case 'returnShortcut':
      return !status.isDefaultHome;
    case 'defaultHome':
      // During first run, `expectsDefaultHome` holds the answer to `launcherChoice`.
      return !status.isDefaultHome && data.settings.expectsDefaultHome;
    default:
      return !status.permissions[step];
  }
}

/** Returns the first needed step from the stored one onwards, or `null` if none remains. */
export function getCurrentStep(data: StoredData, status: DeviceStatus): FirstRunStep | null {
  if (data.settings.firstRunDone) {
    return null;
  }
  const storedIndex = FIRST_RUN_STEPS.findIndex(step => step === data.settings.firstRunStep);
  const remainingSteps = FIRST_RUN_STEPS.slice(Math.max(0, storedIndex));
  return remainingSteps.find(step => isStepNeeded(step, data, status)) ?? null;
}

/** A role that was chosen but never granted does not count as lost. */
export function finishFirstRun({ store, deviceStatus }: ServiceContext): void {
  const expectsDefaultHome = deviceStatus.getState().isDefaultHome;
  store.apply(updateSettings({ firstRunDone: true, firstRunStep: null, expectsDefaultHome }));
}

/** Uses `apply`, so that a full disk cannot keep the user from Home and SOS. */
export function goToNextStep(context: ServiceContext, currentStep: FirstRunStep): void {
  const nextStep = FIRST_RUN_STEPS[FIRST_RUN_STEPS.indexOf(currentStep) + 1];
  if (nextStep === undefined) {
    finishFirstRun(context);
  } else {
    context.store.apply(updateSettings({ firstRunStep: nextStep }));
  }
}

export function goToPreviousStep(
  { store, deviceStatus }: ServiceContext,
  currentStep: FirstRunStep,
): void {
  const previousStep = FIRST_RUN_STEPS.slice(0, FIRST_RUN_STEPS.indexOf(currentStep))
    .filter(step => isStepNeeded(step, store.getData(), deviceStatus.getState()))
    .at(-1);
  store.apply(updateSettings({ firstRunStep: previousStep ?? null }));
}

export function answerLauncherChoice(context: ServiceContext, expectsDefaultHome: boolean): void {
  context.store.apply(updateSettings({ expectsDefaultHome }));
  goToNextStep(context, 'launcherChoice');
}
