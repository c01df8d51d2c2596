import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';

interface CardSegmentProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One row of a virtualised list whose rows together look like a `ListCard`. */
export function CardSegment({ index, itemCount, children }: CardSegmentProps): ReactNode {
  return (
    <Card
      style={[
        styles.segment,
        index > 0 && styles.squareTop,
        index < itemCount - 1 && styles.squareBottom,
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: { gap: 0, paddingVertical: 0 },
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
