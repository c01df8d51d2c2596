import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState, type ReactNode } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import type { TabParamList } from '../../navigation/TabParamList';
import { selectToday } from '../../redux/slices/calendarSlice';
import { selectDayEdit } from '../../redux/slices/dayEditsSlice';
import { DayEditor } from './DayEditor';

export function TodayScreen({
  navigation,
}: BottomTabScreenProps<TabParamList, 'Today'>): ReactNode {
  const today = useAppSelector(selectToday);
  const [date, setDate] = useState(today);
  const [followedToday, setFollowedToday] = useState(today);
  // A new day waits while the user is editing, so that midnight never replaces their input.
  const isNewDayDue = useAppSelector(
    (state) => followedToday !== today && !selectDayEdit(state, date),
  );
  if (isNewDayDue) {
    setFollowedToday(today);
    setDate(today);
  }

  useEffect(
    () => navigation.addListener('tabPress', () => setFollowedToday(date)),
    [navigation, date],
  );

  return <DayEditor date={date} onChangeDate={setDate} />;
}
