import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DialogsContext,
  type ConfirmOptions,
  type Dialogs,
  type MessageOptions,
} from '../hooks/useDialogs';
import { BigButton } from './BigButton';
import { MessageDialog } from './MessageDialog';

interface DialogRequest extends MessageOptions, Partial<Omit<ConfirmOptions, 'title'>> {
  resolve(isConfirmed: boolean): void;
}

/** Shows the dialogs requested through `useDialogs`, one at a time. */
export function DialogProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [requests, setRequests] = useState<DialogRequest[]>([]);
  const [request] = requests;

  const dialogs = useMemo((): Dialogs => {
    function enqueueDialog(options: MessageOptions | ConfirmOptions): Promise<boolean> {
      return new Promise(resolve => setRequests(queue => [...queue, { ...options, resolve }]));
    }
    return {
      requestConfirmation: enqueueDialog,
      async showMessage(options) {
        await enqueueDialog(options);
      },
    };
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    setRequests(queue => queue.filter(queued => queued !== request));
    request?.resolve(isConfirmed);
  }

  return (
    <DialogsContext value={dialogs}>
      {children}
      {request && (
        <MessageDialog
          title={request.title}
          message={request.message}
          onDismiss={() => closeDialog(false)}
        >
          <BigButton
            label={request.confirmLabel ?? t('common.ok')}
            variant={request.isDestructive ? 'danger' : 'primary'}
            onPress={() => closeDialog(true)}
          />
          {request.confirmLabel !== undefined && (
            <BigButton
              label={request.cancelLabel ?? t('common.cancel')}
              onPress={() => closeDialog(false)}
            />
          )}
        </MessageDialog>
      )}
    </DialogsContext>
  );
}
