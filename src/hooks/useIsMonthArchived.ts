import type { IsoMonth } from '../domain/calendar/IsoMonth';
import { selectSettings } from '../redux/selectors';
import { useAppSelector } from './useAppStore';

export function useIsMonthArchived(month: IsoMonth): boolean {
  return useAppSelector((state) => selectSettings(state).archivedMonths.includes(month));
}
