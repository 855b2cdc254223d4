import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { createStyleHook } from '../hooks/useTheme';
import { PinnedArea } from './PinnedArea';

interface ScreenLayoutProps {
  children: ReactNode;
  /** Pinned below the content, or to its left in landscape. */
  controls: ReactNode;
  /** Lifts the width limit that keeps lines readable on a tablet. */
  isFullWidth?: boolean;
}

/** Keeps a screen clear of the system bars and the keyboard. */
export function ScreenLayout({ children, controls, isFullWidth = false }: ScreenLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const padding = {
    paddingTop: Math.max(insets.top, SPACING.gap),
    paddingBottom: Math.max(insets.bottom + SPACING.tiny, SPACING.gap) + keyboardHeight,
    paddingLeft: insets.left + SPACING.gap,
    paddingRight: insets.right + SPACING.gap,
  };
  return (
    <View style={[styles.page, padding]}>
      <View style={[styles.frame, !isFullWidth && styles.limitedWidth]}>
        <View style={styles.content}>{children}</View>
        <PinnedArea style={styles.controls}>{controls}</PinnedArea>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isLandscape, contentWidth, sideControlsWidth }) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  frame: {
    flex: 1,
    width: '100%',
    flexDirection: isLandscape ? 'row-reverse' : 'column',
    gap: isLandscape ? SPACING.medium : SPACING.gap,
  },
  limitedWidth: { maxWidth: contentWidth + (isLandscape ? sideControlsWidth + SPACING.medium : 0) },
  content: { flex: 1, gap: SPACING.gap },
  controls: isLandscape ? { width: sideControlsWidth, justifyContent: 'flex-end' } : {},
}));
