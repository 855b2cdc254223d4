import { createDialer } from '../../src/native/dialer';
import NativeDialer from '../../src/native/specs/NativeDialer';
import { createEventEmitter } from './eventEmitter';

jest.mock('../../src/native/specs/NativeDialer', () => ({
  placeCall: jest.fn(),
  openDialer: jest.fn(),
}));

const dialer = createDialer();

function placeCall() {
  return dialer.call('+12025550101', { useSpeaker: true, subscriptionId: 2 });
}

test('places the call on the speaker with the selected SIM', async () => {
  NativeDialer.placeCall.mockResolvedValue(null);
  expect(await placeCall()).toBe('placed');
  expect(NativeDialer.placeCall).toHaveBeenCalledWith('+12025550101', true, 2);
});

test.each([
  [true, 'dialer_opened'],
  [false, 'failed'],
])('after a refused call, a dialer result of %s resolves %s', async (isOpened, expected) => {
  NativeDialer.placeCall.mockRejectedValue(new Error('SecurityException'));
  NativeDialer.openDialer.mockResolvedValue(isOpened);
  expect(await placeCall()).toBe(expected);
});

test('reports call states by name until the handler unsubscribes', () => {
  NativeDialer.onCallStateChange = createEventEmitter();
  const handler = jest.fn();
  const unsubscribe = dialer.onCallStateChange(handler);
  [1, 2, 0].forEach(NativeDialer.onCallStateChange.emit);
  unsubscribe();
  NativeDialer.onCallStateChange.emit(2);
  expect(handler.mock.calls.flat()).toEqual(['ringing', 'offhook', 'idle']);
});
