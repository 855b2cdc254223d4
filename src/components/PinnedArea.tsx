import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../constants/theme';
import { ThemeContext, useTheme } from '../hooks/useTheme';

interface PinnedAreaProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A column of controls that must stay in view, and therefore limits how far their text grows. */
export function PinnedArea({ children, style }: PinnedAreaProps) {
  const theme = useTheme();
  const pinnedTheme = useMemo(() => ({ ...theme, fontSizes: theme.pinnedFontSizes }), [theme]);
  return (
    <View style={[styles.area, style]}>
      <ThemeContext value={pinnedTheme}>{children}</ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { gap: SPACING.gap },
});
