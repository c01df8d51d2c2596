import type { IsoMonth } from '../domain/calendar/IsoMonth';
import { selectSelectedMonth } from '../redux/slices/calendarSlice';
import { useAppSelector } from './useAppStore';
import { useLastVisibleValue } from './useLastVisibleValue';

/** Returns the month that Month, Receipts and Preview share. Only the visible tab loads it. */
export function useSelectedMonth(): IsoMonth {
  return useLastVisibleValue(useAppSelector(selectSelectedMonth));
}
