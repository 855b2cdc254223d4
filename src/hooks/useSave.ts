import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { DataUpdate } from '../storage/store';
import { useAppDialogs } from './useDialogs';
import { useServices } from './useServices';

/** Returns a function that runs `operation`, shows its failure, and resolves whether it succeeded. */
export function useSave(): (operation: () => Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation();
  const { showMessage } = useAppDialogs();
  return useCallback(
    async operation => {
      try {
        await operation();
        return true;
      } catch {
        showMessage({ title: t('common.saveFailedTitle'), message: t('common.saveFailedMessage') });
        return false;
      }
    },
    [showMessage, t],
  );
}

/** `useSave` for a single `store.commit`. */
export function useCommit(): (update: DataUpdate) => Promise<boolean> {
  const { store } = useServices();
  const save = useSave();
  return useCallback(update => save(() => store.commit(update)), [save, store]);
}
