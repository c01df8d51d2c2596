import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ChipGroupProps {
  /** Read by screen readers. */
  label: string;
  children: ReactNode;
}

/** Lays out chips in rows that wrap, so that every option is visible. */
export function ChipGroup({ label, children }: ChipGroupProps): ReactNode {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 2 },
});
