import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressTarget } from '../../components/PressTarget';
import { RADII, SPACING } from '../../constants/theme';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { AppIcon } from './AppIcon';
import { canWrapPageLabel, getDockIconSize, PAGE_ICON_SIZE } from './appLayout';

interface AppTileProps {
  label: string;
  accessibilityLabel: string;
  iconUri: string | null;
  isUninstalled: boolean;
  /** For the dock. */
  isCompact: boolean;
  onPress(): unknown;
}

export function AppTile({
  label,
  accessibilityLabel,
  iconUri,
  isUninstalled,
  isCompact,
  onPress,
}: AppTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const variant = isCompact ? 'compact' : 'label';
  const canWrap = isUninstalled || (!isCompact && canWrapPageLabel(theme, label));
  return (
    <PressTarget
      label={accessibilityLabel}
      onPress={onPress}
      style={[styles.tile, !isCompact && styles.card, isUninstalled && styles.uninstalled]}
    >
      {isUninstalled ? (
        <Icon name="cancel" size={isCompact ? 24 : 32} color="secondaryText" />
      ) : (
        <AppIcon iconUri={iconUri} size={isCompact ? getDockIconSize(theme) : PAGE_ICON_SIZE} />
      )}
      <AppText variant={variant} align="center" isBold={!isCompact} isSingleLine={!canWrap}>
        {isUninstalled ? t('apps.removed') : label}
      </AppText>
    </PressTarget>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.field,
  },
  card: {
    justifyContent: 'flex-start',
    gap: SPACING.tiny,
    paddingHorizontal: 2,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.gap,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.control,
  },
  uninstalled: { justifyContent: 'center', backgroundColor: colors.track },
}));
