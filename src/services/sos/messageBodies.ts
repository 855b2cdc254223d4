import type { TFunction } from 'i18next';
import type { Clock } from '../../device/Clock';
import type { LocationFix } from '../../device/LocationSource';
import type { SosSms } from '../../storage/records/sosEvent';
import { getFixTextValues } from '../../utils/fixText';

/** Has the longest coordinates, so that the preview does not understate the part count. */
const EXAMPLE_POSITION = { lat: -17.53733, lng: -149.56649, accuracyM: 120 };

export interface MessageContent {
  kind: SosSms['kind'];
  isTest: boolean;
  template: string;
  fix: LocationFix | null;
}

function describeLocation(t: TFunction, clock: Clock, fix: LocationFix | null): string {
  if (fix === null) {
    return t('sosAlert.locationUnavailable');
  }
  const key = fix.lastKnown ? 'sosAlert.lastKnownLocation' : 'sosAlert.location';
  return t(key, getFixTextValues(clock, fix));
}

export function buildMessageBody(t: TFunction, clock: Clock, content: MessageContent): string {
  const opening = content.isTest ? t('sosAlert.test') : t('sosAlert.help');
  switch (content.kind) {
    case 'preliminary':
      return `${opening} ${t('sosAlert.locationFollows')}`;
    case 'alert':
      // The template bypasses i18next, so that placeholder syntax in it stays literal.
      return [opening, content.template, describeLocation(t, clock, content.fix)]
        .filter(sentence => sentence !== '')
        .join(' ');
    case 'all_clear':
      return t('sosAlert.allClear');
  }
}

export function buildAlertPreview(t: TFunction, clock: Clock, template: string): string {
  const fix = { ...EXAMPLE_POSITION, lastKnown: false, measuredAt: clock.getTime() };
  return buildMessageBody(t, clock, { kind: 'alert', isTest: false, template, fix });
}
