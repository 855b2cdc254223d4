import { AccessibilityInfo } from 'react-native';
import type { Feedback } from '../device/Feedback';
import NativeFeedback from './specs/NativeFeedback';

export function createFeedback(): Feedback {
  return {
    vibrate: durationMs => NativeFeedback.vibrate(durationMs),
    speak: (text, locale) => NativeFeedback.speak(text, locale),
    stopSpeaking: () => NativeFeedback.stopSpeaking(),
    announceForAccessibility: text => AccessibilityInfo.announceForAccessibility(text),
    setAccessibilityFocus: view => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  };
}
