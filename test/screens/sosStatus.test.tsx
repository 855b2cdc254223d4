import { screen } from '@testing-library/react-native';
import { SIM_PATCHES } from '../../dev/phone/PhoneConfig';
import { ANNA, DAVID, PRIYA } from '../../dev/presets/people';
import { clickButton } from '../support/accessibilityClick';
import { renderApp } from '../support/renderApp';
import { createRecipients, listCalledPhones } from '../support/sosHold';

async function openStatus(setup?) {
  const phone = await renderApp({
    ...setup,
    state: { isReduceMotionEnabled: true, ...setup?.state },
  });
  await clickButton(phone, /^SOS,/);
  await phone.advanceTime(5000);
  return phone;
}

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

test('an accessibility click sends the SOS after a countdown', async () => {
  const phone = await openStatus({ state: { isScreenReaderEnabled: true } });
  expect(getHeading('Calling Anna')).toBeVisible();
  expect(screen.getAllByText('Sent, with location')).toHaveLength(3);
  expect(phone.getAnnouncements()).toContain('SOS starts in 5 seconds, unless you cancel');
});

test.each([
  ['Cancel', phone => clickButton(phone, 'Cancel')],
  ['the Back key', phone => phone.pressBack()],
])('%s ends the countdown', async (_name, cancelCountdown) => {
  const phone = await renderApp();
  await clickButton(phone, /^SOS,/);
  await cancelCountdown(phone);
  await phone.advanceTime(10_000);
  expect(phone.log()).toEqual([]);
});

describe('a text whose second part failed', () => {
  const setup = {
    data: { sosSettings: { messageTemplate: 'x'.repeat(120) } },
    state: { radioFaults: [{ to: PRIYA.phone, effect: 'failPart', partNumber: 2 }] },
  };

  test('shows as failed', async () => {
    await openStatus(setup);
    expect(screen.getByText('2 of 3 messages sent')).toBeVisible();
    expect(screen.getByText('Failed. Trying again')).toBeVisible();
  });

  test('is sent by Retry', async () => {
    const phone = await openStatus(setup);
    await phone.set({ radioFaults: [] });
    await clickButton(phone, 'Retry Priya');
    expect(screen.getByText('3 of 3 messages sent')).toBeVisible();
  });
});

test('an unconfirmed text is not counted as sent', async () => {
  const phone = await openStatus({
    data: { sosSettings: { mode: 'sms' } },
    state: { radioFaults: [{ effect: 'neverAnswer' }] },
  });
  await phone.advanceTime(70_000);
  expect(getHeading('Still trying to send')).toBeVisible();
  expect(screen.getByText('0 of 3 messages sent')).toBeVisible();
});

test.each([
  ['Texts are not allowed', { permissions: { sendSms: false } }],
  ['Calls are not allowed', { permissions: { phone: false } }],
  ['Location is not allowed', { permissions: { location: false } }],
  ['Location is off', { locationOn: false }],
  ['No signal', { signal: false }],
  ['No SIM card', SIM_PATCHES.none],
  ['Flight mode is on', { isAirplaneModeOn: true }],
  ['The phone cannot save', { isStorageWriteFailing: true }],
])('the status warns: %s', async (title, state) => {
  await openStatus({ state });
  expect(screen.getByText(title)).toBeVisible();
});

test('with nobody set up, one button opens the dialer with the emergency number', async () => {
  const phone = await openStatus({ data: { sosRecipients: [] }, state: { region: 'GB' } });
  await clickButton(phone, 'Call 999');
  expect(phone.getSurface()).toEqual({ kind: 'dialer', number: '999' });
});

test('an emergency number is never shown as called', async () => {
  const phone = await openStatus({
    data: { sosRecipients: createRecipients(['112']) },
    state: { region: 'DE' },
  });
  expect(getHeading('Press the green button to call 112')).toBeVisible();
  await phone.pressCallButton();
  expect(getHeading('A call is in progress')).toBeVisible();
});

test('while the dialer waits, the green button leads to the same number', async () => {
  const phone = await openStatus({ data: { sosSettings: { mode: 'sms' } } });
  await clickButton(phone, 'Call 911');
  await phone.pressBack();
  await clickButton(phone, 'Call now: 911');
  expect(phone.getSurface()).toEqual({ kind: 'dialer', number: '911' });
});

describe('after the first call', () => {
  async function openCountdown() {
    const phone = await openStatus();
    await phone.endCall();
    return phone;
  }

  test('the headline counts down', async () => {
    await (await openCountdown()).advanceTime(3000);
    expect(getHeading('Calling David in 17 seconds')).toBeVisible();
  });

  test('"Call next" does not wait', async () => {
    const phone = await openCountdown();
    await clickButton(phone, 'Call next: David');
    expect(listCalledPhones(phone)).toEqual([ANNA.phone, DAVID.phone]);
  });

  test('Stop ends the countdown', async () => {
    await clickButton(await openCountdown(), 'Stop');
    expect(getHeading('SOS sent')).toBeVisible();
  });

  test('a reply is shown', async () => {
    await (await openCountdown()).receiveText(ANNA.phone, 'ok');
    expect(screen.getByText('Anna replied')).toBeVisible();
  });
});

test.each([
  ['Yes, I am safe', 'SOS stopped'],
  ['No, I need help', 'Calling Anna'],
])('"I am safe" asks first, and %p leads to %p', async (answer, expectedHeading) => {
  const phone = await openStatus();
  await clickButton(phone, 'I am safe');
  await clickButton(phone, answer);
  expect(getHeading(expectedHeading)).toBeVisible();
});

test.each([
  ["Home's pill", phone => clickButton(phone, 'SOS is getting help')],
  ['the Home key', phone => phone.pressHome()],
  ['the countdown to the next call', phone => phone.endCall()],
  ['a restart of the process', phone => phone.kill().then(phone.openApp)],
])('after Back, %s shows the status again', async (_name, act) => {
  const phone = await openStatus();
  await clickButton(phone, 'Back');
  await act(phone);
  expect(screen.getByRole('button', { name: 'I am safe' })).toBeVisible();
});

test('after the SOS has ended, the Home key leads to Home', async () => {
  const phone = await openStatus({ data: { sosSettings: { mode: 'sms' } } });
  await phone.pressHome();
  expect(screen.getByRole('button', { name: 'More Apps' })).toBeVisible();
});
