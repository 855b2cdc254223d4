import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../components/AppText';
import { RADII, SPACING } from '../../constants/theme';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { useHoldGesture } from '../../hooks/useHoldGesture';
import { useServices } from '../../hooks/useServices';
import { useStoredData } from '../../hooks/useStoredData';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { createAccessibilityClickProps } from '../../utils/accessibilityClick';

export const SosButton = memo(function SosButtonView() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isShortViewport } = useTheme();
  const { sos } = useServices();
  const gesture = useHoldGesture('button');
  const holdSeconds = useStoredData(data => data.sosSettings.holdSeconds);
  const isScreenReaderEnabled = useDeviceStatus(status => status.isScreenReaderEnabled);
  const hint = t('sos.button.hint', { count: holdSeconds });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        tabIndex={0}
        role="button"
        aria-label={
          isScreenReaderEnabled ? t('sos.button.screenReaderLabel') : `${t('sos.title')}, ${hint}`
        }
        style={styles.button}
        {...createAccessibilityClickProps(sos.startCountdown)}
      >
        <AppText variant={isShortViewport ? 'title' : 'display'} color="onSos" isBold>
          {t('sos.title')}
        </AppText>
        <AppText variant="caption" color="onSos" align="center">
          {hint}
        </AppText>
      </View>
    </GestureDetector>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.tiny,
    paddingBottom: SPACING.tiny,
    borderRadius: RADII.dock,
    borderWidth: 2,
    borderColor: colors.sosBorder,
    backgroundColor: colors.sos,
    cursor: 'pointer',
    // The touch target must outlive the hold, and a text is remounted when its size changes.
    pointerEvents: 'box-only',
  },
}));
