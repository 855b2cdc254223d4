import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** In landscape, fills the space above the pinned controls, which frees height for the content. */
export function SideHeader({ children }: { children: ReactNode }) {
  return <View style={styles.header}>{children}</View>;
}

const styles = StyleSheet.create({
  header: { marginBottom: 'auto' },
});
