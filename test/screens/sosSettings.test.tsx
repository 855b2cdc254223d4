import { act, screen } from '@testing-library/react-native';
import { ANNA, DAVID, PRIYA, TOM } from '../../dev/presets/people';
import type { AccessibleName } from '../support/accessibleNames';
import { renderSettings } from '../support/renderApp';
import { fillFields, getButton, queryButton } from '../support/screenQueries';
import { createRecipients } from '../support/sosHold';

function renderSosSettings(buttonName?: AccessibleName, data = {}) {
  return renderSettings({ data }, /^SOS,/, ...(buttonName ? [buttonName] : []));
}

async function addTypedNumber(input: string) {
  const phone = await renderSosSettings('Add a person');
  fillFields({ 'Or type a phone number': input });
  await phone.tapButtons('Add');
  return phone;
}

async function typeTemplate(text: string) {
  const phone = await renderSosSettings(/^SOS message/);
  fillFields({ 'Your own words': text });
  return phone;
}

test('a face adds that person last, to be texted and called', async () => {
  const phone = await renderSosSettings('Add a person');
  await phone.tapButtons('Tom');
  expect(phone.getStoredData().sosRecipients[3]).toMatchObject({
    contactId: TOM.id,
    phone: TOM.phone,
    order: 3,
    sendSms: true,
    call: true,
  });
});

test.each([
  ['(202) 555-0143', { phone: '+12025550143', contactId: null }],
  ['202 555 0105', { phone: TOM.phone, contactId: TOM.id }],
  ['911', { phone: '911', sendSms: false, call: true }],
])('the typed number %p is stored as %j', async (input, expected) => {
  expect((await addTypedNumber(input)).getStoredData().sosRecipients[3]).toMatchObject(expected);
});

test.each([
  ['555', /too short/],
  ['202-555-0101', 'SOS already alerts this number.'],
])('the typed number %p is refused and kept', async (input, expectedMessage) => {
  await addTypedNumber(input);
  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(screen.getByDisplayValue(input)).toBeVisible();
});

test('a full list offers no sixth person, and says why', async () => {
  await renderSosSettings(undefined, { sosRecipients: createRecipients() });
  expect(queryButton('Add a person')).toBeNull();
  expect(screen.getByText(/SOS can alert 5 people/)).toBeVisible();
});

test('a person can be moved to the front', async () => {
  const phone = await renderSosSettings(/Priya/);
  await phone.tapControl('radio', 'Number 1');
  expect(phone.getStoredData().sosRecipients).toMatchObject(
    [PRIYA, ANNA, DAVID].map(({ id }, order) => ({ contactId: id, order })),
  );
});

test("a person's last channel cannot be turned off", async () => {
  const phone = await renderSosSettings(/Priya/);
  await phone.tapControl('switch', 'Send a text');
  expect(screen.getByText(/needs one way to alert/)).toBeVisible();
  expect(phone.getStoredData().sosRecipients[2].sendSms).toBe(true);
});

test('a person is removed after a confirmation', async () => {
  const phone = await renderSosSettings(/David/);
  await phone.tapButtons('Remove from SOS', 'Remove');
  expect(getButton('2. Priya, Text only')).toBeVisible();
});

test('a mode that reaches nobody gets a warning', async () => {
  const phone = await renderSosSettings(undefined, { sosRecipients: createRecipients(['911']) });
  await phone.tapControl('radio', 'Text only');
  expect(screen.getByText('SOS would reach no one')).toBeVisible();
});

test("a new hold time shows on Home's button", async () => {
  const phone = await renderSosSettings();
  await phone.tapControl('radio', '5 seconds');
  await phone.pressHome();
  expect(getButton('SOS, Hold 5 seconds')).toBeVisible();
});

test('the preview and the part count follow the template', async () => {
  await typeTemplate('x'.repeat(120));
  expect(screen.getByText(/^HELP needed\. x{120} Location: https/)).toBeVisible();
  expect(screen.getByText(/as 4 joined texts/)).toBeVisible();
});

test('the template is saved as one line', async () => {
  const phone = await typeTemplate('  Key under\nthe pot. ');
  await phone.tapButtons('Save');
  expect(phone.getStoredData().sosSettings.messageTemplate).toBe('Key under the pot.');
});

test('a template of 121 characters is refused', async () => {
  await typeTemplate('x'.repeat(121));
  expect(screen.getByText(/Shorten it to 120/)).toBeVisible();
  expect(getButton('Save')).toBeDisabled();
});

test('the history shows what a past SOS sent', async () => {
  const phone = await renderSosSettings(/^SOS history/, { sosSettings: { mode: 'sms' } });
  await act(async () => phone.getServices().sos.startTest());
  await phone.advanceTime(1000);
  await phone.tapButtons('Back', 'Test: January 7, 2027, 14:25, SOS sent');
  expect(screen.getAllByText('Sent, with location')).toHaveLength(3);
});
