import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BigButton } from '../../components/BigButton';
import { ErrorText } from '../../components/ErrorText';
import { Grid } from '../../components/Grid';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../constants/pin';
import { SPACING } from '../../constants/theme';
import { TARGET_SIZES } from '../../constants/touch';
import { createStyleHook } from '../../hooks/useTheme';

const DOT_SIZE = 22;
const REPEAT_GROUP = 'pin-keypad';

interface PinKeypadProps {
  /** Called with `MIN_PIN_LENGTH` to `MAX_PIN_LENGTH` digits. */
  onSubmit(pin: string): unknown;
  error: string | null;
}

export function PinKeypad({ onSubmit, error }: PinKeypadProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [pin, setPin] = useState('');
  const [hasLengthError, setHasLengthError] = useState(false);
  const visibleError = hasLengthError ? t('pin.lengthError') : error;

  function changePin(nextPin: string): void {
    setHasLengthError(nextPin.length > MAX_PIN_LENGTH);
    setPin(nextPin.slice(0, MAX_PIN_LENGTH));
  }

  async function submitPin(): Promise<void> {
    setHasLengthError(pin.length < MIN_PIN_LENGTH);
    if (pin.length >= MIN_PIN_LENGTH) {
      setPin('');
      await onSubmit(pin);
    }
  }

  const keyProps = { repeatGroup: REPEAT_GROUP, style: styles.key };

  function renderDigitKey(digit: string) {
    return (
      <BigButton
        {...keyProps}
        key={digit}
        label={digit}
        isSecret
        onPress={() => changePin(pin + digit)}
      />
    );
  }

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('pin.digitCount', { count: pin.length })}
        aria-live="polite"
        style={styles.dots}
      >
        {Array.from({ length: Math.max(MIN_PIN_LENGTH, pin.length) }, (_, index) => (
          <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
        ))}
      </View>
      <View style={styles.errorArea}>{visibleError && <ErrorText>{visibleError}</ErrorText>}</View>

      <Grid columnCount={3}>
        {Array.from('123456789').map(renderDigitKey)}
        <BigButton
          {...keyProps}
          label={t('common.delete')}
          size="minimum"
          onPress={() => changePin(pin.slice(0, -1))}
        />
        {renderDigitKey('0')}
        <BigButton {...keyProps} label={t('common.ok')} variant="primary" onPress={submitPin} />
      </Grid>
    </>
  );
}

const useStyles = createStyleHook(({ colors, viewport }) => ({
  dots: {
    // Takes the spare height, so that an error does not move the keys.
    marginTop: 'auto',
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.medium,
    padding: SPACING.gap,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.secondaryText,
  },
  filledDot: { borderColor: colors.accentText, backgroundColor: colors.accentText },
  errorArea: { marginBottom: SPACING.tiny },
  key: { minHeight: Math.max(TARGET_SIZES.minimum, viewport.height / 10), paddingHorizontal: 0 },
}));
