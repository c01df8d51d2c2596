import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Column } from './Stack';

interface SectionProps {
  title?: string;
  /** An explanation below the content. */
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactNode {
  return (
    <Column gap={7}>
      {title !== undefined && (
        <AppText role="heading" variant="captionStrong" tone="neutral" style={styles.title}>
          {title}
        </AppText>
      )}
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" tone="neutral" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 4, marginHorizontal: 6 },
  footnote: { marginHorizontal: 6, marginBottom: 8 },
});
