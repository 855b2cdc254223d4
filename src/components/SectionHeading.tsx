import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';

export const SectionHeading = memo(function SectionHeadingView({ children }: { children: string }) {
  return (
    <AppText color="accentText" isHeading style={styles.heading}>
      {children}
    </AppText>
  );
});

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.medium, marginHorizontal: SPACING.gap },
});
