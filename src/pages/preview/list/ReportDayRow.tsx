import type { ReactNode } from 'react';
import { DAY_APPEARANCE } from '../../../components/day/dayAppearance';
import { getDayOfMonth, getWeekday } from '../../../domain/calendar/IsoDate';
import type { ReportDay } from '../../../domain/report/MonthlyReport';
import { useLocalization } from '../../../hooks/useLocalization';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { ReportRow } from './ReportRow';

export function ReportDayRow({ day }: { day: ReportDay }): ReactNode {
  const { t, formatDate, formatDistance, formatHours, formatWeekday } = useLocalization();
  const navigation = useAppNavigation();
  const { date, status, leaveKind, totalHours } = day;
  const isWorkDay = leaveKind === 'none';
  return (
    <ReportRow
      tile={{
        number: getDayOfMonth(date),
        caption: formatWeekday(getWeekday(date), 'short'),
        label: formatDate(date, 'shortWithWeekday'),
        tone: DAY_APPEARANCE[isWorkDay ? status : leaveKind].tone,
      }}
      title={isWorkDay && day.dayTypeName ? day.dayTypeName : t(`export.leaveKind.${leaveKind}`)}
      details={[
        day.placeName,
        day.km > 0 && formatDistance(day.km),
        day.allowance && t('export.columns.allowance'),
      ]}
      note={day.note}
      badgeLabel={status === 'draft' ? t('common.dayStatus.draft') : undefined}
      value={totalHours > 0 ? formatHours(totalHours) : undefined}
      onPress={() => navigation.navigate('Day', { date })}
    />
  );
}
