import { screen } from '@testing-library/react-native';
import { DEFAULT_FIX } from '../../../dev/phone/PhoneConfig';
import type { PhoneSetup } from '../../../dev/presets/createInitialState';
import { ANNA, DAVID } from '../../../dev/presets/people';
import { fillFields, getButton, queryButton } from '../../support/screenQueries';
import { renderLocationSettings } from '../../support/settingsScreens';
import { createRequester } from '../../support/sharingFixtures';

const NO_REQUESTERS = { trustedRequesters: [] };

function openRequesterList(setup?: PhoneSetup) {
  return renderLocationSettings(setup, /^Trusted people/);
}

test('one tap on a face trusts that person', async () => {
  const phone = await openRequesterList({ data: NO_REQUESTERS });

  await phone.tapButtons('Add', 'David');

  expect(screen.getByRole('switch', { name: /^David.*Not tested yet/s })).toBeChecked();
});

test('a typed person is trusted, and saved as a contact without a tile', async () => {
  const phone = await openRequesterList({ data: NO_REQUESTERS });
  await phone.tapButtons('Add', 'Someone else');

  fillFields({ Name: ' Rosa ', 'Phone number': '202 555 0143' });
  await phone.tapButtons('Add');

  const { contacts, trustedRequesters } = phone.getStoredData();
  expect(contacts.at(-1)).toMatchObject({ name: 'Rosa', tilePosition: null });
  expect(trustedRequesters).toMatchObject([{ phone: '+12025550143', enabled: true }]);
  expect(screen.getByRole('heading', { name: 'Trusted people' })).toBeOnTheScreen();
});

test('typing the number of a trusted person adds no second record', async () => {
  const phone = await openRequesterList();
  const { contacts, trustedRequesters } = phone.getStoredData();
  await phone.tapButtons('Add', 'Someone else');

  fillFields({ Name: 'Annie', 'Phone number': ANNA.phone });
  await phone.tapButtons('Add');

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

  await phone.tapButtons('Add', 'Someone else', 'Use SOS number (202) 555-0143');

  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('+12025550143');
});

test('a person is saved switched off while notifications are refused', async () => {
  const phone = await openRequesterList({
    data: NO_REQUESTERS,
    state: { permissions: { notifications: false } },
  });

  await phone.tapButtons('Add', 'David', 'Continue');
  await phone.answerPrompt('permission', 'deny');
  await phone.tapButtons('OK');

  expect(phone.getStoredData().trustedRequesters).toMatchObject([
    { phone: DAVID.phone, enabled: false },
  ]);
});

test('a switch explains background location, then the battery exemption, before each request', async () => {
  const phone = await openRequesterList({
    data: { trustedRequesters: [createRequester(ANNA, false)] },
    state: { permissions: { backgroundLocation: false }, isBatteryExempt: false },
  });

  await phone.tapControl('switch');
  expect(screen.getByText(/while it is in a pocket/)).toBeOnTheScreen();
  await phone.tapButtons('Continue');
  await phone.answerPrompt('permission', 'allow');
  expect(screen.getByText(/Battery saving can delay/)).toBeOnTheScreen();
  await phone.tapButtons('Continue');

  expect(phone.getSurface()).toEqual({ kind: 'settings', page: 'battery_exemption' });
});

test('the guided test follows the request and its reply', async () => {
  const phone = await openRequesterList();
  await phone.tapButtons('Test Anna');

  await phone.receiveText(ANNA.phone, 'where');
  expect(screen.getByText('Sending the answer')).toBeOnTheScreen();
  await phone.advanceTime(DEFAULT_FIX.afterMs);
  expect(screen.getByText('Sent, with location')).toBeOnTheScreen();
  await phone.tapButtons('Back');

  expect(screen.getByText(/Last asked today at 14:25/)).toBeOnTheScreen();
});

test('a request that travels as an RCS chat leaves the person untested, and the screen says why', async () => {
  const phone = await openRequesterList();

  await phone.tapButtons('Test Anna');
  expect(screen.getByText(/travelled as an RCS chat/)).toBeOnTheScreen();
  expect(screen.getByText('Turn RCS chats off, then test again.')).toBeOnTheScreen();
  await phone.tapButtons('Back');

  expect(screen.getByText(/Not tested yet/)).toBeOnTheScreen();
});

test('removing a person also erases the time of their last request', async () => {
  const phone = await openRequesterList();
  await phone.receiveText(ANNA.phone, 'where');

  await phone.tapButtons('Remove Anna', 'Remove');

  expect(screen.getByText('Nobody can ask yet')).toBeOnTheScreen();
  expect(phone.getStoredData().sharingState.lastRequestByPhone).toEqual({});
});

test('a phone that cannot listen says so, and offers no Add', async () => {
  await openRequesterList({ state: { supportsIncomingSms: false } });

  expect(screen.getByText('Remote requests are unavailable')).toBeOnTheScreen();
  expect(queryButton('Add')).toBeNull();
});

test('a new keyword is saved normalised', async () => {
  const phone = await openRequesterList();
  await phone.tapButtons(/^Keyword/);

  fillFields({ 'Word to text': ' find  mum ' });
  await phone.tapButtons('Save');

  expect(getButton('Keyword, FIND MUM')).toBeOnTheScreen();
});
