import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { RADII, SPACING } from '../constants/theme';
import { createStyleHook } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressTarget } from './PressTarget';

interface AddTileProps {
  /** Distinguishes this tile from the other empty ones. It starts with the visible text. */
  accessibilityLabel: string;
  icon: IconName;
  onPress(): unknown;
  /** For Home's dock. */
  isCompact?: boolean;
}

/** An empty tile or slot. */
export const AddTile = memo(function AddTileView({
  accessibilityLabel,
  icon,
  onPress,
  isCompact = false,
}: AddTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <PressTarget
      label={accessibilityLabel}
      onPress={onPress}
      style={[styles.tile, !isCompact && styles.padded]}
    >
      <Icon name={icon} size={isCompact ? 24 : 32} />
      <AppText variant={isCompact ? 'compact' : 'caption'} align="center">
        {t('common.tapToAdd')}
      </AppText>
    </PressTarget>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentText,
    backgroundColor: colors.panel,
  },
  padded: { padding: SPACING.tiny },
}));
