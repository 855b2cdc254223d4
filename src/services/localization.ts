import type { i18n as I18n } from 'i18next';
import type { Language } from '../constants/languages';
import type { Device } from '../device/Device';
import { createI18n } from '../i18n/createI18n';
import { resolveLanguage, resolveLocale } from '../i18n/locale';
import type { DataStore } from '../storage/store';
import type { DeviceStatusMonitor } from './deviceStatusMonitor';

export interface Localization {
  i18n: I18n;
  /** The BCP 47 tag for dates and speech. */
  getLocale(): string;
  /** The region for national phone numbers. */
  getRegion(): string | null;
}

export function createLocalization(
  device: Device,
  store: DataStore,
  deviceStatus: DeviceStatusMonitor,
): Localization {
  function getLanguage(): Language {
    return resolveLanguage(store.getData().settings.language, deviceStatus.getState().locale);
  }

  const i18n = createI18n(getLanguage());

  function publishNotificationLabels(): void {
    device.notifications.setLabels(i18n.t('notifications', { returnObjects: true }));
  }

  function updateLanguage(): void {
    if (i18n.language !== getLanguage()) {
      i18n.changeLanguage(getLanguage());
    }
  }

  store.subscribe(updateLanguage);
  deviceStatus.subscribe(updateLanguage);
  i18n.on('languageChanged', publishNotificationLabels);
  publishNotificationLabels();

  return {
    i18n,
    getLocale: () =>
      resolveLocale(store.getData().settings.language, deviceStatus.getState().locale),
    getRegion: () => store.getData().settings.regionOverride ?? deviceStatus.getState().region,
  };
}
