import { useCallback, useMemo } from 'react';
import { Grid } from '../../components/Grid';
import { PagedList, type PagedListProps } from '../../components/PagedList';
import { SPACING } from '../../constants/theme';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import type { SlotCell } from '../../services/apps/appSlots';
import { splitIntoChunks } from '../../utils/chunk';
import { getTileColumnCount } from '../../utils/tileLayout';
import { getPageTileHeight } from './appLayout';
import { SlotTile, type SlotActionProps } from './SlotTile';
import { useSlotCells } from './useSlotCells';

type AppPageProps = SlotActionProps & Pick<PagedListProps<SlotCell[]>, 'header' | 'emptyState'>;

/** The tiles of More Apps, in virtualised rows. */
export function AppPage({ isEditing = false, onAppPress, ...listProps }: AppPageProps) {
  const styles = useStyles();
  const theme = useTheme();
  const cells = useSlotCells('page', isEditing);
  const columnCount = getTileColumnCount(theme, theme.contentWidth);
  const rows = useMemo(() => splitIntoChunks(cells, columnCount), [cells, columnCount]);

  const renderRow = useCallback(
    (rowCells: SlotCell[]) => (
      <Grid columnCount={columnCount} style={styles.grid} rowStyle={styles.row}>
        {rowCells.map(cell => (
          <SlotTile key={cell.index} {...cell} isEditing={isEditing} onAppPress={onAppPress} />
        ))}
      </Grid>
    ),
    [columnCount, styles, isEditing, onAppPress],
  );

  return (
    <PagedList
      {...listProps}
      items={rows}
      renderItem={renderRow}
      minRowHeight={getPageTileHeight(theme)}
    />
  );
}

const useStyles = createStyleHook(theme => ({
  grid: { paddingTop: SPACING.gap },
  row: { minHeight: getPageTileHeight(theme) },
}));
