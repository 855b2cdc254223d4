import { ANNA, DAVID, TOM } from '../../../dev/presets/people';
import { HOUR_MS } from '../../../src/constants/time';
import { updateReferences } from '../../../src/services/contacts/contactReferences';
import {
  addSosRecipient,
  removeSosRecipient,
  setSosRecipientChannels,
} from '../../../src/services/sos/sosRecipients';
import {
  createRecipients,
  getStoredEvent,
  listCalledPhones,
  startSos,
} from '../../support/sosHold';

const CORRECTED_PHONE = '+12025550199';

/** Applies `update` while every alert has failed, then lets the SOS run to its end. */
async function runSosWithUpdate(update) {
  const phone = await startSos({ state: { signal: false, callDurationMs: 5000 } });
  await phone.getServices().store.commit(update);
  await phone.set({ signal: true });
  await phone.advanceTime(HOUR_MS);
  return phone;
}

function listUsedChannels(phone, number: string): string[] {
  const entries = phone.log().filter(({ to, outcome }) => to === number && outcome !== 'failed');
  return [...new Set<string>(entries.map(({ kind }) => kind))];
}

function correctDavidsPhone(data) {
  return updateReferences(data, { ...DAVID, phone: CORRECTED_PHONE });
}

test.each([
  ['removed', removeSosRecipient('sos-david'), []],
  ['corrected', correctDavidsPhone, []],
  [
    'set to call only',
    setSosRecipientChannels('sos-david', { sendSms: false, call: true }),
    ['call'],
  ],
  [
    'set to text only',
    setSosRecipientChannels('sos-david', { sendSms: true, call: false }),
    ['text'],
  ],
])(
  'a number that is %s during an SOS gets only what still applies',
  async (_name, update, expected) => {
    const phone = await runSosWithUpdate(update);
    expect(listUsedChannels(phone, DAVID.phone)).toEqual(expected);
  },
);

test('a corrected number takes over the failed alert and the calls', async () => {
  const phone = await runSosWithUpdate(correctDavidsPhone);
  expect(listUsedChannels(phone, CORRECTED_PHONE)).toEqual(['text', 'call']);
});

test('a person who is added during an SOS is not sent its alert', async () => {
  const phone = await runSosWithUpdate(addSosRecipient({ contactId: TOM.id, phone: TOM.phone }));
  expect(listUsedChannels(phone, TOM.phone)).not.toContain('text');
});

test('Retry sends nothing to a removed number', async () => {
  const phone = await runSosWithUpdate(removeSosRecipient('sos-david'));
  phone.getServices().sos.retryMessage({ kind: 'alert', phone: DAVID.phone });
  await phone.advanceTime(HOUR_MS);
  expect(listUsedChannels(phone, DAVID.phone)).toEqual([]);
});

test('restored records of the same people continue the SOS', async () => {
  const phone = await runSosWithUpdate(() => ({ sosRecipients: createRecipients([ANNA.phone]) }));
  expect(listUsedChannels(phone, ANNA.phone)).toEqual(['text', 'call']);
});

test('removing the person who was called last skips nobody', async () => {
  const sosRecipients = createRecipients([ANNA.phone, DAVID.phone, TOM.phone]);
  const phone = await startSos({ data: { sosRecipients } });
  await phone.getServices().store.commit(removeSosRecipient(sosRecipients[0].id));
  await phone.endCall();
  await phone.advanceTime(20_000);
  expect(listCalledPhones(phone)).toEqual([ANNA.phone, DAVID.phone]);
});

test('a change of people leaves the record of an ended SOS alone', async () => {
  const phone = await startSos({ data: { sosSettings: { mode: 'call' } } });
  await phone.advanceTime(HOUR_MS);
  const expected = getStoredEvent(phone);
  await phone.getServices().store.commit(() => ({ sosRecipients: [] }));
  await phone.advanceTime(0);
  expect(getStoredEvent(phone)).toEqual(expected);
});
