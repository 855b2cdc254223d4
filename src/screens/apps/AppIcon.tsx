import { memo, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../hooks/useTheme';

const CORNER_RADIUS_RATIO = 0.26;
const PLACEHOLDER_GLYPH_RATIO = 0.6;

interface AppIconProps {
  /** A placeholder replaces a `null` or unreadable file. */
  iconUri: string | null;
  size: number;
}

export const AppIcon = memo(function AppIconView({ iconUri, size }: AppIconProps) {
  const { colors, sizeScale } = useTheme();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const width = Math.round(size * sizeScale);
  const shape = { width, height: width, borderRadius: width * CORNER_RADIUS_RATIO };

  if (iconUri === null || iconUri === failedUri) {
    return (
      <View style={[styles.placeholder, shape, { backgroundColor: colors.track }]}>
        <Icon name="apps" size={size * PLACEHOLDER_GLYPH_RATIO} color="secondaryText" />
      </View>
    );
  }
  return (
    <Image
      aria-hidden
      source={{ uri: iconUri }}
      fadeDuration={0}
      onError={() => setFailedUri(iconUri)}
      style={shape}
    />
  );
});

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
