import type { HostInstance } from 'react-native';

/** Haptic, speech and screen reader output. Each method is a no-op where unsupported. */
export interface Feedback {
  vibrate(durationMs: number): void;
  /** Interrupts any current speech. `locale` is a BCP 47 tag. */
  speak(text: string, locale: string): void;
  stopSpeaking(): void;
  announceForAccessibility(text: string): void;
  setAccessibilityFocus(view: HostInstance): void;
}
