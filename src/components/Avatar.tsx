import { memo } from 'react';
import { RADII } from '../constants/theme';
import { TARGET_SIZES } from '../constants/touch';
import { createStyleHook } from '../hooks/useTheme';
import { Portrait } from './Portrait';

/** A small `Portrait` for the start of a row. */
export const Avatar = memo(function AvatarView({ photoUri }: { photoUri: string | null }) {
  const styles = useStyles();
  return <Portrait photoUri={photoUri} placeholderSize={40} style={styles.avatar} />;
});

const useStyles = createStyleHook(({ sizeScale }) => ({
  avatar: { width: TARGET_SIZES.minimum * sizeScale, aspectRatio: 1, borderRadius: RADII.field },
}));
