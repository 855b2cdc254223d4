import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../constants/palettes';
import { SPACING } from '../constants/theme';
import { TARGET_SIZES } from '../constants/touch';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressTarget } from './PressTarget';

export interface StatusPillProps {
  label: string;
  icon: IconName;
  color?: Extract<ColorName, 'accentText' | 'warningText' | 'errorText'>;
  onPress(): unknown;
}

/** A one-line status on Home that leads to its details or its remedy. */
export const StatusPill = memo(function StatusPillView({
  label,
  icon,
  color = 'warningText',
  onPress,
}: StatusPillProps) {
  const { colors } = useTheme();
  return (
    <PressTarget
      label={label}
      onPress={onPress}
      style={[styles.pill, { borderColor: colors[color] }]}
    >
      <Icon name={icon} size={28} color={color} />
      <AppText variant="caption" color={color} isBold style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-right" size={24} color={color} />
    </PressTarget>
  );
});

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.tiny,
    borderRadius: TARGET_SIZES.minimum / 2,
    borderWidth: 2,
  },
  label: { flex: 1 },
});
