import { screen } from '@testing-library/react-native';
import { DEFAULT_FIX, type PhonePatch } from '../../../dev/phone/PhoneConfig';
import { DAVID } from '../../../dev/presets/people';
import { HOUR_MS, SECOND_MS } from '../../../src/constants/time';
import { renderApp } from '../../support/renderApp';
import { fillFields, getButton } from '../../support/screenQueries';
import { SAMPLE_MAP_LINK } from '../../support/sharingFixtures';

async function openPreview(state?: PhonePatch) {
  const phone = await renderApp({ state });
  await phone.tapButtons('Send My Location', 'David');
  await phone.advanceTime(DEFAULT_FIX.afterMs);
  return phone;
}

test('the text that is sent is the preview, with the chosen note', async () => {
  const expectedBody = `Please pick me up. My location: ${SAMPLE_MAP_LINK} (within 12 m, 14:25).`;
  const phone = await openPreview();

  await phone.tapControl('radio', 'Please pick me up');
  expect(screen.getByTestId('message-body')).toHaveTextContent(expectedBody);
  await phone.tapButtons('Send');

  expect(phone.getTexts()).toMatchObject([{ to: DAVID.phone, body: expectedBody }]);
  expect(screen.getByText('Sent to David')).toBeOnTheScreen();
});

test('progress shows while locating, and Send waits for it', async () => {
  const phone = await openPreview({ fix: { ...DEFAULT_FIX, afterMs: 15 * SECOND_MS } });

  await phone.tapButtons('Send');

  expect(screen.getByText('Finding where you are')).toBeOnTheScreen();
  expect(phone.getTexts()).toEqual([]);
});

test('a preview that was left open locates again', async () => {
  const phone = await openPreview();
  await phone.turnScreenOff();
  await phone.set({ fix: { ...DEFAULT_FIX, lat: 40 } });
  await phone.advanceTime(HOUR_MS);

  await phone.resumeApp();
  await phone.advanceTime(DEFAULT_FIX.afterMs);

  expect(screen.getByText(/query=40\.00000/)).toBeOnTheScreen();
  expect(phone.getDeviceCallCount('location.getFix')).toBe(2);
});

test('Retry after a failure replaces the failed log entry', async () => {
  const phone = await openPreview({ signal: false });
  await phone.tapButtons('Send');
  expect(screen.getByText(/There is no signal/)).toBeOnTheScreen();

  await phone.set({ signal: true });
  await phone.tapButtons('Retry');

  expect(phone.getStoredData().locationSends).toMatchObject([
    { reason: 'manual', outcome: 'sent' },
  ]);
});

test('a send without a result from the radio is not shown as sent', async () => {
  const phone = await openPreview({ radioFaults: [{ effect: 'neverAnswer' }] });

  await phone.tapButtons('Send');
  await phone.advanceTime(31 * SECOND_MS);

  expect(screen.getByText('It may not have been sent')).toBeOnTheScreen();
});

test('Send asks for a missing SMS permission, then sends', async () => {
  const phone = await openPreview({ permissions: { sendSms: false, receiveSms: false } });

  await phone.tapButtons('Send');
  await phone.answerPrompt('permission', 'allow');

  expect(phone.getTexts()).toMatchObject([{ outcome: 'sent' }]);
});

test('turning location on from the preview finds the position', async () => {
  const phone = await openPreview({ locationOn: false });

  await phone.tapButtons('Turn on');
  await phone.set({ locationOn: true });
  await phone.answerPrompt('settings', null);
  await phone.advanceTime(DEFAULT_FIX.afterMs);

  expect(screen.getByText(SAMPLE_MAP_LINK, { exact: false })).toBeOnTheScreen();
});

test('a text sent without a position is logged as no_fix', async () => {
  const phone = await openPreview({ locationOn: false });

  await phone.tapButtons('Send anyway');

  expect(phone.getTexts()[0].body).toContain('location unavailable');
  expect(phone.getStoredData().locationSends).toMatchObject([{ outcome: 'no_fix' }]);
});

test('a typed number is normalised, and Done returns to Home without a question', async () => {
  const phone = await renderApp();
  await phone.tapButtons('Send My Location', 'Type a number');

  fillFields({ 'Phone number': '(202) 555-0143' });
  await phone.tapButtons('Next');
  await phone.advanceTime(DEFAULT_FIX.afterMs);
  await phone.tapButtons('Send', 'Done');

  expect(phone.getTexts()).toMatchObject([{ to: '+12025550143' }]);
  expect(getButton('Medical ID')).toBeOnTheScreen();
});

test('a typed emergency number is refused with its cause', async () => {
  const phone = await renderApp();
  await phone.tapButtons('Send My Location', 'Type a number');

  fillFields({ 'Phone number': '911' });
  await phone.tapButtons('Next');

  expect(screen.getByText(/cannot get text messages/)).toBeOnTheScreen();
});
