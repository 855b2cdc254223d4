import type { PhoneSetup } from '../../dev/presets/createInitialState';
import { NO_PIN_SETTINGS } from '../../dev/presets/samplePin';

export function removeSetupPin(setup: PhoneSetup = {}): PhoneSetup {
  const settings = { ...setup.data?.settings, ...NO_PIN_SETTINGS };
  return { ...setup, data: { ...setup.data, settings } };
}

export const NO_PIN_SETUP = removeSetupPin();

/** A new install, after first run. */
export const EMPTY_HOME_SETUP: PhoneSetup = {
  preset: 'fresh',
  data: { settings: { firstRunDone: true } },
};
