import { SPACING } from '../constants/theme';
import { createStyleHook } from '../hooks/useTheme';
import { PressTarget, type PressTargetProps } from './PressTarget';

/** The frame of a tappable row in a `SearchScreen`. */
export function SearchResultRow(props: Omit<PressTargetProps, 'style'>) {
  const styles = useStyles();
  return <PressTarget {...props} style={styles.row} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    padding: SPACING.gap,
    borderBottomWidth: 1,
    borderColor: colors.panelBorder,
  },
}));
