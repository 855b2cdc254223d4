import { act, fireEvent, screen } from '@testing-library/react-native';
import type { RenderedPhone } from './renderApp';

/** Activates a button as TalkBack and switch access do: with a click and no touch. */
export async function clickButton(phone: RenderedPhone, name: string | RegExp): Promise<void> {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent(button, 'click', {});
  });
  await phone.advanceTime(0);
}
