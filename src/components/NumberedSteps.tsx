import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACING } from '../constants/theme';
import { createStyleHook } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';

const BADGE_SIZE_EM = 1.6;

export const NumberedSteps = memo(function NumberedStepsView({ steps }: { steps: string[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card role="list" style={styles.list}>
      {steps.map((instruction, index) => (
        <View
          key={instruction}
          accessible
          role="listitem"
          aria-label={t('permissions.stepLabel', { number: index + 1, instruction })}
          style={styles.step}
        >
          <View style={styles.badge}>
            <AppText variant="label" color="accentText" isBold>
              {String(index + 1)}
            </AppText>
          </View>
          <AppText style={styles.instruction}>{instruction}</AppText>
        </View>
      ))}
    </Card>
  );
});

const useStyles = createStyleHook(({ colors, fontSizes }) => ({
  list: { gap: SPACING.medium, paddingHorizontal: SPACING.small, paddingVertical: SPACING.medium },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  badge: {
    width: fontSizes.label * BADGE_SIZE_EM,
    height: fontSizes.label * BADGE_SIZE_EM,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: fontSizes.label,
    backgroundColor: colors.control,
  },
  instruction: { flex: 1 },
}));
