import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AddTile } from '../../components/AddTile';
import { useCommit } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { removeSlot, type SlotCell, type SlotPosition } from '../../services/apps/appSlots';
import type { AppSlot } from '../../storage/records/appSlot';
import { AppTile } from './AppTile';
import { useSlotApp, type SlotApp } from './useSlotApp';

export interface SlotActionProps {
  isEditing?: boolean;
  onAppPress(app: SlotApp): unknown;
}

/** One position of the dock or the page. */
export const SlotTile = memo(function SlotTileView({
  area,
  index,
  slot,
  ...actionProps
}: SlotCell & SlotActionProps) {
  return slot === undefined ? (
    <EmptySlotTile area={area} index={index} />
  ) : (
    <OccupiedSlotTile slot={slot} {...actionProps} />
  );
});

function EmptySlotTile({ area, index }: SlotPosition) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <AddTile
      icon="plus"
      accessibilityLabel={t(`apps.addTile.${area}`, { number: index + 1 })}
      isCompact={area === 'home'}
      onPress={() => navigation.navigate('AppPicker', { area, index })}
    />
  );
}

function OccupiedSlotTile({ slot, isEditing, onAppPress }: SlotActionProps & { slot: AppSlot }) {
  const { t } = useTranslation();
  const { appCatalog, device } = useServices();
  const commit = useCommit();
  const app = useSlotApp(slot);
  const { area, index, label, iconUri, isUninstalled } = app;

  async function handlePress(): Promise<void> {
    // The package is checked again, because it can be back since the tile was drawn.
    const shouldClearSlot =
      isUninstalled && (await appCatalog.checkPackage(slot.packageName)) === 'uninstalled';
    if (!shouldClearSlot) {
      await onAppPress(app);
    } else if (await commit(removeSlot(slot.id))) {
      device.feedback.announceForAccessibility(t('apps.tileCleared', { label }));
    }
  }

  const name = isUninstalled ? t('apps.removedTile', { label }) : label;
  return (
    <AppTile
      label={label}
      accessibilityLabel={
        isEditing ? t(`apps.editor.tile.${area}`, { label: name, number: index + 1 }) : name
      }
      iconUri={iconUri}
      isUninstalled={isUninstalled}
      isCompact={area === 'home'}
      onPress={handlePress}
    />
  );
}
