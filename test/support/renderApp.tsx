import { act, fireEvent, render, screen, type RenderOptions } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { ReactTestInstance } from 'react-test-renderer';
import { AppActivity } from '../../dev/AppActivity';
import type { PhoneSetup } from '../../dev/presets/createInitialState';
import { PRESS_DEBOUNCE_MS } from '../../src/constants/touch';
import type { AccessibleName } from './accessibleNames';
import { removeSetupPin } from './phoneSetups';
import { createPhone } from './startPhone';

/** No native view reports metrics under Jest, so the app's provider inherits these. */
const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 360, height: 800 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

const TOUCH_EVENT = { nativeEvent: { pageX: 0, pageY: 0 } };

// FlatList and Animated update from JS timers, which would fire outside `act`.
jest.useFakeTimers({ doNotFake: ['performance'] });

export type RenderedPhone = Awaited<ReturnType<typeof renderApp>>;

/** Renders the app on a new phone. It unmounts when the process dies, and mounts when reopened. */
export async function renderApp(setup?: PhoneSetup, renderOptions?: RenderOptions) {
  const phone = createPhone(setup, { wrapTask: async task => await act(task) });
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <AppActivity system={phone.system} />
    </SafeAreaProvider>,
    renderOptions,
  );
  await phone.openApp();

  /** Presses `element` after passing the press debounce interval on the phone's clock. */
  async function tap(element: ReactTestInstance): Promise<void> {
    await phone.advanceTime(PRESS_DEBOUNCE_MS);
    fireEvent(element, 'responderGrant', TOUCH_EVENT);
    await act(async () => {
      fireEvent(element, 'responderRelease', TOUCH_EVENT);
    });
    await phone.advanceTime(0);
  }

  function tapControl(role: string, name?: AccessibleName): Promise<void> {
    return tap(screen.getByRole(role, { name }));
  }

  async function tapButtons(...names: AccessibleName[]): Promise<void> {
    for (const name of names) {
      await tapControl('button', name);
    }
  }

  function enterPin(pin: string): Promise<void> {
    return tapButtons(...pin, 'OK');
  }

  return { ...phone, tap, tapControl, tapButtons, enterPin };
}

/** Renders the app without a PIN, opens Settings, and then taps each of `buttonNames`. */
export async function renderSettings(
  setup?: PhoneSetup,
  ...buttonNames: AccessibleName[]
): Promise<RenderedPhone> {
  const phone = await renderApp(removeSetupPin(setup));
  await phone.tapButtons('Settings', ...buttonNames);
  return phone;
}
