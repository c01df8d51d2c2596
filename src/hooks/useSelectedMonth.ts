import type { IsoMonth } from '../domain/calendar/IsoMonth';
import { selectSelectedMonth } from '../redux/slices/calendarSlice';
import { useAppSelector } from './useAppStore';
import { useDeferredWhileHidden } from './useDeferredWhileHidden';

/** Returns the month that Month, Receipts and Preview share. The visible tab loads it first. */
export function useSelectedMonth(): IsoMonth {
  return useDeferredWhileHidden(useAppSelector(selectSelectedMonth));
}
