import { useEffect, useMemo, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { PALETTES } from '../../constants/palettes';
import { RADII, SPACING } from '../../constants/theme';
import { BASE_FONT_SIZES, FONT_FAMILY } from '../../constants/typography';
import type { Device } from '../../device/Device';
import type { DeviceStatus } from '../../device/DeviceStatus';
import { createI18n } from '../../i18n/createI18n';
import { resolveLanguage } from '../../i18n/locale';
import { getEmergencyNumber } from '../../utils/emergencyNumbers';

const MAX_FONT_SCALE = 1.3;

/** Clears the system bars without a safe-area provider. */
const SYSTEM_BAR_CLEARANCE = 64;

/** Shown when the services or the providers fail, so it depends on neither. */
export function StartupFailureScreen({ device }: { device: Device }) {
  const [status, setStatus] = useState<DeviceStatus | null>(null);
  const language = resolveLanguage(null, status?.locale ?? '');
  const { t } = useMemo(() => createI18n(language), [language]);
  const number = getEmergencyNumber(status?.region ?? null);

  useEffect(() => {
    // `getStatus` may be the call that failed. English and the default number then remain.
    Promise.resolve()
      .then(device.system.getStatus)
      .then(setStatus, () => undefined);
  }, [device]);

  return (
    <View style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text
          role="heading"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.text, styles.title]}
        >
          {t('sos.startupFailure.title')}
        </Text>
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
          {t('sos.startupFailure.message')}
        </Text>
      </ScrollView>
      <Pressable
        role="button"
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        onPress={() => device.dialer.openDialer(number)}
      >
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.text, styles.buttonLabel]}>
          {t('sos.status.callEmergency', { number })}
        </Text>
      </Pressable>
    </View>
  );
}

const colors = PALETTES.dark;

const styles = StyleSheet.create({
  page: {
    flex: 1,
    gap: SPACING.medium,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SYSTEM_BAR_CLEARANCE,
    backgroundColor: colors.page,
  },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.medium },
  text: {
    fontFamily: FONT_FAMILY,
    fontSize: BASE_FONT_SIZES.body,
    color: colors.text,
    textAlign: 'center',
  },
  title: { fontSize: BASE_FONT_SIZES.title, fontWeight: 'bold' },
  button: {
    height: '35%',
    justifyContent: 'center',
    borderRadius: RADII.dock,
    borderWidth: 2,
    borderColor: colors.sosBorder,
    backgroundColor: colors.sos,
  },
  pressed: { opacity: 0.8 },
  buttonLabel: { fontSize: BASE_FONT_SIZES.display, fontWeight: 'bold', color: colors.onSos },
});
