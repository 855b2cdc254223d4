import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { ButtonRow } from '../../components/ButtonRow';
import { Sheet } from '../../components/Sheet';
import { useDialogs } from '../../hooks/useDialogs';
import { useCommit } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { isValidPosition, moveSlot, removeSlot } from '../../services/apps/appSlots';
import { AppIcon } from './AppIcon';
import type { SlotApp } from './useSlotApp';

const MOVES = [
  { labelKey: 'apps.editor.moveLeft', offset: -1 },
  { labelKey: 'apps.editor.moveRight', offset: 1 },
] as const;

interface SlotActionsSheetProps {
  app: SlotApp;
  onClose(): void;
}

export function SlotActionsSheet({ app, onClose }: SlotActionsSheetProps) {
  const { id, area, index, label, iconUri } = app;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { feedback } = useServices().device;
  const { requestConfirmation } = useDialogs();
  const { isLandscape } = useTheme();
  const commit = useCommit();

  function replaceApp(): void {
    onClose();
    navigation.navigate('AppPicker', { area, index });
  }

  async function moveApp(targetIndex: number): Promise<void> {
    onClose();
    if (await commit(moveSlot(id, targetIndex))) {
      feedback.announceForAccessibility(t('apps.editor.moved', { label, number: targetIndex + 1 }));
    }
  }

  async function removeApp(): Promise<void> {
    onClose();
    const isConfirmed = await requestConfirmation({
      title: t(`apps.editor.removeTitle.${area}`, { label }),
      message: t('apps.editor.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await commit(removeSlot(id));
    }
  }

  const footerButtons = (
    <>
      <BigButton label={t('common.remove')} icon="delete" variant="danger" onPress={removeApp} />
      <BigButton label={t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={label} leading={<AppIcon iconUri={iconUri} size={48} />} onDismiss={onClose}>
      <BigButton
        label={t('apps.editor.replace')}
        icon="swap-horizontal"
        variant="outlined"
        onPress={replaceApp}
      />
      <ButtonRow>
        {MOVES.map(({ labelKey, offset }) => (
          <BigButton
            key={labelKey}
            label={t(labelKey)}
            isDisabled={!isValidPosition({ area, index: index + offset })}
            onPress={() => moveApp(index + offset)}
          />
        ))}
      </ButtonRow>
      {isLandscape ? <ButtonRow>{footerButtons}</ButtonRow> : footerButtons}
    </Sheet>
  );
}
