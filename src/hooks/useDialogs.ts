import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface MessageOptions {
  title: string;
  message?: string;
}

export interface ConfirmOptions extends MessageOptions {
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves when the dialog is closed. */
  showMessage(options: MessageOptions): Promise<void>;
  /** Resolves `false` unless the confirm button is pressed. */
  requestConfirmation(options: ConfirmOptions): Promise<boolean>;
}

export const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  return useRequiredContext(DialogsContext);
}
