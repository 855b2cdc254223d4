import { DeviceEventEmitter } from 'react-native';
import { createAppWindow } from '../../src/native/appWindow';

jest.mock('../../src/native/specs/NativeWindow', () => ({}));

test.each([
  ['keyboardDidShow', 280, 280],
  ['keyboardDidShow', -24, 0],
  ['keyboardDidHide', 0, 0],
])('reports %s with height %d as %d', (eventName, height, expected) => {
  const handler = jest.fn();
  const unsubscribe = createAppWindow().onKeyboardHeightChange(handler);
  DeviceEventEmitter.emit(eventName, { endCoordinates: { height } });
  unsubscribe();
  expect(handler.mock.calls).toEqual([[expected]]);
});

test('the newest Back handler consumes the key', () => {
  const handlers = [jest.fn(() => true), jest.fn(() => true)];
  handlers.forEach(handler => createAppWindow().onBackKey(handler));
  DeviceEventEmitter.emit('hardwareBackPress');
  expect(handlers.map(handler => handler.mock.calls.length)).toEqual([0, 1]);
});
