import type { AppWindow } from '../../../src/device/AppWindow';
import type { AppProcess } from '../system/appProcess';
import type { PhoneSystem } from '../system/PhoneSystem';

export function createAppWindow({ runtime }: PhoneSystem, process: AppProcess): AppWindow {
  return {
    isForeground: () => process.isAlive() && runtime.getState().isForeground,
    onForegroundChange: process.foregroundChange.subscribe,
    onBackKey: process.backKey.subscribe,
    onKeyboardHeightChange: process.keyboardHeightChange.subscribe,
    setKeepAwake: isKeepAwakeOn => runtime.setState({ isKeepAwakeOn }),
    setSystemBarBackground: systemBarBackground => runtime.setState({ systemBarBackground }),
  };
}
