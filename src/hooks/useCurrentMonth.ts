import { getMonth, type IsoMonth } from '../domain/calendar/IsoMonth';
import { selectToday } from '../redux/slices/calendarSlice';
import { useAppSelector } from './useAppStore';

export function useCurrentMonth(): IsoMonth {
  return getMonth(useAppSelector(selectToday));
}
