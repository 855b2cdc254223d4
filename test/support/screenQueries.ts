import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import type { AccessibleName } from './accessibleNames';

export function getButton(name: AccessibleName): ReactTestInstance {
  return screen.getByRole('button', { name });
}

export function queryButton(name: AccessibleName): ReactTestInstance | null {
  return screen.queryByRole('button', { name });
}

export function listButtonNames(): string[] {
  return screen.getAllByRole('button').map(({ props }) => props['aria-label']);
}

/** Types each value into the field whose label is its key. */
export function fillFields(valuesByLabel: Record<string, string>): void {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), value);
  }
}
