import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { joinRowLabel } from '../../components/RowText';
import { SearchResultRow } from '../../components/SearchResultRow';
import { SPACING } from '../../constants/theme';
import type { LaunchableApp } from '../../device/LauncherRole';
import { AppIcon } from './AppIcon';

const ICON_SIZE = 56;

export const MIN_PICKER_ROW_HEIGHT = ICON_SIZE + 2 * SPACING.gap;

interface AppPickerRowProps {
  app: LaunchableApp;
  isPlaced: boolean;
  /** Adds the package name, to distinguish two apps with one label. */
  hasDuplicateLabel: boolean;
  onPress(app: LaunchableApp): unknown;
}

export const AppPickerRow = memo(function AppPickerRowView({
  app,
  isPlaced,
  hasDuplicateLabel,
  onPress,
}: AppPickerRowProps) {
  const { t } = useTranslation();
  const label = hasDuplicateLabel ? joinRowLabel(app.label, app.packageName) : app.label;
  return (
    <SearchResultRow
      label={isPlaced ? t('apps.picker.addedRow', { label }) : label}
      onPress={() => onPress(app)}
    >
      <AppIcon iconUri={app.iconUri} size={ICON_SIZE} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText isBold>{app.label}</AppText>
          {isPlaced && (
            <View style={styles.badge}>
              <Icon name="check" size={26} color="accentText" />
              <AppText variant="caption" color="accentText">
                {t('apps.picker.added')}
              </AppText>
            </View>
          )}
        </View>
        {hasDuplicateLabel && (
          <AppText variant="caption" color="secondaryText">
            {app.packageName}
          </AppText>
        )}
      </View>
    </SearchResultRow>
  );
});

const styles = StyleSheet.create({
  text: { flex: 1, minWidth: 0 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
  badge: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
});
