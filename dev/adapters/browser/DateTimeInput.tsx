import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ChangeEvent, ReactElement } from 'react';
import { toIsoDate } from '../../../src/domain/calendar/IsoDate';
import type { PickerProps } from '../../../src/infrastructure/device/dateTimePicker/DateTimePicker';

// While a year is being typed, the input passes through years such as 0020.
const DATE_RANGE = { min: '1900-01-01', max: '2999-12-31' };

export function DateTimeInput(props: PickerProps): ReactElement {
  const { mode, value, colorScheme, accentColor } = props;
  const parts = { date: toIsoDate(value), time: lightFormat(value, 'HH:mm') };

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    if (target.validity.valid) {
      const editedParts = { ...parts, [mode]: target.value };
      props.onChange(parseISO(`${editedParts.date}T${editedParts.time}`));
    }
  }

  return (
    <input
      className="date-time-input"
      data-testid="date-time-picker"
      aria-label={props.accessibilityLabel}
      type={mode}
      required
      defaultValue={parts[mode]}
      style={{ colorScheme, accentColor }}
      onChange={handleChange}
      {...(mode === 'date' && DATE_RANGE)}
    />
  );
}
