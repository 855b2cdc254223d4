import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';

export const IsInButtonRowContext = createContext(false);

/** Gives each `BigButton` in `children` an equal share of one row. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      <IsInButtonRowContext value={true}>{children}</IsInButtonRowContext>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gap },
});
