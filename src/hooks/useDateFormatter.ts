import { useMemo } from 'react';
import { resolveLocale } from '../i18n/locale';
import { createDateFormatter, type DateFormatter } from '../utils/dateFormatter';
import { useDeviceStatus } from './useDeviceStatus';
import { useServices } from './useServices';
import { useStoredData } from './useStoredData';

export function useDateFormatter(): DateFormatter {
  const { clock } = useServices().device;
  const languageSetting = useStoredData(data => data.settings.language);
  const locale = useDeviceStatus(status => resolveLocale(languageSetting, status.locale));
  const is24HourClock = useDeviceStatus(status => status.is24HourClock);
  return useMemo(
    () => createDateFormatter(clock, locale, is24HourClock),
    [clock, locale, is24HourClock],
  );
}
