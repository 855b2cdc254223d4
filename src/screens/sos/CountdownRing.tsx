import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { SECOND_MS } from '../../constants/time';
import { useTheme } from '../../hooks/useTheme';
import { useUptime } from '../../hooks/useUptime';
import type { Hold } from '../../services/sos/holdTracker';

const FRAME_INTERVAL_MS = 33;
const STROKE_RATIO = 0.095;
const DIGIT_RATIO = 0.52;

interface CountdownRingProps {
  hold: Hold;
  size: number;
}

export const CountdownRing = memo(function CountdownRingView({ hold, size }: CountdownRingProps) {
  const { colors, isReduceMotionEnabled } = useTheme();
  const uptimeMs = useUptime(isReduceMotionEnabled ? SECOND_MS : FRAME_INTERVAL_MS);
  const heldMs = Math.min(Math.max(0, uptimeMs - hold.startElapsedMs), hold.durationMs);
  const remainingSeconds = Math.max(1, Math.ceil((hold.durationMs - heldMs) / SECOND_MS));
  const strokeWidth = size * STROKE_RATIO;
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth };
  const circumference = 2 * Math.PI * circle.r;
  const fontSize = Math.round(size * DIGIT_RATIO);

  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <View style={[StyleSheet.absoluteFill, styles.ring]}>
        <Svg width={size} height={size}>
          <Circle {...circle} fill="none" stroke={colors.track} />
          <Circle
            {...circle}
            fill="none"
            stroke={colors.sosBorder}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            strokeDashoffset={circumference * (1 - heldMs / hold.durationMs)}
          />
        </Svg>
      </View>
      <AppText isBold style={{ fontSize, lineHeight: size }}>
        {String(remainingSeconds)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  ring: { transform: [{ rotate: '-90deg' }] },
});
