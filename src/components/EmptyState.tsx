import type { Icon } from 'iconsax-react-nativejs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../theme/palettes';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Column } from './Stack';

interface EmptyStateProps {
  icon: Icon;
  tone?: Tone;
  title: string;
  message: string;
  /** The next step, when the screen's footer does not already offer it. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Column gap={16} align="center" justify="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} isLarge />
      <Column gap={6} style={styles.text}>
        <AppText role="heading" variant="section" align="center">
          {title}
        </AppText>
        <AppText tone="neutral" align="center">
          {message}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: 28 },
  text: { maxWidth: 310 },
});
