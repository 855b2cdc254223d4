import { HOME_PEOPLE } from '../../dev/presets/people';
import type { PhoneSetup } from '../../dev/presets/createInitialState';
import { getCurrentEvent } from '../../src/services/sos/eventQueries';
import { startPhone, type TestPhone } from './startPhone';

export const HOLD_MS = 3000;

/** Resolves at the instant at which the hold completes. */
export async function holdSos(phone: TestPhone): Promise<void> {
  const { sos } = phone.getServices();
  await phone.runTask(() => sos.handleTouchDown('button'));
  await phone.advanceTime(HOLD_MS);
  await phone.runTask(() => sos.handleTouchUp('button'));
}

export async function startSos(setup?: PhoneSetup): Promise<TestPhone> {
  const phone = await startPhone(setup);
  await holdSos(phone);
  return phone;
}

export function createRecipients(phones = HOME_PEOPLE.slice(0, 5).map(({ phone }) => phone)) {
  return phones.map((phone, order) => ({
    id: `recipient-${order}`,
    contactId: null,
    phone,
    order,
    sendSms: true,
    call: true,
  }));
}

export function getStoredEvent(phone: TestPhone) {
  return getCurrentEvent(phone.getStoredData());
}

export function listSentTexts(phone: TestPhone) {
  return phone.getTexts().filter(({ outcome }) => outcome === 'sent');
}

export function listCalledPhones(phone: TestPhone): string[] {
  return phone.getCalls().map(({ to }) => to);
}
