import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useContext, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { IsModalOpenContext } from '../../components/overlay/ModalContext';
import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import { useLifecycleEvent } from '../../hooks/useLifecycleEvent';
import type { TabParamList } from '../../navigation/TabParamList';
import { selectUnsavedDate } from '../../redux/selectors';
import { selectToday } from '../../redux/slices/calendarSlice';
import { selectDayEdit } from '../../redux/slices/dayEditsSlice';
import { DayEditor } from './DayEditor';

export function TodayScreen({
  navigation,
}: BottomTabScreenProps<TabParamList, 'Today'>): ReactNode {
  const store = useAppStore();
  const today = useAppSelector(selectToday);
  // An edit exists at launch only when it could not be saved before the app ended.
  const [date, setDate] = useState(() => selectUnsavedDate(store.getState()) ?? today);
  const shownToday = useRef(today);
  const isModalOpen = useContext(IsModalOpenContext);

  /** Keeps a day that has unsaved input or an open dialog, so that midnight never replaces it. */
  function showToday(): void {
    if (!isModalOpen && !selectDayEdit(store.getState(), date)) {
      shownToday.current = today;
      setDate(today);
    }
  }

  function followNewDay(): void {
    if (shownToday.current !== today) {
      showToday();
    }
  }

  const handleDateChange = useEffectEvent(followNewDay);
  const handleTabPress = useEffectEvent(showToday);
  useLifecycleEvent('foreground', followNewDay);
  useEffect(() => handleDateChange(), [today]);
  useEffect(() => navigation.addListener('tabPress', () => handleTabPress()), [navigation]);

  return <DayEditor date={date} onChangeDate={setDate} />;
}
