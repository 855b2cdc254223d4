import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppText, type AppTextProps } from './AppText';

/** Explanatory text, aligned with the screen's title. */
export const Paragraph = memo(function ParagraphView(props: AppTextProps) {
  return <AppText variant="label" color="secondaryText" style={styles.paragraph} {...props} />;
});

const styles = StyleSheet.create({
  paragraph: { marginHorizontal: SPACING.gap },
});
