import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';

/** On a screen that is not in front, a new `value` renders only after the visible screen has. */
export function useDeferredWhileHidden<Value>(value: Value): Value {
  const deferredValue = useDeferredValue(value);
  return useIsFocused() ? value : deferredValue;
}
