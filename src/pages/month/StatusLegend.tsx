import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Stack';
import { DAY_APPEARANCE } from '../../components/day/dayAppearance';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../theme/useTheme';

export const StatusLegend = memo(function StatusLegend(): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const entries = [
    { label: t('common.dayStatus.checked'), ...DAY_APPEARANCE.checked },
    { label: t('common.dayStatus.draft'), ...DAY_APPEARANCE.draft },
    { label: t('common.leaveKind.leave'), ...DAY_APPEARANCE.leave },
    { label: t('common.leaveKind.recovery'), ...DAY_APPEARANCE.recovery },
  ];
  return (
    <Row aria-hidden gap={2} justify="center" isWrapping>
      {entries.map(({ label, tone, icon: EntryIcon }) => (
        <Row key={tone} gap={5} style={styles.entry}>
          <EntryIcon size={14} variant="Bold" color={colors.tones[tone].foreground} />
          <AppText variant="caption" tone="neutral">
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({ entry: { paddingHorizontal: 6 } });
