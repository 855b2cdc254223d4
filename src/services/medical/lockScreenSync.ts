import { shallow } from 'zustand/vanilla/shallow';
import { createDateFormatter } from '../../utils/dateFormatter';
import type { ServiceContext } from '../ServiceContext';
import { selectMedicalData, type MedicalData } from './medicalData';
import { buildLockScreenContent } from './medicalText';

interface LockScreenInputs extends MedicalData {
  language: string;
  locale: string;
}

/** Keeps the native copy of Medical ID current, and erases it while the setting is off. */
export function startLockScreenSync(context: ServiceContext): void {
  const { device, store, deviceStatus, i18n, getLocale } = context;
  /** `undefined` while the native copy is unknown. */
  let publishedInputs: LockScreenInputs | null | undefined;

  function buildContent(inputs: LockScreenInputs) {
    const { is24HourClock } = deviceStatus.getState();
    const dateFormatter = createDateFormatter(device.clock, inputs.locale, is24HourClock);
    return buildLockScreenContent(inputs, { t: i18n.t, dateFormatter });
  }

  function publishContent(): void {
    const { data, isLoaded } = store.getState();
    // Unloaded data is empty, and must not erase the copy of the stored record.
    if (!isLoaded) {
      return;
    }
    const inputs = data.settings.showsMedicalIdOnLockScreen
      ? { ...selectMedicalData(data), language: i18n.language, locale: getLocale() }
      : null;
    if (!shallow(inputs, publishedInputs)) {
      publishedInputs = inputs;
      device.notifications.setLockScreenMedicalId(inputs && buildContent(inputs));
    }
  }

  store.subscribe(publishContent);
  deviceStatus.subscribe(publishContent);
  i18n.on('languageChanged', publishContent);
  publishContent();
}
