import type { LocationFix } from '../../device/LocationSource';
import { getFixTextValues } from '../../utils/fixText';
import type { ServiceContext } from '../ServiceContext';
import type { SharingFeature } from './sharingConfig';

export const MANUAL_NOTES = ['none', 'homeSafe', 'pickMeUp'] as const;

export type ManualNote = (typeof MANUAL_NOTES)[number];

function describeFix({ i18n, device }: ServiceContext, fix: LocationFix | null): string {
  if (fix === null) {
    return i18n.t('locationSms.unavailable');
  }
  const values = getFixTextValues(device.clock, fix);
  return i18n.t(fix.lastKnown ? 'locationSms.lastKnown' : 'locationSms.current', values);
}

export function buildManualMessage(
  context: ServiceContext,
  note: ManualNote,
  fix: LocationFix | null,
): string {
  const sentences = note === 'none' ? [] : [context.i18n.t(`locationSms.${note}`)];
  return [...sentences, describeFix(context, fix)].join(' ');
}

export function buildAutomaticMessage(
  context: ServiceContext,
  reason: SharingFeature,
  fix: LocationFix | null,
): string {
  const { i18n, deviceStatus } = context;
  const { batteryPercent } = deviceStatus.getState();
  const sentences = [describeFix(context, fix)];
  if (reason === 'low_battery') {
    sentences.unshift(i18n.t('locationSms.lowBattery'));
  }
  if (batteryPercent !== null) {
    sentences.push(i18n.t('locationSms.battery', { percent: Math.round(batteryPercent) }));
  }
  return sentences.join(' ');
}
