import CalendarEdit from 'iconsax-react-nativejs/dist/cjs/CalendarEdit';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { DAY_OFF_ICON, TEMPLATE_ICONS } from '../../components/day/dayAppearance';
import { BackHeader } from '../../components/screen/BackHeader';
import { Screen } from '../../components/screen/Screen';
import { listWeekdays, type WeekdayIndex } from '../../domain/calendar/IsoDate';
import { listTemplates } from '../../domain/day/DayTemplate';
import { useCatalog } from '../../hooks/useCatalog';
import { useLocalization } from '../../hooks/useLocalization';
import { useUsualWeek } from '../../hooks/useUsualWeek';
import { capitalizeFirstLetter } from '../../i18n/capitalizeFirstLetter';
import type { ScreenProps } from '../../navigation/RootParamList';
import { WeekdaySheet } from './WeekdaySheet';

export function UsualWeekScreen({ navigation }: ScreenProps<'UsualWeek'>): ReactNode {
  const { t, firstWeekday, formatWeekday } = useLocalization();
  const usualWeek = useUsualWeek();
  const hasTemplates = listTemplates(useCatalog()).length > 0;
  const [sheet, setSheet] = useState<{ weekday: WeekdayIndex; isOpen: boolean }>({
    weekday: firstWeekday,
    isOpen: false,
  });
  const header = <BackHeader title={t('month.usualWeek.title')} />;

  if (!hasTemplates) {
    return (
      <Screen
        header={header}
        footer={
          <Button
            label={t('month.usualWeek.createDayType')}
            variant="primary"
            onPress={() => navigation.navigate('DayTypeEditor', {})}
          />
        }
      >
        <EmptyState
          icon={CalendarEdit}
          title={t('month.usualWeek.emptyTitle')}
          message={t('month.usualWeek.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button label={t('common.actions.done')} variant="primary" onPress={navigation.goBack} />
      }
    >
      <Section footnote={t('month.usualWeek.footnote')}>
        <ListCard>
          {listWeekdays(firstWeekday).map((weekday) => {
            const template = usualWeek[weekday];
            return (
              <ListRow
                key={weekday}
                icon={template ? TEMPLATE_ICONS[template.kind] : DAY_OFF_ICON}
                tone={template ? 'primary' : 'neutral'}
                title={capitalizeFirstLetter(formatWeekday(weekday, 'long'))}
                subtitle={template?.name ?? t('month.usualWeek.dayOff')}
                onPress={() => setSheet({ weekday, isOpen: true })}
              />
            );
          })}
        </ListCard>
      </Section>
      <WeekdaySheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />
    </Screen>
  );
}
