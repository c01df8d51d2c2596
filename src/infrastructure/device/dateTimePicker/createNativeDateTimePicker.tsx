import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DateTimePicker, PickerProps } from './DateTimePicker';

// The library's Android component reopens its dialog, which discards the user's selection,
// whenever a callback prop changes identity.
function AndroidDialogPicker({ mode, value, onChange, onDismiss }: PickerProps): null {
  const [initialValue] = useState(value);
  const handleChange = useEffectEvent(onChange);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      onValueChange: (_event, date) => handleChange(date),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, initialValue]);

  return null;
}

function IosInlinePicker(props: PickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      mode={props.mode}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      value={props.value}
      accessibilityLabel={props.accessibilityLabel}
      locale={props.locale}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onChange(date)}
    />
  );
}

export function createNativeDateTimePicker(): DateTimePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidDialogPicker }
    : { presentation: 'inline', Picker: IosInlinePicker };
}
