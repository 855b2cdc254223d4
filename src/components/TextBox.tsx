import type { Ref } from 'react';
import { View, type TextInput as NativeTextInput, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { RADII, SPACING } from '../constants/theme';
import { TARGET_SIZES } from '../constants/touch';
import { FONT_FAMILY } from '../constants/typography';
import { useServices } from '../hooks/useServices';
import { createStyleHook } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';

const MULTILINE_HEIGHT = 148;
const ICON_AREA_WIDTH = 56;

export interface TextBoxProps extends Pick<
  TextInputProps,
  | 'placeholder'
  | 'inputMode'
  | 'multiline'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'autoFocus'
  | 'enterKeyHint'
  | 'submitBehavior'
  | 'onSubmitEditing'
> {
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText(value: string): void;
  onFocus?(): void;
  onBlur?(): void;
  ref?: Ref<NativeTextInput>;
  icon?: IconName;
  hasError?: boolean;
}

/** A bare text input. Forms use `TextField`, which adds the visible label and the error. */
export function TextBox({ label, icon, hasError, onChangeText, ...inputProps }: TextBoxProps) {
  const styles = useStyles();
  const { setupSession } = useServices();

  function handleChangeText(value: string): void {
    setupSession.recordActivity();
    onChangeText(value);
  }

  return (
    <View>
      <TextInput
        {...inputProps}
        mode="outlined"
        aria-label={label}
        error={hasError}
        onChangeText={handleChangeText}
        allowFontScaling={false}
        // Autofill would offer the helper's own details, and could store medical data.
        autoComplete="off"
        importantForAutofill="no"
        style={[styles.input, inputProps.multiline && styles.multiline]}
        contentStyle={[
          styles.content,
          icon && styles.contentAfterIcon,
          inputProps.multiline && styles.multilineContent,
        ]}
        outlineStyle={styles.outline}
      />
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color="secondaryText" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, fontSizes, sizeScale }) => ({
  input: {
    height: TARGET_SIZES.regular * sizeScale,
    fontSize: fontSizes.body,
    backgroundColor: colors.control,
  },
  multiline: { height: MULTILINE_HEIGHT * sizeScale },
  content: { fontFamily: FONT_FAMILY, letterSpacing: 0 },
  multilineContent: { paddingTop: SPACING.small, paddingBottom: SPACING.small },
  contentAfterIcon: { paddingHorizontal: ICON_AREA_WIDTH * sizeScale },
  outline: { borderRadius: RADII.field },
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: ICON_AREA_WIDTH * sizeScale,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
