import { createElement } from 'react';
import type { DateTimePicker } from '../../../src/infrastructure/device/dateTimePicker/DateTimePicker';

/** A test chooses with `fireEvent(screen.getByTestId('date-time-picker'), 'change', date)`. */
export function createFakeDateTimePicker(): DateTimePicker {
  return {
    presentation: 'dialog',
    Picker: (props) => createElement('DateTimePicker', { testID: 'date-time-picker', ...props }),
  };
}
