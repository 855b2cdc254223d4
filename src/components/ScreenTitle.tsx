import { memo } from 'react';
import { StyleSheet, View, type Text } from 'react-native';
import { SPACING } from '../constants/theme';
import type { TextVariant } from '../constants/typography';
import { useAccessibilityFocus } from '../hooks/useAccessibilityFocus';
import { AppText } from './AppText';

export interface ScreenTitleProps {
  title: string;
  subtitle?: string;
  align?: 'left' | 'center';
  variant?: TextVariant;
}

/** The heading of a screen, dialog or sheet. It takes accessibility focus when it appears. */
export const ScreenTitle = memo(function ScreenTitleView({
  title,
  subtitle,
  align,
  variant = 'title',
}: ScreenTitleProps) {
  const headingRef = useAccessibilityFocus<Text>(title);

  return (
    <View style={styles.container}>
      <AppText ref={headingRef} variant={variant} align={align} isHeading>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText color="secondaryText" align={align}>
          {subtitle}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: SPACING.gap, paddingHorizontal: SPACING.gap, paddingVertical: SPACING.tiny },
});
