import { useState, type ReactNode } from 'react';
import { DividedList } from '../../components/DividedList';
import { RadioRow } from '../../components/RadioRow';
import { SwitchRow } from '../../components/SwitchRow';
import { TemplateRadioRow } from '../../components/day/TemplateRadioRow';
import { DAY_OFF_ICON } from '../../components/day/dayAppearance';
import { Sheet } from '../../components/overlay/Sheet';
import type { WeekdayIndex } from '../../domain/calendar/IsoDate';
import { listTemplates, type DayTemplate } from '../../domain/day/DayTemplate';
import { useCatalog } from '../../hooks/useCatalog';
import { useLocalization } from '../../hooks/useLocalization';
import { useService } from '../../hooks/useService';
import { useUsualWeek } from '../../hooks/useUsualWeek';
import { capitalizeFirstLetter } from '../../i18n/capitalizeFirstLetter';
import { setScheduledTemplate } from '../../services/schedule/setScheduledTemplate';

interface WeekdaySheetProps {
  weekday: WeekdayIndex;
  isOpen: boolean;
  onClose: () => void;
}

const MONDAY_TO_FRIDAY: WeekdayIndex[] = [1, 2, 3, 4, 5];

export function WeekdaySheet({ weekday, isOpen, onClose }: WeekdaySheetProps): ReactNode {
  const { t, formatWeekday } = useLocalization();
  const templates = listTemplates(useCatalog());
  const currentTemplate = useUsualWeek()[weekday];
  const saveTemplate = useService(setScheduledTemplate);
  const [appliesToWeek, setAppliesToWeek] = useState(false);
  const isWeekday = MONDAY_TO_FRIDAY.includes(weekday);

  async function selectTemplate(template: DayTemplate | null): Promise<void> {
    const weekdays = appliesToWeek && isWeekday ? MONDAY_TO_FRIDAY : [weekday];
    if ((await saveTemplate(weekdays, template)).isSuccess) {
      setAppliesToWeek(false);
      onClose();
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={capitalizeFirstLetter(formatWeekday(weekday, 'long'))}
    >
      <DividedList>
        {isWeekday && (
          <SwitchRow
            title={t('month.usualWeek.applyToWeek')}
            isOn={appliesToWeek}
            onChange={setAppliesToWeek}
          />
        )}
        {templates.map((template) => (
          <TemplateRadioRow
            key={template.id}
            template={template}
            isSelected={template.id === currentTemplate?.id}
            onPress={() => selectTemplate(template)}
          />
        ))}
        <RadioRow
          icon={DAY_OFF_ICON}
          tone="neutral"
          title={t('month.usualWeek.dayOff')}
          isSelected={!currentTemplate}
          onPress={() => selectTemplate(null)}
        />
      </DividedList>
    </Sheet>
  );
}
