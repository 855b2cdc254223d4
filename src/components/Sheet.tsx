import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../constants/theme';
import { useModal } from '../hooks/useModal';
import { createStyleHook, useTheme } from '../hooks/useTheme';
import { PinnedArea } from './PinnedArea';
import { ScreenTitle } from './ScreenTitle';
import { ScrollArea } from './ScrollArea';

const MAX_SHEET_WIDTH = 640;

interface SheetProps {
  title: string;
  /** An image before the title. */
  leading?: ReactNode;
  onDismiss(): void;
  /** Buttons, one of which closes the sheet. */
  children: ReactNode;
}

/** A bottom sheet, open while mounted. Drags and taps outside are ignored, as a tremor causes both. */
export function Sheet({ title, leading, onDismiss, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isReduceMotionEnabled } = useTheme();
  useModal(onDismiss);
  return (
    <Portal>
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.scrim]} />
      <BottomSheet
        animateOnMount={!isReduceMotionEnabled}
        enableContentPanningGesture={false}
        handleComponent={null}
        backgroundComponent={null}
        topInset={insets.top}
        // The library's defaults present the whole sheet as one slider.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <BottomSheetView style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
          <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
            <View role="dialog" aria-modal aria-label={title} style={styles.content}>
              <ScrollArea>
                <PinnedArea>
                  <View style={styles.header}>
                    {leading}
                    <View style={styles.title}>
                      <ScreenTitle title={title} variant="button" />
                    </View>
                  </View>
                  {children}
                </PinnedArea>
              </ScrollArea>
            </View>
          </View>
        </BottomSheetView>
      </BottomSheet>
    </Portal>
  );
}

const useStyles = createStyleHook(({ colors, viewport }) => ({
  scrim: { backgroundColor: colors.scrim },
  panel: {
    alignSelf: 'center',
    width: Math.min(MAX_SHEET_WIDTH, viewport.width),
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.controlBorder,
    backgroundColor: colors.panel,
  },
  content: { maxHeight: viewport.height - SPACING.gap, padding: SPACING.small },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
  },
  title: { flexShrink: 1 },
}));
