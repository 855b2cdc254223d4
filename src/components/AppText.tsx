import { memo, useState, type Ref } from 'react';
import {
  StyleSheet,
  Text,
  type LayoutChangeEvent,
  type StyleProp,
  type TextStyle,
} from 'react-native';
import type { ColorName } from '../constants/palettes';
import {
  BASE_FONT_SIZES,
  FONT_FAMILY,
  LINE_HEIGHT_RATIO,
  type TextVariant,
} from '../constants/typography';
import { useTheme } from '../hooks/useTheme';
import { estimateLongestWordWidth, estimateTextWidth } from '../utils/textWidth';

export interface AppTextProps {
  children: string;
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  isBold?: boolean;
  isHeading?: boolean;
  /** Fills the parent's width, shrinks to fit one line, and then ends in an ellipsis. */
  isSingleLine?: boolean;
  style?: StyleProp<TextStyle>;
  ref?: Ref<Text>;
}

/** All text in the app. It shrinks, down to the minimum size, rather than break a word. */
export const AppText = memo(function AppTextView({
  children,
  variant = 'body',
  color = 'text',
  align = 'left',
  isHeading = false,
  isBold = isHeading,
  isSingleLine = false,
  style,
  ref,
}: AppTextProps) {
  const { colors, fontSizes, viewport } = useTheme();
  const preferredSize = fontSizes[variant];
  const layoutKey = `${preferredSize} ${viewport.width} ${children}`;
  const [reduction, setReduction] = useState({ layoutKey: '', fontSize: 0 });
  const fontSize = reduction.layoutKey === layoutKey ? reduction.fontSize : preferredSize;
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);

  function fitToWidth({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasWrapped = layout.height > lineHeight * 1.5;
    if (layout.width === 0 || !(isSingleLine || hasWrapped)) {
      return;
    }
    const estimateWidth = isSingleLine ? estimateTextWidth : estimateLongestWordWidth;
    const minSize = Math.min(BASE_FONT_SIZES[variant], BASE_FONT_SIZES.caption);
    const fittingSize = Math.max(minSize, Math.floor(layout.width / estimateWidth(children, 1)));
    if (fittingSize < fontSize) {
      setReduction({ layoutKey, fontSize: fittingSize });
    }
  }

  return (
    <Text
      // A new text in an unchanged box causes no layout event, so it is mounted again.
      key={layoutKey}
      ref={ref}
      role={isHeading ? 'heading' : undefined}
      // The theme has already applied the phone's font scale.
      allowFontScaling={false}
      numberOfLines={isSingleLine ? 1 : undefined}
      onLayout={fitToWidth}
      style={[
        styles.text,
        isBold && styles.bold,
        isSingleLine && styles.singleLine,
        { color: colors[color], fontSize, lineHeight, textAlign: align },
        style,
      ]}
    >
      {children}
    </Text>
  );
});

const styles = StyleSheet.create({
  text: { fontFamily: FONT_FAMILY, maxWidth: '100%', minWidth: 0, includeFontPadding: false },
  bold: { fontWeight: 'bold' },
  singleLine: { alignSelf: 'stretch' },
});
