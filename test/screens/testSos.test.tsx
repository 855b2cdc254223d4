import { screen } from '@testing-library/react-native';
import { SECOND_SIM, SIM_PATCHES } from '../../dev/phone/PhoneConfig';
import { ANNA } from '../../dev/presets/people';
import { MINUTE_MS } from '../../src/constants/time';
import { ANNA_AND_EMERGENCY_RECIPIENTS, FINDING_SETUPS } from '../support/findingSetups';
import { queryButton } from '../support/screenQueries';
import { renderSafetyCheck } from '../support/settingsScreens';
import { holdSos } from '../support/sosHold';

const DATA = { sosRecipients: ANNA_AND_EMERGENCY_RECIPIENTS };

async function sendTestSos(phone, buttonName = 'Send a test SOS') {
  await phone.tapButtons(buttonName, 'Send the test');
  await phone.advanceTime(MINUTE_MS);
}

test('a test sends a marked SMS and never dials the emergency number', async () => {
  const phone = await renderSafetyCheck({ data: DATA });

  await sendTestSos(phone);

  expect(phone.log()).toMatchObject([
    { kind: 'text', to: ANNA.phone, body: expect.stringMatching(/^TEST/) },
  ]);
});

test('nothing is sent until the test is confirmed', async () => {
  const phone = await renderSafetyCheck({ data: DATA });

  await phone.tapButtons('Send a test SOS');
  await phone.advanceTime(MINUTE_MS);

  expect(screen.getByText('Never called in a test')).toBeOnTheScreen();
  expect(phone.log()).toEqual([]);
});

test('a test uses the chosen SIM', async () => {
  const phone = await renderSafetyCheck({ data: DATA, state: SIM_PATCHES.dualAskEveryTime });
  await phone.tapButtons(/^SIM for/);
  await phone.tapControl('radio', 'SIM 2: Work');

  await sendTestSos(phone);

  expect(phone.getTexts()).toMatchObject([{ subscriptionId: SECOND_SIM.subscriptionId }]);
});

test('no test is offered when SOS has only an emergency number', async () => {
  await renderSafetyCheck(FINDING_SETUPS.emergencyNumbersOnly);

  expect(queryButton('Send a test SOS')).toBeNull();
});

test('no test can be sent during a real SOS', async () => {
  const phone = await renderSafetyCheck({ state: { fix: null } });
  await holdSos(phone);
  await phone.pressBack();

  await phone.tapButtons('Send a test SOS');

  expect(screen.getByText('An SOS is still going on')).toBeOnTheScreen();
  expect(queryButton('Send the test')).toBeNull();
});

test('an SMS that the network rejected is a finding until a test succeeds', async () => {
  const phone = await renderSafetyCheck({
    data: DATA,
    state: { radioFaults: [{ effect: 'fail' }] },
  });
  await sendTestSos(phone);
  await phone.pressBack();
  await phone.set({ radioFaults: [] });

  await sendTestSos(phone, 'Fix: An SOS text did not go out');
  await phone.pressBack();

  expect(screen.getByText('No problems found.')).toBeOnTheScreen();
});
