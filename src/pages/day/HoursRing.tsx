import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { TickedRing } from '../../components/TickedRing';
import type { NamedCategory } from '../../domain/catalog/Category';
import { sumHours, type CategoryHours } from '../../domain/day/DayEntry';
import { getCategoryHours } from '../../domain/day/editDay';
import { MAX_HOURS_PER_DAY } from '../../domain/limits';
import { useLocalization } from '../../hooks/useLocalization';

interface HoursRingProps {
  categories: NamedCategory[];
  entries: CategoryHours[];
}

/** The ring closes at this total. */
const FULL_RING_HOURS = 8;
const MAX_LARGE_TEXT_LENGTH = 4;
const MAX_SINGLE_LINE_LENGTH = 6;

export function HoursRing({ categories, entries }: HoursRingProps): ReactNode {
  const { t, formatHours } = useLocalization();
  const totalHours = sumHours(entries);
  const text = formatHours(totalHours);
  const segments = categories.map(({ id, color }) => ({
    key: id,
    color,
    fraction: getCategoryHours(entries, id) / Math.max(totalHours, FULL_RING_HOURS),
  }));
  return (
    <TickedRing size={98} segments={segments}>
      <AppText
        aria-label={t('day.total', { hours: text })}
        variant={text.length > MAX_LARGE_TEXT_LENGTH ? 'button' : 'figure'}
        tone={totalHours > MAX_HOURS_PER_DAY ? 'danger' : undefined}
        align="center"
        allowFontScaling={false}
      >
        {text.length > MAX_SINGLE_LINE_LENGTH ? text.replace(/\s/, '\n') : text}
      </AppText>
    </TickedRing>
  );
}
