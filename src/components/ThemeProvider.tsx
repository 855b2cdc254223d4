import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { ThemeProvider as PaperThemeProvider, useTheme as usePaperTheme } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { createTheme, type Size, type Theme } from '../constants/theme';
import { useDeviceStatus } from '../hooks/useDeviceStatus';
import { useServices } from '../hooks/useServices';
import { useStoredData } from '../hooks/useStoredData';
import { ThemeContext } from '../hooks/useTheme';

function getPaperOverrides({ colors, isDark, isReduceMotionEnabled }: Theme) {
  return {
    dark: isDark,
    animation: { scale: isReduceMotionEnabled ? 0 : 1 },
    colors: {
      primary: colors.accentText,
      error: colors.errorText,
      background: colors.control,
      surface: colors.panel,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.controlBorder,
      backdrop: colors.scrim,
    },
  };
}

/** Derives the theme, for the app and for Paper, from the settings and the window. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const { device } = useServices();
  const paletteName = useStoredData(data => data.settings.palette);
  const textScale = useStoredData(data => data.settings.textScale);
  const fontScale = useDeviceStatus(status => status.fontScale);
  const isReduceMotionEnabled = useDeviceStatus(status => status.isReduceMotionEnabled);
  const insets = useSafeAreaInsets();
  const [windowSize, setWindowSize] = useState<Size>(useSafeAreaFrame());
  const width = windowSize.width - insets.left - insets.right;
  const height = windowSize.height - insets.top - insets.bottom;

  const theme = useMemo(
    () =>
      createTheme({
        paletteName,
        textScale,
        fontScale,
        isReduceMotionEnabled,
        viewport: { width, height },
      }),
    [paletteName, textScale, fontScale, isReduceMotionEnabled, width, height],
  );
  const paperTheme = usePaperTheme(useMemo(() => getPaperOverrides(theme), [theme]));

  useEffect(() => device.window.setSystemBarBackground(paletteName), [device, paletteName]);

  return (
    <View
      style={[styles.window, { backgroundColor: theme.colors.page }]}
      onLayout={({ nativeEvent }: LayoutChangeEvent) => setWindowSize(nativeEvent.layout)}
    >
      <ThemeContext value={theme}>
        <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
});
