import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Column, Row } from '../../components/Stack';
import { DAY_APPEARANCE } from '../../components/day/dayAppearance';
import { BackHeader } from '../../components/screen/BackHeader';
import { Screen } from '../../components/screen/Screen';
import type { IsoDate } from '../../domain/calendar/IsoDate';
import { useCatalog } from '../../hooks/useCatalog';
import { useLocalization } from '../../hooks/useLocalization';
import { useMonthDays } from '../../hooks/useMonthDays';
import { useService } from '../../hooks/useService';
import { useUndoToast } from '../../hooks/useUndoToast';
import { capitalizeFirstLetter } from '../../i18n/capitalizeFirstLetter';
import { describeDay } from '../../i18n/describeDay';
import type { ScreenProps } from '../../navigation/RootParamList';
import { applyActionToDays } from '../../services/days/applyActionToDays';

export function UncheckedDaysScreen({
  navigation,
  route,
}: ScreenProps<'UncheckedDays'>): ReactNode {
  const { month } = route.params;
  const localization = useLocalization();
  const { t, formatDate, formatMonth } = localization;
  const catalog = useCatalog();
  const applyAction = useService(applyActionToDays);
  const showUndoToast = useUndoToast();
  // A checked row stays in place, so that a double tap cannot reach the row below it.
  const [checkedDates, setCheckedDates] = useState<IsoDate[]>([]);
  const listedDays = useMonthDays(month)?.days.filter(
    (day) =>
      day.status === 'draft' || (day.status === 'checked' && checkedDates.includes(day.date)),
  );
  const draftDays = listedDays?.filter((day) => day.status === 'draft');
  const header = (
    <BackHeader
      title={t('month.unchecked.title')}
      subtitle={capitalizeFirstLetter(formatMonth(month, 'withYear'))}
    />
  );

  async function checkDays(dates: IsoDate[]): Promise<void> {
    setCheckedDates([...checkedDates, ...dates]);
    const result = await applyAction(dates, { kind: 'check' });
    if (result.isSuccess) {
      showUndoToast(t('month.unchecked.done', { count: dates.length }), result.value);
    }
  }

  if (!listedDays || !draftDays) {
    return <Screen header={header} isLoading />;
  }
  if (draftDays.length === 0) {
    return (
      <Screen
        header={header}
        footer={
          <Button label={t('common.actions.done')} variant="primary" onPress={navigation.goBack} />
        }
      >
        <EmptyState
          icon={TickCircle}
          tone="success"
          title={t('month.unchecked.emptyTitle')}
          message={t('month.unchecked.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('month.unchecked.checkAll')}
          icon={TickCircle}
          variant="primary"
          onPress={() => checkDays(draftDays.map((day) => day.date))}
        />
      }
    >
      <ListCard>
        {listedDays.map((day) => {
          const dateText = formatDate(day.date, 'shortWithWeekday');
          return (
            <Row key={day.date}>
              <Column isFlexible>
                <ListRow
                  title={capitalizeFirstLetter(dateText)}
                  subtitle={describeDay(day, catalog, localization)}
                  {...DAY_APPEARANCE[day.status]}
                  onPress={() => navigation.navigate('Day', { date: day.date })}
                />
              </Column>
              <IconButton
                icon={TickCircle}
                tone="success"
                label={t('month.unchecked.checkDay', { date: dateText })}
                isDisabled={day.status === 'checked'}
                onPress={() => checkDays([day.date])}
              />
            </Row>
          );
        })}
      </ListCard>
    </Screen>
  );
}
