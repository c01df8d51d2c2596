import { resolveUsualWeek, type UsualWeek } from '../domain/schedule/planScheduledDays';
import { selectSettings } from '../redux/selectors';
import { useAppSelector } from './useAppStore';
import { useCatalog } from './useCatalog';

export function useUsualWeek(): UsualWeek {
  const schedule = useAppSelector((state) => selectSettings(state).weeklySchedule);
  return resolveUsualWeek(schedule, useCatalog());
}
