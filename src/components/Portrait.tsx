import { memo, useState } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useLayoutFlag } from '../hooks/useLayoutFlag';
import { useServices } from '../hooks/useServices';
import { createStyleHook } from '../hooks/useTheme';
import { Icon } from './Icon';

/** A square photo in a wider frame than this would lose part of the face. */
const MAX_CROP_ASPECT_RATIO = 1.25;

/** Magnifies the photo's top left corner, which is background, to fill a wide frame. */
const BACKDROP_SCALE = 40;

interface PortraitProps {
  /** A file name in the photo library. A placeholder replaces a `null` or missing file. */
  photoUri: string | null;
  /** Sets the frame's size. */
  style: StyleProp<ViewStyle>;
  placeholderSize?: number;
}

/** A person's photo. In a wide frame the face stays whole. */
export const Portrait = memo(function PortraitView({
  photoUri,
  style,
  placeholderSize = 48,
}: PortraitProps) {
  const styles = useStyles();
  const { photos } = useServices().device;
  const [failedPhotoUri, setFailedPhotoUri] = useState<string | null>(null);
  const [isWide, setIsWide] = useLayoutFlag();
  const hasPhoto = photoUri !== null && photoUri !== failedPhotoUri;
  const source = hasPhoto ? { uri: photos.getUri(photoUri) } : null;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setIsWide(layout.width > layout.height * MAX_CROP_ASPECT_RATIO);
  }

  return (
    <View aria-hidden style={[styles.frame, style]} onLayout={handleLayout}>
      {source && isWide && (
        <Image source={source} resizeMode="stretch" fadeDuration={0} style={styles.backdrop} />
      )}
      {source ? (
        <Image
          source={source}
          fadeDuration={0}
          onError={() => setFailedPhotoUri(photoUri)}
          style={isWide ? styles.centeredPhoto : StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="account" size={placeholderSize} color="secondaryText" />
      )}
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.panelBorder,
  },
  backdrop: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    transformOrigin: 'left top',
    transform: [{ scale: BACKDROP_SCALE }],
  },
  centeredPhoto: { position: 'absolute', height: '100%', aspectRatio: MAX_CROP_ASPECT_RATIO },
}));
