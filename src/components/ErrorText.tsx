import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** An inline error, announced to the screen reader when it appears. */
export const ErrorText = memo(function ErrorTextView({ children }: { children: string }) {
  useAnnouncement(children);
  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-circle" size={26} color="errorText" />
      <AppText variant="label" color="errorText" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gap, paddingHorizontal: SPACING.tiny },
  text: { flex: 1 },
});
