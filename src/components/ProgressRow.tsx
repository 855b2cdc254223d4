import { memo } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../hooks/useTheme';
import { Card } from './Card';
import { Icon } from './Icon';
import { RowText } from './RowText';

interface ProgressRowProps {
  title: string;
  detail?: string;
}

/** An operation in progress. */
export const ProgressRow = memo(function ProgressRowView({ title, detail }: ProgressRowProps) {
  const { colors, isReduceMotionEnabled } = useTheme();
  useAnnouncement(title);
  return (
    <Card accessible style={styles.row}>
      {isReduceMotionEnabled ? (
        <Icon name="timer-sand" size={36} color="accentText" />
      ) : (
        <ActivityIndicator aria-hidden size="large" color={colors.accentText} />
      )}
      <RowText title={title} detail={detail} />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.small,
  },
});
