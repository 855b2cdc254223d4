import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

export const EmptyState = memo(function EmptyStateView({
  icon,
  title,
  message,
  children,
}: EmptyStateProps) {
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <Icon name={icon} size={64} color="secondaryText" />
        <AppText variant="button" align="center" isBold>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="secondaryText" align="center">
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.gap },
  summary: {
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.large,
  },
});
