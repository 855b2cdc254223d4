import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp, type RenderedPhone } from '../support/renderApp';

async function touchButton(phone: RenderedPhone, name: string, { startX = 0, endX = startX } = {}) {
  const button = screen.getByRole('button', { name });
  fireEvent(button, 'responderGrant', { nativeEvent: { pageX: startX, pageY: 0 } });
  fireEvent(button, 'responderRelease', { nativeEvent: { pageX: endX, pageY: 0 } });
  await phone.advanceTime(0);
}

test('places no call on a double tap of a face', async () => {
  const phone = await renderApp();
  await touchButton(phone, 'Anna');
  await phone.advanceTime(200);
  await touchButton(phone, 'Call', { startX: 30 });
  expect(phone.log()).toEqual([]);
});

test('treats a long burst of bounces as one press', async () => {
  const phone = await renderApp();
  await touchButton(phone, 'Anna');
  for (let bounceCount = 0; bounceCount < 6; bounceCount += 1) {
    await phone.advanceTime(200);
    await touchButton(phone, 'Call');
  }
  expect(phone.log()).toEqual([]);
});

test('accepts a deliberate second tap', async () => {
  const phone = await renderApp();
  await touchButton(phone, 'Anna');
  await phone.advanceTime(400);
  await touchButton(phone, 'Call');
  expect(phone.log()).toMatchObject([{ kind: 'call' }]);
});

test('cancels a press that slides far away', async () => {
  const phone = await renderApp();
  await touchButton(phone, 'Anna', { endX: 150 });
  expect(screen.queryByRole('heading', { name: 'Anna' })).toBeNull();
});

test('leaves native gestures running when the button beside SOS is touched', async () => {
  await renderApp();
  const { onResponderGrant } = screen.getByRole('button', { name: 'Medical ID' }).props;
  const blocksNativeResponder = await act(async () =>
    onResponderGrant({ nativeEvent: { pageX: 0, pageY: 0 } }),
  );
  expect(blocksNativeResponder).toBe(false);
});

test('accepts a quickly repeated digit on the PIN keypad', async () => {
  const phone = await renderApp();
  await touchButton(phone, 'Settings');
  await phone.advanceTime(400);
  await touchButton(phone, '1');
  await touchButton(phone, '1');
  expect(screen.getByLabelText('2 digits entered')).toBeVisible();
});

describe('spoken names', () => {
  const data = { settings: { speaksButtonNames: true } };

  function listSpokenTexts(phone: RenderedPhone): string[] {
    return phone.getSpeech().map(({ text }) => text);
  }

  test('are off by default', async () => {
    const phone = await renderApp();
    await touchButton(phone, 'Anna');
    expect(listSpokenTexts(phone)).toEqual([]);
  });

  test('include the time and date for the clock', async () => {
    const phone = await renderApp({ data });
    await phone.tapButtons(/^It is/);
    expect(listSpokenTexts(phone)).toEqual(['It is 14:25, Thursday January 7']);
  });

  test('exclude the digits of the PIN', async () => {
    const phone = await renderApp({ data });
    await phone.tapButtons('Settings', '1');
    expect(listSpokenTexts(phone)).toEqual(['Settings']);
  });
});
