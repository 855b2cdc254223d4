import { memo, useContext } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../constants/palettes';
import { RADII, SPACING, type Theme } from '../constants/theme';
import { TARGET_SIZES } from '../constants/touch';
import type { TextVariant } from '../constants/typography';
import { useTheme } from '../hooks/useTheme';
import { estimateLongestWordWidth } from '../utils/textWidth';
import { getCellWidth } from '../utils/tileLayout';
import { AppText } from './AppText';
import { IsInButtonRowContext } from './ButtonRow';
import { Icon, type IconName } from './Icon';
import { PressTarget, type PressTargetProps } from './PressTarget';

type ButtonColors = Record<'background' | 'border' | 'text', ColorName>;

const VARIANT_COLORS = {
  plain: { background: 'control', border: 'controlBorder', text: 'text' },
  primary: { background: 'accent', border: 'accentText', text: 'onAccent' },
  outlined: { background: 'control', border: 'accentText', text: 'text' },
  danger: { background: 'control', border: 'errorText', text: 'errorText' },
  sos: { background: 'sos', border: 'sosBorder', text: 'onSos' },
} satisfies Record<string, ButtonColors>;

/** A disabled button loses its fill and border, but its text stays readable. */
const DISABLED_COLORS: ButtonColors = {
  background: 'page',
  border: 'panelBorder',
  text: 'disabledText',
};

const TEXT_VARIANTS: Record<keyof typeof TARGET_SIZES, TextVariant> = {
  minimum: 'body',
  regular: 'button',
  large: 'title',
};

const ICON_SIZE = 30;

/** The icon is omitted if it would shrink the label below this fraction of its size. */
const MIN_LABEL_SCALE = 0.85;

function fitsHalfRowWithIcon(theme: Theme, label: string, variant: TextVariant): boolean {
  const rowWidth = theme.isLandscape ? theme.sideControlsWidth : theme.contentWidth;
  const labelWidth = getCellWidth(rowWidth, 2) - ICON_SIZE * theme.sizeScale - 3 * SPACING.gap;
  return estimateLongestWordWidth(label, theme.fontSizes[variant] * MIN_LABEL_SCALE) <= labelWidth;
}

export interface BigButtonProps extends Pick<
  PressTargetProps,
  'label' | 'onPress' | 'isDisabled' | 'isSecret' | 'hasInitialFocus' | 'repeatGroup'
> {
  /** Replaces `label` as the accessible name where several buttons share one label. */
  accessibilityLabel?: string;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
  size?: keyof typeof TARGET_SIZES;
  style?: StyleProp<ViewStyle>;
}

export const BigButton = memo(function BigButtonView({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'plain',
  size = 'regular',
  style,
  ...pressProps
}: BigButtonProps) {
  const theme = useTheme();
  const { colors, sizeScale } = theme;
  const isInRow = useContext(IsInButtonRowContext);
  const hasRoomForIcon = !isInRow || fitsHalfRowWithIcon(theme, label, TEXT_VARIANTS[size]);
  const { background, border, text } = pressProps.isDisabled
    ? DISABLED_COLORS
    : VARIANT_COLORS[variant];
  return (
    <PressTarget
      {...pressProps}
      label={accessibilityLabel}
      style={[
        styles.button,
        isInRow && styles.rowItem,
        variant !== 'plain' && styles.emphasized,
        {
          minHeight: TARGET_SIZES[size] * sizeScale,
          backgroundColor: colors[background],
          borderColor: colors[border],
        },
        style,
      ]}
    >
      {icon && hasRoomForIcon && <Icon name={icon} size={ICON_SIZE} color={text} />}
      <AppText
        variant={TEXT_VARIANTS[size]}
        color={text}
        align="center"
        isBold
        style={styles.label}
      >
        {label}
      </AppText>
    </PressTarget>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  rowItem: { flex: 1 },
  emphasized: { borderWidth: 2 },
  label: { flexShrink: 1 },
});
