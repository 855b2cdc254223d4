import { screen } from '@testing-library/react-native';
import { CLICK_COUNTDOWN_SECONDS } from '../../src/constants/sos';
import { SECOND_MS } from '../../src/constants/time';
import { clickButton } from '../support/accessibilityClick';
import { renderApp } from '../support/renderApp';

async function renderAndClick(buttonName: string | RegExp) {
  const phone = await renderApp({
    state: { isStorageReadFailing: true, isReduceMotionEnabled: true },
  });
  await clickButton(phone, buttonName);
  return phone;
}

test('a setup screen does not open while the PIN cannot be read', async () => {
  await renderAndClick('Settings');
  expect(screen.getByText('The details could not be read')).toBeVisible();
});

test('a successful Retry leads to the PIN prompt', async () => {
  const phone = await renderAndClick('Settings');
  await phone.set({ isStorageReadFailing: false });
  await clickButton(phone, 'Retry');
  expect(screen.getByText('Enter the PIN')).toBeVisible();
});

test.each(['Your SOS list did not open', 'I am safe', 'Call 911'])(
  'the SOS status shows %p',
  async text => {
    const phone = await renderAndClick(/^SOS,/);
    await phone.advanceTime(CLICK_COUNTDOWN_SECONDS * SECOND_MS);
    expect(screen.getByText(text)).toBeVisible();
  },
);
