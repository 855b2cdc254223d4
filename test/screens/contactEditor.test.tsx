import { screen } from '@testing-library/react-native';
import { ANNA, DAVID, HOME_PEOPLE, PRIYA, TOM } from '../../dev/presets/people';
import { renderApp } from '../support/renderApp';
import { fillFields } from '../support/screenQueries';
import { renderContactEditor } from '../support/settingsScreens';

const INVALID_VALUES = {
  Name: 'x'.repeat(41),
  'Phone number': '202 555 0143 ext. 7',
  Email: 'rosa.example.com',
};

describe('input', () => {
  test('pasted values are saved in their normal form', async () => {
    const phone = await renderContactEditor(null, { state: { region: 'GB' } });
    fillFields({ Name: ' Rosa ', 'Phone number': '0012025550143', Email: 'Rosa@Example.com ' });
    await phone.tapButtons('Save');
    expect(phone.findStoredContact('Rosa')).toMatchObject({
      phone: '+12025550143',
      email: 'rosa@example.com',
    });
    expect(screen.getByRole('heading', { name: 'People' })).toBeOnTheScreen();
  });

  test('each invalid field gets its own message, and keeps what was typed', async () => {
    const phone = await renderContactEditor(null);
    fillFields(INVALID_VALUES);
    await phone.tapButtons('Save');

    expect(screen.getByText(/This name has 41 characters/)).toBeOnTheScreen();
    expect(screen.getByText(/Extensions cannot be used/)).toBeOnTheScreen();
    expect(screen.getByText(/An email address needs an @/)).toBeOnTheScreen();
    for (const [label, value] of Object.entries(INVALID_VALUES)) {
      expect(screen.getByLabelText(label)).toHaveDisplayValue(value);
    }
  });

  test('editing a field clears only its own message', async () => {
    const phone = await renderContactEditor(null);
    fillFields(INVALID_VALUES);
    await phone.tapButtons('Save');
    fillFields({ Name: 'Rosa' });
    expect(screen.queryByText(/This name has/)).toBeNull();
    expect(screen.getByText(/Extensions cannot be used/)).toBeOnTheScreen();
  });

  test('after a failed write, the same draft can be saved again', async () => {
    const phone = await renderContactEditor(TOM.name);
    fillFields({ Name: 'Thomas' });
    await phone.set({ isStorageWriteFailing: true });
    await phone.tapButtons('Save');
    expect(screen.getByText('That was not saved')).toBeOnTheScreen();

    await phone.set({ isStorageWriteFailing: false });
    await phone.tapButtons('OK', 'Save');
    expect(phone.findStoredContact('Thomas')?.id).toBe(TOM.id);
  });

  test('leaving with changes asks first', async () => {
    const phone = await renderContactEditor(TOM.name);
    fillFields({ Name: 'Thomas' });
    await phone.pressBack();
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('tile map', () => {
  test('choosing a taken tile swaps the two people', async () => {
    const phone = await renderContactEditor(ANNA.name);
    await phone.tapControl('radio', 'Tom, tile 5');
    expect(screen.getByText('Tom will move to tile 1.')).toBeOnTheScreen();
    await phone.tapButtons('Swap', 'Save');
    expect([ANNA, TOM].map(({ name }) => phone.findStoredContact(name).tilePosition)).toEqual([
      4, 0,
    ]);
  });

  test('on a full Home, a new person displaces the tile’s owner without deleting them', async () => {
    const phone = await renderContactEditor(null);
    fillFields({ Name: 'Rosa' });
    await phone.tapControl('radio', 'Tom, tile 5');
    expect(screen.getByText(/Tom will leave Home/)).toBeOnTheScreen();
    await phone.tapButtons('Swap', 'Save');
    expect(['Rosa', 'Tom'].map(name => phone.findStoredContact(name).tilePosition)).toEqual([
      4,
      null,
    ]);
  });

  test('"Not on Home" frees the tile', async () => {
    const phone = await renderContactEditor(TOM.name);
    await phone.tapControl('radio', 'Not on Home');
    await phone.tapButtons('Save');
    expect(phone.findStoredContact(TOM.name).tilePosition).toBeNull();
  });
});

describe('SOS and sharing', () => {
  test('the switch makes a new person the last SOS recipient', async () => {
    const phone = await renderContactEditor(null);
    fillFields({ Name: 'Rosa', 'Phone number': '(202) 555-0143' });
    await phone.tapControl('switch', 'Alert in an SOS');
    await phone.tapButtons('Save');
    expect(phone.getStoredData().sosRecipients[3]).toMatchObject({
      contactId: phone.findStoredContact('Rosa').id,
      phone: '+12025550143',
      order: 3,
    });
  });

  test('the switch starts on when first run opens the editor', async () => {
    const phone = await renderApp({
      preset: 'fresh',
      data: { settings: { firstRunStep: 'sosRecipient' } },
    });
    await phone.tapButtons('Add a person');
    fillFields({ Name: 'Rosa', 'Phone number': '(202) 555-0143' });
    await phone.tapButtons('Save');
    expect(phone.getStoredData().sosRecipients).toMatchObject([{ phone: '+12025550143' }]);
  });

  test('the switch requires a phone number', async () => {
    const phone = await renderContactEditor(null);
    fillFields({ Name: 'Rosa' });
    await phone.tapControl('switch', 'Alert in an SOS');
    await phone.tapButtons('Save');
    expect(screen.getByText('Enter a phone number.')).toBeOnTheScreen();
  });

  test('with 5 recipients, the limit replaces the switch', async () => {
    const sosRecipients = HOME_PEOPLE.slice(0, 5).map(({ id, phone }, order) => ({
      id,
      contactId: id,
      phone,
      order,
      sendSms: true,
      call: true,
    }));
    await renderContactEditor(null, { data: { sosRecipients } });
    expect(screen.getByText(/SOS already has 5 people/)).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('a number that SOS has under another name is not offered again', async () => {
    await renderContactEditor(null);
    fillFields({ 'Phone number': ANNA.phone });
    expect(screen.getByText(/SOS already alerts this number/)).toBeOnTheScreen();
  });

  test('removing a number says what it affects, and changes nothing if declined', async () => {
    const phone = await renderContactEditor(ANNA.name);
    const storedData = phone.getStoredData();
    fillFields({ 'Phone number': '' });
    await phone.tapButtons('Save');
    expect(
      screen.getByText(/SOS will no longer alert Anna.*ask where this phone is/s),
    ).toBeOnTheScreen();
    await phone.tapButtons('Keep editing');
    expect(phone.getStoredData()).toEqual(storedData);
  });

  test('a delete says what it affects, and then removes every reference', async () => {
    const phone = await renderContactEditor(ANNA.name);
    await phone.tapButtons('Delete this person');
    expect(
      screen.getByText(/SOS will no longer alert Anna.*ask where this phone is/s),
    ).toBeOnTheScreen();
    await phone.tapButtons('Delete');

    expect(phone.findStoredContact(ANNA.name)).toBeUndefined();
    expect(phone.getStoredData()).toMatchObject({
      sosRecipients: [{ phone: DAVID.phone }, { phone: PRIYA.phone }],
      trustedRequesters: [],
    });
  });
});
