import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { createStyleHook } from '../../hooks/useTheme';
import { FIRST_RUN_STEPS, type FirstRunStep } from '../../services/firstRun';

const SEGMENT_HEIGHT = 8;

export const StepProgress = memo(function StepProgressView({ step }: { step: FirstRunStep }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stepNumber = FIRST_RUN_STEPS.indexOf(step) + 1;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('firstRun.progress', { number: stepNumber, total: FIRST_RUN_STEPS.length })}
      aria-valuemin={0}
      aria-valuemax={FIRST_RUN_STEPS.length}
      aria-valuenow={stepNumber}
      style={styles.bar}
    >
      {FIRST_RUN_STEPS.map((name, index) => (
        <View key={name} style={[styles.segment, index < stepNumber && styles.filledSegment]} />
      ))}
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  bar: { flexDirection: 'row', gap: 6, padding: SPACING.gap },
  segment: {
    flex: 1,
    height: SEGMENT_HEIGHT,
    borderRadius: SEGMENT_HEIGHT / 2,
    backgroundColor: colors.track,
  },
  filledSegment: { backgroundColor: colors.accentText },
}));
