import { screen } from '@testing-library/react-native';
import type { PhoneSetup } from '../../../dev/presets/createInitialState';
import { NO_PIN_SETTINGS } from '../../../dev/presets/samplePin';
import { en } from '../../../src/i18n/en';
import { renderApp, type RenderedPhone } from '../../support/renderApp';

export async function tapButtons(
  phone: RenderedPhone,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) {
    await phone.tap(screen.getByRole('button', { name }));
  }
}

export async function openLocationSettings(setup: PhoneSetup = {}): Promise<RenderedPhone> {
  const phone = await renderApp({ ...setup, data: { settings: NO_PIN_SETTINGS, ...setup.data } });
  await tapButtons(phone, 'Settings', new RegExp(`^${en.settings.location.title},`));
  return phone;
}
