import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipStrip } from '../../components/ChipStrip';
import { DividedList } from '../../components/DividedList';
import { TemplateRadioRow } from '../../components/day/TemplateRadioRow';
import { TEMPLATE_ICONS } from '../../components/day/dayAppearance';
import type { DayEntry } from '../../domain/day/DayEntry';
import { listTemplates } from '../../domain/day/DayTemplate';
import type { DayAction } from '../../domain/day/applyDayAction';
import { useCatalog } from '../../hooks/useCatalog';
import { useDialogs } from '../../hooks/useDialogs';
import { useLocalization } from '../../hooks/useLocalization';
import { useService } from '../../hooks/useService';
import { useUndoToast } from '../../hooks/useUndoToast';
import { applyActionToDays } from '../../services/days/applyActionToDays';
import { SPACING } from '../../theme/metrics';
import { CalendarSheet, useIsSheetCompact } from './CalendarSheet';
import { formatDayRanges } from './formatDayRanges';

interface MultiDaySheetProps {
  isOpen: boolean;
  monthName: string;
  /** The selected days. */
  days: DayEntry[];
  onClose: () => void;
}

const BUILT_IN_ACTIONS = ['leave', 'recovery', 'check', 'clear'] as const;

export function MultiDaySheet({ isOpen, monthName, days, onClose }: MultiDaySheetProps): ReactNode {
  const { t } = useLocalization();
  const templates = listTemplates(useCatalog());
  const { confirmAction } = useDialogs();
  const applyAction = useService(applyActionToDays);
  const showUndoToast = useUndoToast();
  const isCompact = useIsSheetCompact();
  const [chosenAction, setChosenAction] = useState<DayAction>();
  // Each selection starts on the default action, because an earlier choice can be scrolled away.
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    setChosenAction(isOpen ? undefined : chosenAction);
  }
  const action: DayAction = chosenAction ?? templates[0] ?? { kind: 'leave' };
  const dates = days.map((day) => day.date);
  const count = dates.length;
  const templateId = 'id' in action ? action.id : null;
  const subtitle =
    count > 0 ? `${monthName} · ${formatDayRanges(dates)}` : t('month.multiDay.emptySubtitle');

  async function confirmOverwrite(): Promise<boolean> {
    const filledCount = days.filter((day) => day.status !== 'empty').length;
    if (filledCount === 0 || action.kind === 'check') {
      return true;
    }
    const operation = action.kind === 'clear' ? 'clear' : 'replace';
    return confirmAction({
      title: t(`month.multiDay.${operation}Title`, { count: filledCount }),
      message: t(`month.multiDay.${operation}Message`),
      confirmLabel: t(`month.multiDay.${operation}`),
      isDestructive: operation === 'clear',
    });
  }

  async function handleApply(): Promise<void> {
    if (!(await confirmOverwrite())) {
      return;
    }
    const result = await applyAction(dates, action);
    if (result.isSuccess) {
      onClose();
      showUndoToast(t('month.multiDay.applied', { count }), result.value);
    }
  }

  return (
    <CalendarSheet
      isOpen={isOpen}
      onClose={onClose}
      title={count > 0 ? t('month.multiDay.title', { count }) : t('month.multiDay.emptyTitle')}
      subtitle={isCompact ? undefined : subtitle}
      footer={
        <Button
          label={count > 0 ? t('month.multiDay.applyTo', { count }) : t('month.multiDay.apply')}
          variant="primary"
          isDisabled={count === 0}
          onPress={handleApply}
        />
      }
    >
      <ChipStrip parentPadding={SPACING.gutter} label={t('month.multiDay.apply')}>
        {BUILT_IN_ACTIONS.map((kind) => (
          <Chip
            key={kind}
            label={t(`month.multiDay.${kind}`)}
            isSelected={action.kind === kind}
            onPress={() => setChosenAction({ kind })}
          />
        ))}
      </ChipStrip>
      {isCompact && templates.length > 0 && (
        <View style={styles.templateChips}>
          <ChipStrip parentPadding={SPACING.gutter} label={t('day.templates')}>
            {templates.map((template) => (
              <Chip
                key={template.id}
                label={template.name}
                icon={TEMPLATE_ICONS[template.kind]}
                isSelected={template.id === templateId}
                onPress={() => setChosenAction(template)}
              />
            ))}
          </ChipStrip>
        </View>
      )}
      {!isCompact && (
        <DividedList>
          {templates.map((template) => (
            <TemplateRadioRow
              key={template.id}
              template={template}
              isSelected={template.id === templateId}
              onPress={() => setChosenAction(template)}
            />
          ))}
        </DividedList>
      )}
    </CalendarSheet>
  );
}

const styles = StyleSheet.create({ templateChips: { marginTop: 6 } });
