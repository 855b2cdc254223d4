import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from './useDialogs';

/** Asks for confirmation before a screen with `hasChanges` is removed. */
export function useDiscardGuard(hasChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const isDisabledRef = useRef(false);
  const isDiscardedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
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
