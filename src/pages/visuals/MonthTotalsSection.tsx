import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { MonthSummary } from '../../domain/report/YearSummary';
import { useIsFirstRender } from '../../hooks/useIsFirstRender';
import { useLocalization } from '../../hooks/useLocalization';
import { capitalizeFirstLetter } from '../../i18n/capitalizeFirstLetter';

/** The exact values behind the year's charts, for the months that have any. */
export function MonthTotalsSection({ months }: { months: MonthSummary[] }): ReactNode {
  const { t, formatAmount, formatDistance, formatHours, formatMonth } = useLocalization();
  // The section starts below the screen's edge, so it renders after the charts.
  const isFirstRender = useIsFirstRender();
  const activeMonths = months.filter(
    ({ hours, km, grandTotal }) => hours > 0 || km > 0 || grandTotal > 0,
  );
  if (isFirstRender || activeMonths.length === 0) {
    return null;
  }
  return (
    <Section title={t('visuals.year.months')}>
      <ListCard>
        {activeMonths.map(({ month, hours, km, grandTotal, currency }) => (
          <ListRow
            key={month}
            title={capitalizeFirstLetter(formatMonth(month, 'long'))}
            subtitle={`${formatHours(hours)} · ${formatDistance(km)}`}
            trailing={
              <AppText variant="bodyStrong" isTabular>
                {formatAmount(grandTotal, currency)}
              </AppText>
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
