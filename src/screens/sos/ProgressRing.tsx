import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

const STROKE_RATIO = 0.095;

interface ProgressRingProps {
  size: number;
  /** From 0 to 1, clockwise from the top. */
  progress: number;
}

/** Drawn with views, because an SVG library would add 5% to the bytecode for this one shape. */
export function ProgressRing({ size, progress }: ProgressRingProps) {
  const { colors } = useTheme();
  const degrees = progress * 360;
  const strokeWidth = Math.round(size * STROKE_RATIO);
  const circle = [StyleSheet.absoluteFill, { borderRadius: size / 2, borderWidth: strokeWidth }];
  const capShape = { width: strokeWidth, height: strokeWidth, borderRadius: strokeWidth / 2 };

  const cap = <View style={[styles.cap, capShape, { backgroundColor: colors.sosBorder }]} />;
  const semicircle = (
    <RightHalf size={size}>
      <View style={[circle, { borderColor: colors.sosBorder }]} />
    </RightHalf>
  );
  const leadingSemicircle = <Rotated degrees={degrees - 180}>{semicircle}</Rotated>;

  return (
    <View style={styles.clip}>
      <View style={[circle, { borderColor: colors.track }]} />
      {degrees < 180 ? (
        <RightHalf size={size}>{leadingSemicircle}</RightHalf>
      ) : (
        <>
          {semicircle}
          {leadingSemicircle}
        </>
      )}
      {cap}
      <Rotated degrees={degrees}>{cap}</Rotated>
    </View>
  );
}

function Rotated({ degrees, children }: { degrees: number; children: ReactNode }) {
  const transform = [{ rotate: `${degrees}deg` }];
  return <View style={[StyleSheet.absoluteFill, { transform }]}>{children}</View>;
}

/** Shows only what lies to the right of the ring's centre. */
function RightHalf({ size, children }: { size: number; children: ReactNode }) {
  return (
    <View style={[styles.clip, { transform: [{ translateX: size / 2 }] }]}>
      <View style={[StyleSheet.absoluteFill, { transform: [{ translateX: -size / 2 }] }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' },
  cap: { alignSelf: 'center' },
});
