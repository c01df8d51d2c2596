import { useEffect } from 'react';
import { useAdapters } from '../../hooks/useAdapters';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { setSelectedMonth } from '../../redux/slices/calendarSlice';

/** Opens the day or the Preview that a tapped reminder is about. */
export function useReminderTaps(): void {
  const { notifications } = useAdapters();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  useEffect(
    () =>
      notifications.addTapListener((target) => {
        if (target.screen === 'day') {
          navigation.navigate('Day', { date: target.date });
        } else {
          dispatch(setSelectedMonth(target.month));
          navigation.popTo('Tabs', { screen: 'Preview' });
        }
      }),
    [dispatch, navigation, notifications],
  );
}
