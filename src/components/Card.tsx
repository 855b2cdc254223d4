import { View, type ViewProps } from 'react-native';
import type { ColorName } from '../constants/palettes';
import { RADII, SPACING } from '../constants/theme';
import { createStyleHook, useTheme } from '../hooks/useTheme';

interface CardProps extends ViewProps {
  /** Draws a thicker border in this colour. */
  highlightColor?: ColorName;
}

/** A panel that is not tappable. */
export function Card({ highlightColor, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const highlight = highlightColor && [styles.highlighted, { borderColor: colors[highlightColor] }];
  return <View {...viewProps} style={[styles.card, highlight, style]} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.panelBorder,
    backgroundColor: colors.panel,
  },
  highlighted: { borderWidth: 2 },
}));
