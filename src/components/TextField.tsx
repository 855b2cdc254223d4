import { useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { FailedValidationCountContext } from '../hooks/useForm';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { useTheme } from '../hooks/useTheme';
import { FieldLabel } from './FieldLabel';
import { FormError } from './FormError';
import { ScrollToViewContext } from './ScrollArea';
import { TextBox, type TextBoxProps } from './TextBox';

/** With fewer lines of text than this above the keyboard, the label scrolls out of view. */
const MIN_LINE_COUNTS_FOR_LABEL = { singleLine: 12, multiline: 18 };

export interface TextFieldProps extends Omit<TextBoxProps, 'hasError' | 'onFocus' | 'onBlur'> {
  hint?: string;
  error?: string | null;
}

/** A labelled input that scrolls into view for the keyboard, and on each submit that it fails. */
export function TextField({ hint, error, ...textBoxProps }: TextFieldProps) {
  const scrollToView = useContext(ScrollToViewContext);
  const failedValidationCount = useContext(FailedValidationCountContext);
  const keyboardHeight = useKeyboardHeight();
  const { viewport, fontSizes } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef<View>(null);
  const inputRef = useRef<View>(null);

  const errorKey = error ? `${failedValidationCount} ${error}` : null;
  const isTyping = isFocused && keyboardHeight > 0;
  const minLineCount =
    MIN_LINE_COUNTS_FOR_LABEL[textBoxProps.multiline ? 'multiline' : 'singleLine'];
  const hasRoomForLabel = viewport.height - keyboardHeight >= minLineCount * fontSizes.body;
  useEffect(() => {
    const view = hasRoomForLabel ? fieldRef.current : inputRef.current;
    if (view !== null && (isTyping || errorKey !== null)) {
      scrollToView?.(view);
    }
  }, [isTyping, errorKey, hasRoomForLabel, scrollToView]);

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <FieldLabel label={textBoxProps.label} hint={hint} />
      <View ref={inputRef} collapsable={false}>
        <TextBox
          {...textBoxProps}
          hasError={Boolean(error)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
      {error ? <FormError>{error}</FormError> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.tiny },
});
