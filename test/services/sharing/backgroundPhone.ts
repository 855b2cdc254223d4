import type { PhoneSetup } from '../../../dev/presets/createInitialState';
import { startPhone, type TestPhone } from '../../support/startPhone';

/** A phone on which the app has run once, and now has its screen off and the process dead. */
export async function startBackgroundPhone(setup?: PhoneSetup): Promise<TestPhone> {
  const phone = await startPhone(setup);
  await phone.kill();
  return phone;
}

export function listRecipients(phone: TestPhone): string[] {
  return phone.getTexts().map(({ to }) => to);
}

/** Oldest first. */
export function listLogOutcomes(phone: TestPhone): string[] {
  return phone
    .getStoredData()
    .locationSends.map(({ outcome }) => outcome)
    .reverse();
}

/** The `HH:mm` of each text, in the phone's current time zone. */
export function listSendTimes(phone: TestPhone): string[] {
  const { timeZone } = phone.getState();
  const format = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' });
  return phone.getTexts().map(({ at }) => format.format(at));
}
