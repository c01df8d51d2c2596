import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { DividedList } from '../../components/DividedList';
import { ListRow } from '../../components/ListRow';
import { TextButton } from '../../components/TextButton';
import { TEMPLATE_ICONS } from '../../components/day/dayAppearance';
import type { ScheduledDay } from '../../domain/schedule/planScheduledDays';
import { useLocalization } from '../../hooks/useLocalization';
import { useService } from '../../hooks/useService';
import { useUndoToast } from '../../hooks/useUndoToast';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { fillScheduledDays } from '../../services/schedule/fillScheduledDays';
import { CalendarSheet, useIsSheetCompact } from './CalendarSheet';
import { formatDayRanges } from './formatDayRanges';

interface FillMonthSheetProps {
  isOpen: boolean;
  scheduledDays: ScheduledDay[];
  onClose: () => void;
}

/** Shows which empty days the usual week will fill, and fills them. */
export function FillMonthSheet({ isOpen, scheduledDays, onClose }: FillMonthSheetProps): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const fillDays = useService(fillScheduledDays);
  const showUndoToast = useUndoToast();
  const subtitle = useIsSheetCompact() ? undefined : t('month.fill.subtitle');
  const count = scheduledDays.length;
  const templates = [...new Set(scheduledDays.map((day) => day.template))];

  async function handleFill(): Promise<void> {
    const result = await fillDays(scheduledDays.map((day) => day.date));
    if (result.isSuccess) {
      onClose();
      showUndoToast(t('month.fill.done', { count }), result.value);
    }
  }

  return (
    <CalendarSheet
      isOpen={isOpen}
      onClose={onClose}
      title={count > 0 ? t('month.fill.title') : t('month.fill.emptyTitle')}
      subtitle={count > 0 ? subtitle : t('month.fill.emptySubtitle')}
      footer={
        count > 0 ? (
          <Button
            label={t('month.fill.confirm', { count })}
            variant="primary"
            onPress={handleFill}
          />
        ) : (
          <Button label={t('common.actions.close')} onPress={onClose} />
        )
      }
    >
      <DividedList>
        {templates.map((template) => {
          const dates = scheduledDays
            .filter((day) => day.template === template)
            .map((day) => day.date);
          return (
            <ListRow
              key={template.id}
              icon={TEMPLATE_ICONS[template.kind]}
              title={template.name}
              subtitle={formatDayRanges(dates)}
              value={t('month.fill.dayCount', { count: dates.length })}
            />
          );
        })}
        <TextButton
          icon={Edit2}
          label={t('month.fill.editWeek')}
          onPress={() => navigation.navigate('UsualWeek')}
        />
      </DividedList>
    </CalendarSheet>
  );
}
