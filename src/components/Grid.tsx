import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../constants/theme';
import { splitIntoChunks } from '../utils/chunk';

interface GridProps {
  /** Each child needs `flexGrow: 1` to fill the height of its row. */
  children: ReactNode;
  columnCount: number;
  gap?: number;
  style?: StyleProp<ViewStyle>;
  rowStyle?: StyleProp<ViewStyle>;
}

/** Lays out `children` in rows of equal-width cells. */
export function Grid({ children, columnCount, gap = SPACING.gap, style, rowStyle }: GridProps) {
  return (
    <View style={[{ gap }, style]}>
      {splitIntoChunks(Children.toArray(children), columnCount).map((cells, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }, rowStyle]}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cells[columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1, minWidth: 0 },
});
