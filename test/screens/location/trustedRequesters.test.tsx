import { fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_FIX } from '../../../dev/phone/PhoneConfig';
import type { PhoneSetup } from '../../../dev/presets/createInitialState';
import { ANNA, DAVID } from '../../../dev/presets/people';
import { createRequester } from '../../support/sharingFixtures';
import { openLocationSettings, tapButtons } from './navigation';

const NO_REQUESTERS = { trustedRequesters: [] };

async function openRequesterList(setup?: PhoneSetup) {
  const phone = await openLocationSettings(setup);
  await tapButtons(phone, /^Trusted people/);
  return phone;
}

function typeRecipient(name: string, phoneNumber: string): void {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent.changeText(screen.getByLabelText('Phone number'), phoneNumber);
}

test('one tap on a face trusts that person', async () => {
  const phone = await openRequesterList({ data: NO_REQUESTERS });

  await tapButtons(phone, 'Add', 'David');

  expect(screen.getByRole('switch', { name: /^David.*Not tested yet/s })).toBeChecked();
});

test('a typed person is trusted, and saved as a contact without a tile', async () => {
  const phone = await openRequesterList({ data: NO_REQUESTERS });
  await tapButtons(phone, 'Add', 'Someone else');

  typeRecipient(' Rosa ', '202 555 0143');
  await tapButtons(phone, 'Add');

  const { contacts, trustedRequesters } = phone.getStoredData();
  expect(contacts.at(-1)).toMatchObject({ name: 'Rosa', tilePosition: null });
  expect(trustedRequesters).toMatchObject([{ phone: '+12025550143', enabled: true }]);
  expect(screen.getByRole('heading', { name: 'Trusted people' })).toBeOnTheScreen();
});

test('typing the number of a trusted person adds no second record', async () => {
  const phone = await openRequesterList();
  const { contacts, trustedRequesters } = phone.getStoredData();
  await tapButtons(phone, 'Add', 'Someone else');

  typeRecipient('Annie', ANNA.phone);
  await tapButtons(phone, 'Add');

  expect(phone.getStoredData()).toMatchObject({ contacts, trustedRequesters });
});

test('a number that was typed for SOS is offered, not typed again', async () => {
  const sosRecipient = {
    id: 'typed',
    contactId: null,
    phone: '+12025550143',
    order: 0,
    sendSms: true,
    call: true,
  };
  const phone = await openRequesterList({ data: { sosRecipients: [sosRecipient] } });

  await tapButtons(phone, 'Add', 'Someone else', 'Use SOS number (202) 555-0143');

  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('+12025550143');
});

test('a person is saved switched off while notifications are refused', async () => {
  const phone = await openRequesterList({
    data: NO_REQUESTERS,
    state: { permissions: { notifications: false } },
  });

  await tapButtons(phone, 'Add', 'David', 'Continue');
  await phone.answerPrompt('permission', 'deny');
  await tapButtons(phone, 'OK');

  expect(phone.getStoredData().trustedRequesters).toMatchObject([
    { phone: DAVID.phone, enabled: false },
  ]);
});

test('a switch explains background location, then the battery exemption, before each request', async () => {
  const phone = await openRequesterList({
    data: { trustedRequesters: [createRequester(ANNA, false)] },
    state: { permissions: { backgroundLocation: false }, isBatteryExempt: false },
  });

  await phone.tap(screen.getByRole('switch'));
  expect(screen.getByText(/while it is in a pocket/)).toBeOnTheScreen();
  await tapButtons(phone, 'Continue');
  await phone.answerPrompt('permission', 'allow');
  expect(screen.getByText(/Battery saving can delay/)).toBeOnTheScreen();
  await tapButtons(phone, 'Continue');

  expect(phone.getSurface()).toEqual({ kind: 'settings', page: 'battery_exemption' });
});

test('the guided test follows the request and its reply', async () => {
  const phone = await openRequesterList();
  await tapButtons(phone, 'Test Anna');

  await phone.receiveText(ANNA.phone, 'where');
  expect(screen.getByText('Sending the answer')).toBeOnTheScreen();
  await phone.advanceTime(DEFAULT_FIX.afterMs);
  expect(screen.getByText('Sent, with location')).toBeOnTheScreen();
  await tapButtons(phone, 'Back');

  expect(screen.getByText(/Last asked today at 14:25/)).toBeOnTheScreen();
});

test('a request that travels as an RCS chat leaves the person untested, and the screen says why', async () => {
  const phone = await openRequesterList();

  await tapButtons(phone, 'Test Anna');
  expect(screen.getByText(/travelled as an RCS chat/)).toBeOnTheScreen();
  expect(screen.getByText('Turn RCS chats off, then test again.')).toBeOnTheScreen();
  await tapButtons(phone, 'Back');

  expect(screen.getByText(/Not tested yet/)).toBeOnTheScreen();
});

test('removing a person also erases the time of their last request', async () => {
  const phone = await openRequesterList();
  await phone.receiveText(ANNA.phone, 'where');

  await tapButtons(phone, 'Remove Anna', 'Remove');

  expect(screen.getByText('Nobody can ask yet')).toBeOnTheScreen();
  expect(phone.getStoredData().sharingState.lastRequestByPhone).toEqual({});
});

test('a phone that cannot listen says so, and offers no Add', async () => {
  await openRequesterList({ state: { supportsIncomingSms: false } });

  expect(screen.getByText('Remote requests are unavailable')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add' })).toBeNull();
});

test('a new keyword is saved normalised', async () => {
  const phone = await openRequesterList();
  await tapButtons(phone, /^Keyword/);

  fireEvent.changeText(screen.getByLabelText('Word to text'), ' find  mum ');
  await tapButtons(phone, 'Save');

  expect(screen.getByRole('button', { name: 'Keyword, FIND MUM' })).toBeOnTheScreen();
});
