import CloseCircle from 'iconsax-react-nativejs/dist/cjs/CloseCircle';
import { useDeferredValue, type ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { Header } from '../../components/screen/Header';
import { MonthSwitcher } from '../../components/screen/MonthSwitcher';
import { Screen } from '../../components/screen/Screen';
import { getYear } from '../../domain/calendar/IsoMonth';
import { planScheduledDays } from '../../domain/schedule/planScheduledDays';
import { useIsMonthArchived } from '../../hooks/useIsMonthArchived';
import { useLocalization } from '../../hooks/useLocalization';
import { useMonthDays } from '../../hooks/useMonthDays';
import { useSelectedMonth } from '../../hooks/useSelectedMonth';
import { useUsualWeek } from '../../hooks/useUsualWeek';
import { capitalizeFirstLetter } from '../../i18n/capitalizeFirstLetter';
import { MonthActions } from './MonthActions';
import { MonthCalendar } from './MonthCalendar';
import { useDaySelection } from './useDaySelection';

export function MonthScreen(): ReactNode {
  const { t, formatMonth } = useLocalization();
  const month = useSelectedMonth();
  // The header shows a new month at once, and its calendar follows in a background render.
  const monthDays = useDeferredValue(useMonthDays(month));
  const isArchived = useIsMonthArchived(monthDays?.month ?? month);
  const selection = useDaySelection();
  const { mode, setMode } = selection;
  const usualWeek = useUsualWeek();
  const hasDaysToFill = planScheduledDays(monthDays?.days ?? [], usualWeek).length > 0;
  const hasHint = mode === 'select' || (mode === 'fill' && hasDaysToFill);

  const header = (
    <Header
      title={capitalizeFirstLetter(formatMonth(month, 'long'))}
      subtitle={hasHint ? t(`month.hint.${mode}`) : String(getYear(month))}
    >
      {mode === 'browse' ? (
        <MonthSwitcher />
      ) : (
        <IconButton
          icon={CloseCircle}
          label={t('month.endSelection')}
          onPress={() => setMode('browse')}
        />
      )}
    </Header>
  );
  return (
    <Screen
      header={header}
      footer={!isArchived && <MonthActions onChangeMode={setMode} />}
      isLoading={!monthDays}
      isStale={monthDays?.month !== month}
    >
      {monthDays && <MonthCalendar {...monthDays} selection={selection} />}
    </Screen>
  );
}
