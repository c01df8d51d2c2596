import { getMonth, type IsoMonth } from '../../domain/calendar/IsoMonth';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectToday } from '../../redux/slices/calendarSlice';

export function useCurrentMonth(): IsoMonth {
  return getMonth(useAppSelector(selectToday));
}
