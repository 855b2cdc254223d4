import { act } from '@testing-library/react-native';
import { Profiler } from 'react';
import { SIGNAL_OUTAGE_DELAY_MS } from '../../src/hooks/useHasSignalOutage';
import { updateSettings } from '../../src/services/settingsUpdates';
import { renderApp } from '../support/renderApp';
import { getButton } from '../support/screenQueries';

/** `onRender` records every commit of the whole app after Home has appeared. */
async function renderProfiledHome(state = {}) {
  const onRender = jest.fn();
  const phone = await renderApp(
    { state },
    {
      wrapper: ({ children }) => (
        <Profiler id="app" onRender={onRender}>
          {children}
        </Profiler>
      ),
    },
  );
  expect(getButton('Medical ID')).toBeOnTheScreen();
  onRender.mockClear();
  return { phone, onRender };
}

test.each([
  [80, 79, 0],
  [21, 20, 1],
  [15, 14, 0],
])('a battery level from %i to %i causes %i renders', async (from, to, expectedCount) => {
  const { phone, onRender } = await renderProfiledHome({ batteryPercent: from });

  await phone.set({ batteryPercent: to });

  expect(onRender).toHaveBeenCalledTimes(expectedCount);
});

test('a brief loss of signal causes no render', async () => {
  const { phone, onRender } = await renderProfiledHome();

  await phone.set({ signal: false });
  await phone.advanceTime(SIGNAL_OUTAGE_DELAY_MS - 1);
  await phone.set({ signal: true });
  await phone.advanceTime(SIGNAL_OUTAGE_DELAY_MS);

  expect(onRender).not.toHaveBeenCalled();
});

test('an unrelated write causes no render while a pill is shown', async () => {
  const { phone, onRender } = await renderProfiledHome({ locationOn: false });

  await act(() => phone.getServices().store.commit(updateSettings({ keyword: 'FIND' })));

  expect(onRender).not.toHaveBeenCalled();
});
