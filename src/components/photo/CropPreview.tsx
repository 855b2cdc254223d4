import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Size } from '../../constants/theme';
import type { CropRegion, SourceImage } from '../../device/PhotoLibrary';
import { createStyleHook } from '../../hooks/useTheme';

/** Leaves a dimmed margin that shows what lies outside the region. */
const FRAME_SIZE_RATIO = 0.84;

interface CropPreviewProps {
  image: SourceImage;
  region: CropRegion;
  size: Size;
}

/** Shows `region` of `image` in a fixed square frame. */
export const CropPreview = memo(function CropPreviewView({
  image,
  region,
  size,
}: CropPreviewProps) {
  const styles = useStyles();
  const frameSize = Math.round(Math.min(size.width, size.height) * FRAME_SIZE_RATIO);
  const frameLeft = (size.width - frameSize) / 2;
  const frameTop = (size.height - frameSize) / 2;
  const shortSide = Math.min(image.width, image.height);
  const dpPerPixel = frameSize / region.size;

  // Only the transform follows `region`, because Android decodes an image again when it is resized.
  const imageStyle = {
    width: (frameSize * image.width) / shortSide,
    height: (frameSize * image.height) / shortSide,
    transform: [
      { translateX: frameLeft - region.x * dpPerPixel },
      { translateY: frameTop - region.y * dpPerPixel },
      { scale: shortSide / region.size },
    ],
  };
  const scrimStyle = {
    borderLeftWidth: frameLeft,
    borderRightWidth: frameLeft,
    borderTopWidth: frameTop,
    borderBottomWidth: frameTop,
  };
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Image
        source={{ uri: image.uri }}
        resizeMethod="scale"
        fadeDuration={0}
        style={[styles.image, imageStyle]}
      />
      <View style={[styles.scrim, scrimStyle]}>
        <View style={styles.frame} />
      </View>
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  image: { position: 'absolute', top: 0, left: 0, transformOrigin: 'left top' },
  scrim: { flex: 1, borderColor: colors.scrim },
  frame: { flex: 1, borderWidth: 3, borderColor: colors.accent },
}));
