import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { RADII, SPACING } from '../../constants/theme';

/** Keeps the switch and the buttons of one list item visibly together. */
export function ControlGroup({ children }: { children: ReactNode }) {
  return <Card style={styles.group}>{children}</Card>;
}

const styles = StyleSheet.create({
  group: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.dock,
  },
});
