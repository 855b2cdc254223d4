import type { Unsubscribe } from './Unsubscribe';

/** The activity's window and lifecycle. Setters also apply to activities created later. */
export interface AppWindow {
  /** `false` while any other activity is in front, including a permission dialog. */
  isForeground(): boolean;
  onForegroundChange(handler: (isForeground: boolean) => void): Unsubscribe;
  /** Handlers run newest first, until one returns `true`. */
  onBackKey(handler: () => boolean): Unsubscribe;
  /** `heightDp` is measured from the top of the bottom safe-area inset, and is 0 when hidden. */
  onKeyboardHeightChange(handler: (heightDp: number) => void): Unsubscribe;
  setKeepAwake(isEnabled: boolean): void;
  /** Makes the status and navigation bar icons legible on a `background` page. */
  setSystemBarBackground(background: 'dark' | 'light'): void;
}
