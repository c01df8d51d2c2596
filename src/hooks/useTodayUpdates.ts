import { useCallback, useEffect } from 'react';
import { toIsoDate } from '../domain/calendar/IsoDate';
import { setToday } from '../redux/slices/calendarSlice';
import { useAdapters } from './useAdapters';
import { useAppDispatch } from './useAppStore';
import { useLifecycleEvent } from './useLifecycleEvent';

/** Polling also follows a change of the clock or the time zone, which a midnight timer misses. */
const POLL_INTERVAL_MS = 10_000;

/** Advances `today` at midnight and when the app returns to the foreground. */
export function useTodayUpdates(): void {
  const { clock } = useAdapters();
  const dispatch = useAppDispatch();
  const updateToday = useCallback(() => {
    dispatch(setToday(toIsoDate(clock.getCurrentTime())));
  }, [clock, dispatch]);

  useLifecycleEvent('foreground', updateToday);
  useEffect(() => {
    const interval = setInterval(updateToday, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [updateToday]);
}
