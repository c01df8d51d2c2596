import type { IsoMonth } from '../domain/calendar/IsoMonth';
import { getRatePeriod, type RatePeriod } from '../domain/rates/RatePeriod';
import { selectSettings } from '../redux/selectors';
import { useAppSelector } from './useAppStore';

export function useRatePeriod(month: IsoMonth): RatePeriod {
  return useAppSelector((state) => getRatePeriod(selectSettings(state).ratePeriods, month));
}
