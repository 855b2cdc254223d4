import { AccessibilityInfo } from 'react-native';
import { createFeedback } from '../../src/native/feedback';

jest.mock('../../src/native/specs/NativeFeedback', () => ({}));

const feedback = createFeedback({
  startTimer: (delayMs, callback) => setTimeout(callback, delayMs),
});

let events;

beforeEach(() => {
  jest.useFakeTimers();
  events = [];
  AccessibilityInfo.sendAccessibilityEvent = (_view, eventType) => events.push(eventType);
  AccessibilityInfo.announceForAccessibility = text => events.push(text);
});

test('waits for Android to attach a view before focusing it', () => {
  feedback.setAccessibilityFocus({ isConnected: true });
  expect(events).toEqual([]);

  jest.runAllTimers();
  expect(events).toEqual(['focus']);
});

test('does not focus a view that was unmounted during the delay', () => {
  const view = { isConnected: true };
  feedback.setAccessibilityFocus(view);
  view.isConnected = false;

  jest.runAllTimers();
  expect(events).toEqual([]);
});

test('keeps an announcement after the focus change that preceded it', () => {
  feedback.setAccessibilityFocus({ isConnected: true });
  feedback.announceForAccessibility('SOS in 5 seconds');

  jest.runAllTimers();
  expect(events).toEqual(['focus', 'SOS in 5 seconds']);
});
