import { View } from 'react-native';
import { Grid } from '../../components/Grid';
import { RADII, SPACING } from '../../constants/theme';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import {
  DOCK_BORDER_WIDTH,
  DOCK_GAP,
  DOCK_PADDING,
  getDockCellWidths,
  getDockColumnCount,
} from './appLayout';
import { SlotTile, type SlotActionProps } from './SlotTile';
import { useDockLabelWidths } from './useDockLabelWidths';
import { useSlotCells } from './useSlotCells';

interface DockProps extends SlotActionProps {
  /** The width that the parent gives the dock. */
  width: number;
}

export function Dock({ width, isEditing = false, onAppPress }: DockProps) {
  const styles = useStyles();
  const theme = useTheme();
  const cells = useSlotCells('home', isEditing);
  const labelWidths = useDockLabelWidths(cells);
  if (cells.length === 0) {
    return null;
  }

  const tiles = cells.map(cell => (
    <SlotTile key={cell.index} {...cell} isEditing={isEditing} onAppPress={onAppPress} />
  ));
  const columnCount = getDockColumnCount(theme, width);
  if (columnCount < cells.length) {
    return (
      <Grid columnCount={columnCount} gap={DOCK_GAP} style={styles.dock}>
        {tiles}
      </Grid>
    );
  }

  const cellWidths = getDockCellWidths(width, labelWidths);
  return (
    <View style={[styles.dock, styles.singleRow]}>
      {tiles.map((tile, index) => (
        <View key={tile.key} style={{ width: cellWidths[index] }}>
          {tile}
        </View>
      ))}
    </View>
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
  singleRow: { flexDirection: 'row', justifyContent: 'space-between' },
}));
