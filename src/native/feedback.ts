import { AccessibilityInfo } from 'react-native';
import type { Clock } from '../device/Clock';
import type { Feedback } from '../device/Feedback';
import NativeFeedback from './specs/NativeFeedback';

/** An effect runs before Android has attached its view, which drops accessibility events. */
const FOCUS_DELAY_MS = 300;

export function createFeedback(clock: Clock): Feedback {
  return {
    vibrate: durationMs => NativeFeedback.vibrate(durationMs),
    speak: (text, locale) => NativeFeedback.speak(text, locale),
    stopSpeaking: () => NativeFeedback.stopSpeaking(),
    announceForAccessibility(text) {
      // Delayed too, because a later focus change would interrupt the announcement.
      clock.startTimer(FOCUS_DELAY_MS, () => AccessibilityInfo.announceForAccessibility(text));
    },
    setAccessibilityFocus(view) {
      clock.startTimer(FOCUS_DELAY_MS, () => {
        if (view.isConnected) {
          AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
        }
      });
    },
  };
}
