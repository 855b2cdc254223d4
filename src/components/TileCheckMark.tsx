import { View } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import { createStyleHook } from '../hooks/useTheme';
import { Icon } from './Icon';

/** Marks a selected tile in its top right corner. */
export function TileCheckMark({ size }: { size: number }) {
  const styles = useStyles();
  return (
    <View style={styles.checkMark}>
      <Icon name="check-bold" size={size} color="onAccent" />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  checkMark: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: SPACING.tiny,
    borderBottomLeftRadius: RADII.field,
    backgroundColor: colors.accent,
  },
}));
