import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { Section } from '../../components/Section';
import { listWeekdays, type WeekdayIndex } from '../../domain/calendar/IsoDate';
import { useLocalization } from '../../hooks/useLocalization';
import { capitalizeFirstLetter } from '../../i18n/capitalizeFirstLetter';

interface WeekdayChipsProps {
  weekdays: WeekdayIndex[];
  onChange: (weekdays: WeekdayIndex[]) => void;
}

export function WeekdayChips({ weekdays, onChange }: WeekdayChipsProps): ReactNode {
  const { t, firstWeekday, formatWeekday } = useLocalization();

  function toggleWeekday(weekday: WeekdayIndex): void {
    onChange(
      weekdays.includes(weekday)
        ? weekdays.filter((other) => other !== weekday)
        : [...weekdays, weekday],
    );
  }

  return (
    <Section title={t('reminders.weekdays')}>
      <Card>
        <ChipGroup label={t('reminders.weekdays')}>
          {listWeekdays(firstWeekday).map((weekday) => (
            <Chip
              key={weekday}
              role="checkbox"
              label={capitalizeFirstLetter(formatWeekday(weekday, 'long'))}
              isSelected={weekdays.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
            />
          ))}
        </ChipGroup>
      </Card>
    </Section>
  );
}
