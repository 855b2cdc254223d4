import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressTarget } from '../../components/PressTarget';
import { RADII, SPACING } from '../../constants/theme';
import { createStyleHook, useTheme } from '../../hooks/useTheme';

export const MedicalIdButton = memo(function MedicalIdButtonView({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isShortViewport } = useTheme();
  return (
    <PressTarget label={t('home.medicalId')} onPress={onPress} style={styles.button}>
      <Icon name="medical-bag" size={isShortViewport ? 28 : 36} color="onAccent" />
      <AppText variant="button" color="onAccent" align="center" isBold isSingleLine>
        {t('home.medicalId')}
      </AppText>
    </PressTarget>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.gap,
    borderRadius: RADII.dock,
    borderWidth: 2,
    borderColor: colors.accentText,
    backgroundColor: colors.accent,
  },
}));
