import { View } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import { TARGET_SIZES } from '../constants/touch';
import { createStyleHook } from '../hooks/useTheme';
import { AppText } from './AppText';
import { FieldLabel } from './FieldLabel';
import { Icon } from './Icon';
import { PressTarget } from './PressTarget';

export interface Choice<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface ChoiceGroupProps<Value> {
  label: string;
  hint?: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): unknown;
}

/** Segmented radio buttons that wrap onto as many lines as they need. */
export function ChoiceGroup<Value>({
  label,
  hint,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <FieldLabel label={label} hint={hint} />
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {choices.map(choice => {
          const isChecked = choice.value === value;
          const color = isChecked ? 'onAccent' : 'text';
          return (
            <PressTarget
              key={String(choice.value)}
              role="radio"
              label={choice.accessibilityLabel ?? choice.label}
              isChecked={isChecked}
              onPress={() => onChange(choice.value)}
              style={[styles.choice, isChecked && styles.checked]}
            >
              <Icon name={isChecked ? 'check-circle' : 'circle-outline'} size={24} color={color} />
              <AppText color={color} isBold style={styles.label}>
                {choice.label}
              </AppText>
            </PressTarget>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, sizeScale }) => ({
  field: { gap: SPACING.tiny },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  choice: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    minHeight: TARGET_SIZES.minimum * sizeScale,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.control,
  },
  checked: { borderColor: colors.accentText, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
