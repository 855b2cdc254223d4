import { AppState, BackHandler, Keyboard } from 'react-native';
import type { AppWindow } from '../device/AppWindow';
import type { Unsubscribe } from '../device/Unsubscribe';
import NativeWindow from './specs/NativeWindow';
import { toUnsubscribe } from './subscriptions';

export function isForeground(): boolean {
  return AppState.currentState === 'active';
}

export function onForegroundChange(handler: (isInForeground: boolean) => void): Unsubscribe {
  return toUnsubscribe(AppState.addEventListener('change', state => handler(state === 'active')));
}

export function createAppWindow(): AppWindow {
  return {
    isForeground,
    onForegroundChange,
    onBackKey: handler => toUnsubscribe(BackHandler.addEventListener('hardwareBackPress', handler)),
    onKeyboardHeightChange: handler =>
      toUnsubscribe(
        // A floating keyboard has no inset, so React Native reports a negative height.
        Keyboard.addListener('keyboardDidShow', event =>
          handler(Math.max(0, event.endCoordinates.height)),
        ),
        Keyboard.addListener('keyboardDidHide', () => handler(0)),
      ),
    setKeepAwake: isEnabled => NativeWindow.setKeepAwake(isEnabled),
    setSystemBarBackground: background => NativeWindow.setLightSystemBars(background === 'light'),
  };
}
