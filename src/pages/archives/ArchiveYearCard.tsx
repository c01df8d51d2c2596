import ArrowRight2 from 'iconsax-react-nativejs/dist/cjs/ArrowRight2';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Column, Row } from '../../components/Stack';
import type { ArchiveSummary } from '../../domain/archive/MonthArchive';
import type { ArchiveYear } from '../../domain/archive/groupArchivesByYear';
import { toIsoDate } from '../../domain/calendar/IsoDate';
import { useLocalization } from '../../hooks/useLocalization';
import { capitalizeFirstLetter } from '../../i18n/capitalizeFirstLetter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useTheme } from '../../theme/useTheme';

function ArchiveRow({ month, closedAt, grandTotal, currency }: ArchiveSummary): ReactNode {
  const { t, formatAmount, formatDate, formatMonth } = useLocalization();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={DocumentText}
      title={capitalizeFirstLetter(formatMonth(month, 'long'))}
      subtitle={t('archives.archivedOn', { date: formatDate(toIsoDate(closedAt), 'short') })}
      trailing={
        <Row gap={6}>
          <AppText variant="bodyStrong" isTabular>
            {formatAmount(grandTotal, currency)}
          </AppText>
          <ArrowRight2 size={16} color={colors.secondaryText} />
        </Row>
      }
      onPress={() => navigation.navigate('ArchivedReport', { month })}
    />
  );
}

export function ArchiveYearCard({ year, archives, totals }: ArchiveYear): ReactNode {
  const { formatAmount } = useLocalization();
  return (
    <ListCard>
      <Row accessible role="heading" align="flex-start" style={styles.heading}>
        <AppText variant="section">{year}</AppText>
        <Column gap={0} align="flex-end" isFlexible>
          {totals.map(({ currency, amount }) => (
            <AppText key={currency} variant="section" tone="primary" isTabular>
              {formatAmount(amount, currency)}
            </AppText>
          ))}
        </Column>
      </Row>
      {archives.map((archive) => (
        <ArchiveRow key={archive.month} {...archive} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: 13 } });
