import type { Feedback } from '../../../src/device/Feedback';
import type { PhoneSystem } from '../system/PhoneSystem';

export function createFeedback({ runtime, appendHistory }: PhoneSystem): Feedback {
  return {
    vibrate: durationMs => appendHistory('vibrations', durationMs),
    speak(text, locale) {
      appendHistory('speech', { text, locale });
      runtime.setState({ currentSpeech: text });
    },
    stopSpeaking: () => runtime.setState({ currentSpeech: null }),
    announceForAccessibility: text => appendHistory('announcements', text),
    setAccessibilityFocus(view) {
      // A browser's screen reader follows the input focus, which a heading takes only with this.
      if ('tabIndex' in view && view.tabIndex !== 0) {
        view.tabIndex = -1;
      }
      view.focus();
    },
  };
}
