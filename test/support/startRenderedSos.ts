import { act } from '@testing-library/react-native';
import { SECOND_MS } from '../../src/constants/time';
import type { RenderedPhone } from './renderApp';

/** Completes and releases an SOS hold through the service. */
export async function startRenderedSos(phone: RenderedPhone): Promise<void> {
  const { sos, store } = phone.getServices();
  await act(async () => sos.handleTouchDown('button'));
  await phone.advanceTime(store.getData().sosSettings.holdSeconds * SECOND_MS);
  await act(async () => sos.handleTouchUp('button'));
}
