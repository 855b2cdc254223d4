import { createContext, useMemo } from 'react';
import { useIsScreenOpen } from './useIsScreenOpen';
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

/** Dialogs that appear over any screen: for the result of a write, which must not be missed. */
export function useAppDialogs(): Dialogs {
  return useRequiredContext(DialogsContext);
}

/** The calling screen's dialogs. Once that screen has closed, a request resolves as dismissed. */
export function useDialogs(): Dialogs {
  const dialogs = useAppDialogs();
  const isScreenOpen = useIsScreenOpen();
  return useMemo(
    () => ({
      showMessage: options => (isScreenOpen() ? dialogs.showMessage(options) : Promise.resolve()),
      requestConfirmation: options =>
        isScreenOpen() ? dialogs.requestConfirmation(options) : Promise.resolve(false),
    }),
    [dialogs, isScreenOpen],
  );
}
