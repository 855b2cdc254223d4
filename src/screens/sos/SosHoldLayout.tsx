import { useEffect, useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SideHeader } from '../../components/SideHeader';
import { SPACING } from '../../constants/theme';
import { useHoldGesture } from '../../hooks/useHoldGesture';
import { useServices } from '../../hooks/useServices';
import { createStyleHook } from '../../hooks/useTheme';
import { HoldOverlay } from './HoldOverlay';
import { SosButton } from './SosButton';

interface SosHoldLayoutProps {
  children: ReactNode;
  /** Pinned beside the SOS button. */
  sideButton: ReactNode;
  /** Shown above the buttons in landscape. */
  sideHeader?: ReactNode;
}

/** A screen with the SOS button. During a hold, the overlay replaces everything but that button. */
export function SosHoldLayout({ children, sideButton, sideHeader }: SosHoldLayoutProps) {
  const styles = useStyles();
  const { sos, pressDebouncer } = useServices();
  const hold = useStore(sos, state => state.hold);
  const isTouchHold = hold?.kind === 'touch';
  // Always enabled, because a finger can bounce off the button before the hold has rendered.
  const screenGesture = useHoldGesture('screen');
  const awaitsReleaseRef = useRef(false);

  useEffect(() => {
    awaitsReleaseRef.current ||= isTouchHold;
  }, [isTouchHold]);

  // The status screen cancels the gestures, but the touch still ends here. Recording that release
  // keeps a bounce of the same finger from pressing whatever has appeared under it.
  function recordHoldRelease({ nativeEvent }: GestureResponderEvent): void {
    const touch = nativeEvent.changedTouches[0];
    if (awaitsReleaseRef.current && touch !== undefined) {
      awaitsReleaseRef.current = isTouchHold || nativeEvent.touches.length > 0;
      pressDebouncer.recordRelease({ point: { x: touch.pageX, y: touch.pageY } });
    }
  }

  const controls = (
    <>
      {sideHeader && <SideHeader>{sideHeader}</SideHeader>}
      <View style={styles.emergencyRow}>
        <View style={styles.sosCell}>
          <SosButton />
        </View>
        <View style={styles.sideCell}>
          <View style={hold === null ? styles.sideButton : styles.hidden}>{sideButton}</View>
        </View>
      </View>
    </>
  );
  return (
    <GestureDetector gesture={screenGesture} touchAction={isTouchHold ? 'none' : 'auto'}>
      <View collapsable={false} style={styles.fill} onTouchEnd={recordHoldRelease}>
        <ScreenLayout controls={controls} isFullWidth>
          <View style={hold === null ? styles.fill : styles.hidden}>{children}</View>
          {hold !== null && <HoldOverlay hold={hold} />}
        </ScreenLayout>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({ isShortViewport, sizeScale }) => ({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  emergencyRow: {
    minHeight: (isShortViewport ? 72 : 92) * sizeScale,
    flexDirection: 'row',
    gap: SPACING.gap,
  },
  sosCell: { flex: 8 },
  sideCell: { flex: 7 },
  sideButton: { flexGrow: 1 },
}));
