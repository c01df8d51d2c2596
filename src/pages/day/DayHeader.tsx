import Sun1 from 'iconsax-react-nativejs/dist/cjs/Sun1';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { BackHeader } from '../../components/screen/BackHeader';
import { Header } from '../../components/screen/Header';
import { getWeekday, type IsoDate } from '../../domain/calendar/IsoDate';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { capitalizeFirstLetter } from '../../i18n/capitalizeFirstLetter';
import { selectToday } from '../../redux/slices/calendarSlice';

interface DayHeaderProps {
  date: IsoDate;
  badge: ReactNode;
  hasBackButton?: boolean;
  onChangeDate: (date: IsoDate) => void;
}

export function DayHeader({ date, badge, hasBackButton, onChangeDate }: DayHeaderProps): ReactNode {
  const { t, formatDate, formatWeekday } = useLocalization();
  const today = useAppSelector(selectToday);
  const HeaderComponent = hasBackButton ? BackHeader : Header;
  return (
    <HeaderComponent
      title={capitalizeFirstLetter(formatWeekday(getWeekday(date), 'long'))}
      subtitle={formatDate(date, 'long')}
    >
      {!hasBackButton && date !== today && (
        <IconButton
          icon={Sun1}
          tone="primary"
          label={t('day.goToToday')}
          onPress={() => onChangeDate(today)}
        />
      )}
      {badge}
    </HeaderComponent>
  );
}
