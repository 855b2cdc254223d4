import { RADII, SPACING } from '../constants/theme';
import { TARGET_SIZES } from '../constants/touch';
import { createStyleHook } from '../hooks/useTheme';
import { PressTarget, type PressTargetProps } from './PressTarget';

/** The frame of a full-width tappable row. */
export function PressableRow({ style, ...pressProps }: PressTargetProps) {
  const styles = useStyles();
  return (
    <PressTarget
      {...pressProps}
      style={[styles.row, pressProps.isDisabled && styles.disabled, style]}
    />
  );
}

const useStyles = createStyleHook(({ colors, sizeScale }) => ({
  row: {
    minHeight: TARGET_SIZES.regular * sizeScale,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.control,
  },
  disabled: { borderColor: colors.panelBorder, backgroundColor: colors.page },
}));
