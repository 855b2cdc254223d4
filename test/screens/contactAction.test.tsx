import { screen } from '@testing-library/react-native';
import { SIM_PATCHES, type PhonePatch } from '../../dev/phone/PhoneConfig';
import { TOM } from '../../dev/presets/people';
import { createSamplePreset } from '../../dev/presets/sample';
import type { Contact } from '../../src/storage/records/contact';
import { renderApp } from '../support/renderApp';
import { listButtonNames } from '../support/screenQueries';

async function openContactAction(
  changes: Partial<Contact> = {},
  state: PhonePatch = {},
  settings = {},
) {
  const contacts = createSamplePreset().data.contacts.map(contact =>
    contact.id === TOM.id ? { ...contact, ...changes } : contact,
  );
  const phone = await renderApp({ data: { contacts, settings }, state });
  await phone.tapButtons(TOM.name);
  return phone;
}

test.each([
  [{}, ['Call', 'Message', 'Email', 'Back']],
  [{ email: null }, ['Call', 'Message', 'Back']],
  [{ phone: null }, ['Email', 'Back']],
  [{ phone: '116117' }, ['Call', 'Email', 'Back']],
  [{ phone: null, email: null }, ['Edit', 'Back']],
])('a contact with %j has the buttons %j', async (changes, expectedLabels) => {
  await openContactAction(changes);
  expect(listButtonNames()).toEqual(expectedLabels);
});

test('Call dials at once, on the chosen SIM and without the speaker', async () => {
  const phone = await openContactAction({}, SIM_PATCHES.dualAskEveryTime, { simSubscriptionId: 2 });
  await phone.tapButtons('Call');
  expect(phone.getCalls()).toMatchObject([{ to: TOM.phone, subscriptionId: 2, useSpeaker: false }]);
});

test.each([
  ['for an emergency number', '911', {}],
  ['without the phone permission', TOM.phone, { permissions: { phone: false } }],
])('%s, Call opens the dialer as the screen says', async (_description, number, state) => {
  const phone = await openContactAction({ phone: number }, state);
  expect(screen.getByText('Tap Call, then the next green button.')).toBeVisible();
  await phone.tapButtons('Call');
  expect(phone.log()).toMatchObject([{ kind: 'dialer', to: number }]);
});

test.each([
  ['Message', 'sms', TOM.phone],
  ['Email', 'email', TOM.email],
])('%s opens the composer with the recipient', async (label, channel, to) => {
  const phone = await openContactAction();
  await phone.tapButtons(label);
  expect(phone.getSurface()).toEqual({ kind: 'composer', channel, to });
});

test.each([
  ['Call', 'dialer', 'The call did not start'],
  ['Message', 'sms', 'Messages did not open'],
  ['Email', 'email', 'Email did not open'],
])('%s reports a missing %s app', async (label, missingApp, expectedTitle) => {
  const phone = await openContactAction({}, { missingSystemApps: [missingApp] });
  await phone.tapButtons(label);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
