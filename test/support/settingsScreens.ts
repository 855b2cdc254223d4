import type { PhoneSetup } from '../../dev/presets/createInitialState';
import { en } from '../../src/i18n/en';
import { matchTitle, type AccessibleName } from './accessibleNames';
import { renderSettings, type RenderedPhone } from './renderApp';

export function renderSafetyCheck(setup?: PhoneSetup): Promise<RenderedPhone> {
  return renderSettings(setup, /^Safety check/);
}

export function renderLocationSettings(
  setup?: PhoneSetup,
  ...buttonNames: AccessibleName[]
): Promise<RenderedPhone> {
  return renderSettings(setup, matchTitle(en.settings.location.title), ...buttonNames);
}

/** Opens the editor from People: for the contact called `name`, or for a new one if it is `null`. */
export async function renderContactEditor(name: string | null, setup?: PhoneSetup) {
  const phone = await renderSettings(
    setup,
    /^People/,
    name === null ? 'Add' : new RegExp(`^${name},`),
  );

  function findStoredContact(contactName: string) {
    return phone.getStoredData().contacts.find(contact => contact.name === contactName);
  }

  return { ...phone, findStoredContact };
}
