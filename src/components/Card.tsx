import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStylesHook } from '../theme/createStylesHook';
import { RADIUS, SPACING } from '../theme/metrics';
import { DividedList } from './DividedList';
import { SurfaceContext } from './SurfaceContext';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <SurfaceContext value="card">
      <View {...viewProps} style={[styles.card, style]} />
    </SurfaceContext>
  );
}

/** A card of rows separated by dividers. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.listCard}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.gap,
    padding: SPACING.cardPadding,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  listCard: { paddingVertical: 2 },
}));
