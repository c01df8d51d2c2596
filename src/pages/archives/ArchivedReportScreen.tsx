import type { ReactNode } from 'react';
import { BackHeader } from '../../components/screen/BackHeader';
import { getYear } from '../../domain/calendar/IsoMonth';
import { useLocalization } from '../../hooks/useLocalization';
import { capitalizeFirstLetter } from '../../i18n/capitalizeFirstLetter';
import type { ScreenProps } from '../../navigation/RootParamList';
import { ReportScreen } from '../preview/ReportScreen';

export function ArchivedReportScreen({ route }: ScreenProps<'ArchivedReport'>): ReactNode {
  const { formatMonth } = useLocalization();
  const { month } = route.params;
  return (
    <ReportScreen
      month={month}
      header={
        <BackHeader
          title={capitalizeFirstLetter(formatMonth(month, 'long'))}
          subtitle={String(getYear(month))}
        />
      }
    />
  );
}
