import Sun1 from 'iconsax-react-nativejs/dist/cjs/Sun1';
import Warning2 from 'iconsax-react-nativejs/dist/cjs/Warning2';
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
import { findEditError } from './dayEdit';
import { getEditedStatus, useEditValue, useOpenDay } from './useDayEdit';

interface DayHeaderProps {
  hasBackButton?: boolean;
  onChangeDate: (date: IsoDate) => void;
}

export function DayHeader({ hasBackButton, onChangeDate }: DayHeaderProps): ReactNode {
  const localization = useLocalization();
  const { t, formatDate, formatWeekday } = localization;
  const { storedDay } = useOpenDay();
  const today = useAppSelector(selectToday);
  const status = useEditValue(({ day }) => getEditedStatus(storedDay, day));
  const isInvalid = useEditValue((edit) => findEditError(edit, localization) !== undefined);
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
        {isInvalid ? (
          <Badge label={t('day.notSaved')} tone="danger" icon={Warning2} />
        ) : (
          <Badge label={t(`common.dayStatus.${status}`)} {...DAY_APPEARANCE[status]} />
        )}
      </View>
    </HeaderComponent>
  );
}
