import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { isSosRunning } from '../services/sos/eventQueries';
import { useDialogs } from './useDialogs';
import { useServices } from './useServices';

/** Asks for confirmation before a screen with `hasChanges` is removed. */
export function useDiscardGuard(hasChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const { store } = useServices();
  const isDisabledRef = useRef(false);
  const isDiscardedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    // The Home key opens the status of a running SOS over the form, and no dialog may cover it.
    if (data.action.type === 'POP_TO_TOP' && isSosRunning(store.getData())) {
      return;
    }
    if (!isDisabledRef.current) {
      isDiscardedRef.current = await requestConfirmation({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      });
    }
    if (isDisabledRef.current || isDiscardedRef.current) {
      navigation.dispatch(data.action);
    }
  });

  return {
    /** Call it after a successful save, before navigating away. */
    disable(): void {
      isDisabledRef.current = true;
    },
    isDiscarded: () => isDiscardedRef.current,
  };
}
