import { fireEvent, screen } from '@testing-library/react-native';
import type { PhoneSetup } from '../../dev/presets/createInitialState';
import { NO_PIN_SETTINGS } from '../../dev/presets/samplePin';
import { renderApp } from './renderApp';

/** Opens the editor from People: for the contact called `name`, or for a new one if it is `null`. */
export async function openContactEditor(name: string | null, setup: PhoneSetup = {}) {
  const phone = await renderApp({ ...setup, data: { settings: NO_PIN_SETTINGS, ...setup.data } });

  function tapButton(label: string | RegExp): Promise<void> {
    return phone.tap(screen.getByLabelText(label));
  }

  function findStoredContact(contactName: string) {
    return phone.getStoredData().contacts.find(contact => contact.name === contactName);
  }

  await tapButton('Settings');
  await tapButton(/^People/);
  await tapButton(name === null ? 'Add' : new RegExp(`^${name},`));
  return { ...phone, tapButton, findStoredContact };
}

/** Types each value into the field whose label is its key. */
export function fillFields(valuesByLabel: Record<string, string>): void {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), value);
  }
}
