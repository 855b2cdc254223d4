import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portrait } from '../../components/Portrait';
import { RADII, type Size } from '../../constants/theme';

const MIN_HEIGHT = 72;

/** How far the frame may differ from a square, in either direction, without cutting the face. */
const MAX_ASPECT_RATIO = 1.2;

/** The largest portrait that fits the height left by its siblings. */
export const LargePortrait = memo(function LargePortraitView({
  photoUri,
}: {
  photoUri: string | null;
}) {
  const [area, setArea] = useState<Size>({ width: 0, height: 0 });
  const width = Math.min(area.width, area.height * MAX_ASPECT_RATIO);
  const height = Math.min(area.height, area.width * MAX_ASPECT_RATIO);
  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      {height > 0 && (
        <Portrait
          photoUri={photoUri}
          placeholderSize={height / 2}
          style={[styles.portrait, { width, height }]}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  portrait: { position: 'absolute', borderRadius: RADII.dock },
});
