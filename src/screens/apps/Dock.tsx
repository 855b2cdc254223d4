import { Grid } from '../../components/Grid';
import { RADII, SPACING } from '../../constants/theme';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { DOCK_BORDER_WIDTH, DOCK_GAP, DOCK_PADDING, getDockColumnCount } from './appLayout';
import { SlotTile, type SlotActionProps } from './SlotTile';
import { useSlotCells } from './useSlotCells';

interface DockProps extends SlotActionProps {
  /** The width that the parent gives the dock, which sets its column count. */
  width: number;
}

export function Dock({ width, isEditing = false, onAppPress }: DockProps) {
  const styles = useStyles();
  const theme = useTheme();
  const cells = useSlotCells('home', isEditing);
  if (cells.length === 0) {
    return null;
  }
  const columnCount = Math.min(cells.length, getDockColumnCount(theme, width));
  return (
    <Grid columnCount={columnCount} gap={DOCK_GAP} style={styles.dock}>
      {cells.map(cell => (
        <SlotTile key={cell.index} {...cell} isEditing={isEditing} onAppPress={onAppPress} />
      ))}
    </Grid>
  );
}

const useStyles = createStyleHook(({ colors, isShortViewport }) => ({
  dock: {
    rowGap: SPACING.gap,
    paddingHorizontal: DOCK_PADDING,
    paddingVertical: isShortViewport ? 5 : 7,
    borderRadius: RADII.dock,
    borderWidth: DOCK_BORDER_WIDTH,
    borderColor: colors.controlBorder,
    backgroundColor: colors.panel,
  },
}));
