import type { i18n as I18n } from 'i18next';
import { LANGUAGES, type Language } from '../constants/languages';
import type { Device } from '../device/Device';
import { createI18n } from '../i18n/createI18n';
import type { DataStore } from '../storage/store';
import type { DeviceStatusMonitor } from './deviceStatusMonitor';

export interface Localization {
  i18n: I18n;
  /** The BCP 47 tag for dates and speech: the phone's, if it is in the app's language. */
  getLocale(): string;
  /** The region for national phone numbers. */
  getRegion(): string | null;
}

export function createLocalization(
  device: Device,
  store: DataStore,
  deviceStatus: DeviceStatusMonitor,
): Localization {
  function getPhoneLanguage(): Language | undefined {
    const [languageSubtag] = deviceStatus.getState().locale.split('-');
    return LANGUAGES.find(language => language === languageSubtag);
  }

  function getLanguage(): Language {
    return store.getData().settings.language ?? getPhoneLanguage() ?? 'en';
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
      getLanguage() === getPhoneLanguage() ? deviceStatus.getState().locale : getLanguage(),
    getRegion: () => store.getData().settings.regionOverride ?? deviceStatus.getState().region,
  };
}
