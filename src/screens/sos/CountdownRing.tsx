import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SECOND_MS } from '../../constants/time';
import { useTheme } from '../../hooks/useTheme';
import { useUptime } from '../../hooks/useUptime';
import type { Hold } from '../../services/sos/holdTracker';
import { ProgressRing } from './ProgressRing';

const FRAME_INTERVAL_MS = 33;
const DIGIT_RATIO = 0.52;

interface CountdownRingProps {
  hold: Hold;
  size: number;
}

export const CountdownRing = memo(function CountdownRingView({ hold, size }: CountdownRingProps) {
  const { isReduceMotionEnabled } = useTheme();
  const uptimeMs = useUptime(isReduceMotionEnabled ? SECOND_MS : FRAME_INTERVAL_MS);
  const heldMs = Math.min(Math.max(0, uptimeMs - hold.startElapsedMs), hold.durationMs);
  const remainingSeconds = Math.max(1, Math.ceil((hold.durationMs - heldMs) / SECOND_MS));
  const fontSize = Math.round(size * DIGIT_RATIO);

  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <ProgressRing size={size} progress={heldMs / hold.durationMs} />
      <AppText isBold style={{ fontSize, lineHeight: size }}>
        {String(remainingSeconds)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
