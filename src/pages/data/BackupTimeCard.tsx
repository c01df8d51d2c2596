import ShieldSecurity from 'iconsax-react-nativejs/dist/cjs/ShieldSecurity';
import ShieldTick from 'iconsax-react-nativejs/dist/cjs/ShieldTick';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column } from '../../components/Stack';
import { toIsoDate } from '../../domain/calendar/IsoDate';
import { useLocalization } from '../../hooks/useLocalization';

interface BackupTimeCardProps {
  label: string;
  /** Milliseconds since the epoch, or `null` when there is no backup. */
  time: number | null;
  message: string;
}

export function BackupTimeCard({ label, time, message }: BackupTimeCardProps): ReactNode {
  const { t, formatDate, formatTime } = useLocalization();
  const hasBackup = time !== null;
  const title = hasBackup
    ? t('backup.dateAndTime', { date: formatDate(toIsoDate(time), 'long'), time: formatTime(time) })
    : t('backup.data.noBackup');

  return (
    <Card style={styles.card}>
      <IconTile
        icon={hasBackup ? ShieldTick : ShieldSecurity}
        tone={hasBackup ? 'success' : 'primary'}
        isLarge
      />
      <Column gap={2}>
        {hasBackup && (
          <AppText variant="captionStrong" tone="success" align="center">
            {label}
          </AppText>
        )}
        <AppText variant="section" align="center">
          {title}
        </AppText>
      </Column>
      <AppText variant="caption" tone="neutral" align="center">
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', paddingVertical: 20 } });
