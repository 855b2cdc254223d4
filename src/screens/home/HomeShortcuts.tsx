import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Grid } from '../../components/Grid';
import { Icon } from '../../components/Icon';
import { PressTarget } from '../../components/PressTarget';
import { RADII, SPACING } from '../../constants/theme';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { estimateLongestWordWidth } from '../../utils/textWidth';
import { getCellWidth } from '../../utils/tileLayout';

const SHORTCUTS = [
  { routeName: 'MoreApps', labelKey: 'home.moreApps', icon: 'apps' },
  { routeName: 'SendLocation', labelKey: 'home.sendLocation', icon: 'map-marker' },
  { routeName: 'SwitchHome', labelKey: 'home.switchHome', icon: 'swap-horizontal' },
  { routeName: 'Settings', labelKey: 'home.settings', icon: 'cog' },
] as const;

export const HomeShortcuts = memo(function HomeShortcutsView() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { fontSizes, fullContentWidth, isShortViewport } = useTheme();

  const labelWidth = getCellWidth(fullContentWidth, SHORTCUTS.length) - SPACING.tiny;
  const fitsOneRow = SHORTCUTS.every(
    ({ labelKey }) => estimateLongestWordWidth(t(labelKey), fontSizes.compact) <= labelWidth,
  );

  return (
    <Grid columnCount={fitsOneRow ? SHORTCUTS.length : 2}>
      {SHORTCUTS.map(({ routeName, labelKey, icon }) => (
        <PressTarget
          key={routeName}
          label={t(labelKey)}
          onPress={() => navigation.navigate(routeName)}
          style={styles.button}
        >
          <Icon name={icon} size={isShortViewport ? 22 : 28} />
          <View style={styles.labelArea}>
            <AppText variant="compact" align="center" isBold style={styles.label}>
              {t(labelKey)}
            </AppText>
          </View>
        </PressTarget>
      ))}
    </Grid>
  );
});

const useStyles = createStyleHook(({ colors, fontSizes, isShortViewport }) => ({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 1,
    paddingVertical: isShortViewport ? 3 : 5,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.control,
  },
  labelArea: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'center' },
  label: { lineHeight: Math.round(fontSizes.compact * 1.1) },
}));
