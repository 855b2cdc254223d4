import { fireEvent, screen } from '@testing-library/react-native';
import { NO_PIN_SETTINGS } from '../../dev/presets/samplePin';
import { CLICK_COUNTDOWN_SECONDS, OPEN_EVENT_MAX_AGE_MS } from '../../src/constants/sos';
import { MINUTE_MS, SECOND_MS } from '../../src/constants/time';
import { clickButton } from '../support/accessibilityClick';
import { renderApp } from '../support/renderApp';

const ENDED_PILL = 'Show my last SOS';

/** Starts an SOS in `mode`, then clicks each of `buttonNames`. */
async function startSosAndClick(mode: string, ...buttonNames: string[]) {
  const phone = await renderApp({
    data: { settings: NO_PIN_SETTINGS, sosSettings: { mode } },
    state: { isReduceMotionEnabled: true },
  });
  await clickButton(phone, /^SOS,/);
  await phone.advanceTime(CLICK_COUNTDOWN_SECONDS * SECOND_MS);
  for (const name of buttonNames) {
    await clickButton(phone, name);
  }
  return phone;
}

async function editFormDuringSosCall() {
  const phone = await startSosAndClick('both', 'Medical ID', 'Edit');
  fireEvent.changeText(screen.getByDisplayValue('Edith Example'), 'Edith Rose');
  return phone;
}

test('the countdown closes a dialog that would cover Stop', async () => {
  const phone = await startSosAndClick('both', 'I am safe');
  await phone.endCall();
  expect(screen.getByRole('button', { name: 'Stop' })).toBeVisible();
});

test.each(['endCall', 'pressHome'])(
  '%s shows the status over a form with changes',
  async command => {
    const phone = await editFormDuringSosCall();
    await phone[command]();
    expect(screen.getByRole('button', { name: 'I am safe' })).toBeVisible();
  },
);

test('a form keeps its changes behind the status', async () => {
  const phone = await editFormDuringSosCall();
  await phone.endCall();
  await clickButton(phone, 'Back');
  expect(screen.getByDisplayValue('Edith Rose')).toBeVisible();
});

describe('after an SOS has ended', () => {
  test('a pill on Home leads to "I am safe"', async () => {
    await startSosAndClick('sms', 'Back', ENDED_PILL, 'I am safe', 'Yes, I am safe');
    expect(screen.getByText('“I am safe” sent to 3 of 3 people')).toBeVisible();
  });

  test('"I am safe" removes the pill', async () => {
    await startSosAndClick('sms', 'I am safe', 'Yes, I am safe', 'Back');
    expect(screen.queryByText(ENDED_PILL)).toBeNull();
  });

  test('the pill goes after an hour', async () => {
    const phone = await startSosAndClick('sms', 'Back');
    await phone.advanceTime(OPEN_EVENT_MAX_AGE_MS + MINUTE_MS);
    expect(screen.queryByText(ENDED_PILL)).toBeNull();
  });
});
