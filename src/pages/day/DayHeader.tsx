import Sun1 from 'iconsax-react-nativejs/dist/cjs/Sun1';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { DAY_APPEARANCE } from '../../components/day/dayAppearance';
import { BackHeader } from '../../components/screen/BackHeader';
import { Header } from '../../components/screen/Header';
import { getWeekday, type IsoDate } from '../../domain/calendar/IsoDate';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { capitalizeFirstLetter } from '../../i18n/capitalizeFirstLetter';
import { selectToday } from '../../redux/slices/calendarSlice';
import { getEditedStatus, useEditValue, useOpenDay } from './useDayEdit';

interface DayHeaderProps {
  hasBackButton?: boolean;
  onChangeDate: (date: IsoDate) => void;
}

export function DayHeader({ hasBackButton, onChangeDate }: DayHeaderProps): ReactNode {
  const { t, formatDate, formatWeekday } = useLocalization();
  const { storedDay } = useOpenDay();
  const today = useAppSelector(selectToday);
  const status = useEditValue(({ day }) => getEditedStatus(storedDay, day));
  const HeaderComponent = hasBackButton ? BackHeader : Header;
  return (
    <HeaderComponent
      title={capitalizeFirstLetter(formatWeekday(getWeekday(storedDay.date), 'long'))}
      subtitle={formatDate(storedDay.date, 'long')}
    >
      {!hasBackButton && storedDay.date !== today && (
        <IconButton
          icon={Sun1}
          tone="primary"
          label={t('day.goToToday')}
          onPress={() => onChangeDate(today)}
        />
      )}
      <View accessible role="status">
        <Badge label={t(`common.dayStatus.${status}`)} {...DAY_APPEARANCE[status]} />
      </View>
    </HeaderComponent>
  );
}
