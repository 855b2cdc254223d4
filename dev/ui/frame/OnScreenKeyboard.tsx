import { useEffect, type RefObject } from 'react';
import { usePhone, useRuntimeState } from '../usePhone';

const KEYBOARD_HEIGHT_DP = 260;
const KEY_ROWS = ['1234567890', 'qwertyuiop', 'asdfghjkl', 'zxcvbnm', ' '];

/** Focus is polled, because a field that is removed or hidden fires no `focusout`. */
const FOCUS_POLL_INTERVAL_MS = 100;

function findFocusedField(appWindow: HTMLElement | null): HTMLElement | null {
  return appWindow?.querySelector('input:focus, textarea:focus') ?? null;
}

/** Occupies a keyboard's height. Input comes from the host's keyboard. */
export function OnScreenKeyboard({
  appWindowRef,
}: {
  appWindowRef: RefObject<HTMLElement | null>;
}) {
  const { setKeyboardHeight } = usePhone();
  const height = useRuntimeState(runtime => runtime.keyboardHeightDp);

  useEffect(() => {
    const intervalId = setInterval(
      () => setKeyboardHeight(findFocusedField(appWindowRef.current) ? KEYBOARD_HEIGHT_DP : 0),
      FOCUS_POLL_INTERVAL_MS,
    );
    return () => {
      clearInterval(intervalId);
      setKeyboardHeight(0);
    };
  }, [appWindowRef, setKeyboardHeight]);

  useEffect(() => {
    // After the Back key, a field that kept its focus would reopen the keyboard.
    if (height === 0) {
      findFocusedField(appWindowRef.current)?.blur();
    }
  }, [appWindowRef, height]);

  return (
    height > 0 && (
      <div
        className="keyboard"
        style={{ height }}
        role="img"
        aria-label="On-screen keyboard"
        onMouseDown={event => event.preventDefault()}
      >
        {KEY_ROWS.map(row => (
          <div key={row}>
            {[...row].map(character => (
              <span key={character} data-character={character} />
            ))}
          </div>
        ))}
      </div>
    )
  );
}
