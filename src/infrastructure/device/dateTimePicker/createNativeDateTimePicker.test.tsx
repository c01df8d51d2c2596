import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createNativeDateTimePicker } from './createNativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { Picker } = createNativeDateTimePicker();
const DIALOG_COUNT = Platform.select({ android: 1, ios: 0 });

function createPicker(onChange = jest.fn()) {
  return (
    <Picker mode="date" value={new Date(2027, 2, 18)} onChange={onChange} onDismiss={jest.fn()} />
  );
}

function chooseDate(date) {
  const nativePicker =
    Platform.OS === 'android' ? DateTimePickerAndroid.open : NativeDateTimePicker;
  const [{ onValueChange }] = nativePicker.mock.lastCall;
  onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date);
}

beforeEach(() => {
  jest.clearAllMocks();
});

it('passes the chosen date to the latest onChange', () => {
  const handleChange = jest.fn();
  render(createPicker());
  screen.rerender(createPicker(handleChange));

  chooseDate(new Date(2027, 2, 2));

  expect(handleChange).toHaveBeenCalledWith(new Date(2027, 2, 2));
});

it('does not reopen the Android dialog on a render', () => {
  render(createPicker());

  screen.rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(DIALOG_COUNT);
});

it('closes the Android dialog on unmount', () => {
  render(createPicker());

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledTimes(DIALOG_COUNT);
});
