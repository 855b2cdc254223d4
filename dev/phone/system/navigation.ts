import type { Surface } from '../Surface';
import type { Kernel } from './kernel';
import type { SurfaceStack } from './surfaceStack';

const KINDS_IGNORING_BACK_KEY: Surface['kind'][] = ['standardHome', 'lockScreen', 'screenOff'];

export type Navigation = ReturnType<typeof createNavigation>;

/** The user's ways of moving between the app and the rest of the phone. */
export function createNavigation({ state, runtime, getProcess }: Kernel, surfaces: SurfaceStack) {
  /** Returns to the app through Recents, which sends no Home intent. */
  function resumeApp(): void {
    surfaces.replaceSurfaces([]);
  }

  /** Unlocks the phone and taps the app's icon. */
  function openApp(): void {
    if (runtime.getState().hasActivity) {
      getProcess()?.homeIntent.emit();
    }
    resumeApp();
  }

  function pressHome(): void {
    if (state.getState().isDefaultHome) {
      openApp();
    } else {
      surfaces.replaceSurfaces([{ kind: 'standardHome' }]);
    }
  }

  function setKeyboardHeight(keyboardHeightDp: number): void {
    if (keyboardHeightDp !== runtime.getState().keyboardHeightDp) {
      runtime.setState({ keyboardHeightDp });
      getProcess()?.keyboardHeightChange.emit(keyboardHeightDp);
    }
  }

  function sendBackKeyToApp(): void {
    const handlers = getProcess()?.backKey.getHandlers() ?? [];
    const isHandled = handlers.reverse().some(handler => handler());
    if (!isHandled && !state.getState().isDefaultHome) {
      pressHome();
    }
  }

  function pressBack(): void {
    const surface = surfaces.getTopSurface();
    if (runtime.getState().keyboardHeightDp > 0) {
      setKeyboardHeight(0);
    } else if (surface === null) {
      sendBackKeyToApp();
    } else if (!KINDS_IGNORING_BACK_KEY.includes(surface.kind)) {
      surfaces.closeSurfaces(surface.kind);
    }
  }

  /** The CPU then sleeps, and `Clock` timers wait, unless a foreground job runs. */
  function turnScreenOff(): void {
    surfaces.showSurface({ kind: 'screenOff' });
  }

  function showLockScreen(): void {
    surfaces.showSurface({ kind: 'lockScreen' });
    surfaces.closeSurfaces('screenOff');
  }

  function unlockScreen(): void {
    surfaces.closeSurfaces('screenOff', 'lockScreen');
  }

  return {
    resumeApp,
    openApp,
    pressHome,
    pressBack,
    setKeyboardHeight,
    turnScreenOff,
    showLockScreen,
    unlockScreen,
  };
}
