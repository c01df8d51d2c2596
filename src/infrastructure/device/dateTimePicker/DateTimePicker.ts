import type { ComponentType } from 'react';

export interface PickerProps {
  mode: 'date' | 'time';
  value: Date;
  accessibilityLabel: string;
  locale: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (value: Date) => void;
  /** Called when the user closes a `dialog` picker without choosing. */
  onDismiss: () => void;
}

export interface DateTimePicker {
  /**
   * A `dialog` picker opens its own window when mounted and calls `onChange` once.
   * An `inline` picker is a view that calls `onChange` on every adjustment.
   */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<PickerProps>;
}
