import { useState } from 'react';
import type { IsoDate } from '../../domain/calendar/IsoDate';

export type SelectionMode = 'browse' | 'select' | 'fill';

export interface DaySelection {
  mode: SelectionMode;
  /** The dates that the user picked in `select` mode, or excluded in `fill` mode. */
  toggledDates: IsoDate[];
  setMode(mode: SelectionMode): void;
  /** Adds `dates`, or removes them when all are toggled already. Starts `select` mode if needed. */
  toggleDates(dates: IsoDate[]): void;
}

export function useDaySelection(): DaySelection {
  const [mode, setMode] = useState<SelectionMode>('browse');
  const [toggledDates, setToggledDates] = useState<IsoDate[]>([]);
  return {
    mode,
    toggledDates,
    setMode(newMode) {
      setMode(newMode);
      // The dates remain in browse mode, so that a sheet keeps its content while it slides out.
      if (newMode !== 'browse') {
        setToggledDates([]);
      }
    },
    toggleDates(dates) {
      if (mode === 'browse') {
        setMode('select');
        setToggledDates(dates);
        return;
      }
      const otherDates = toggledDates.filter((date) => !dates.includes(date));
      const areAllToggled = dates.every((date) => toggledDates.includes(date));
      setToggledDates(areAllToggled ? otherDates : [...otherDates, ...dates]);
    },
  };
}
