import { screen } from '@testing-library/react-native';
import type { PhoneSetup } from '../../dev/presets/createInitialState';
import { removeSetupPin } from './findingSetups';
import { renderApp, type RenderedPhone } from './renderApp';

/** Renders the app without a PIN, and opens the Safety check from Settings. */
export async function renderSafetyCheck(setup?: PhoneSetup): Promise<RenderedPhone> {
  const phone = await renderApp(removeSetupPin(setup));
  await phone.tap(screen.getByRole('button', { name: 'Settings' }));
  await phone.tap(screen.getByRole('button', { name: /^Safety check/ }));
  return phone;
}
