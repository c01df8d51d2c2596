import { useState } from 'react';
import { useIsTabHidden } from './useIsTabHidden';

/** Returns `value`, except on a hidden tab, which gets a new one only when it is selected again. */
export function useLastVisibleValue<Value>(value: Value): Value {
  const isTabHidden = useIsTabHidden();
  const [lastVisibleValue, setLastVisibleValue] = useState(value);
  if (!isTabHidden && value !== lastVisibleValue) {
    setLastVisibleValue(value);
  }
  return isTabHidden ? lastVisibleValue : value;
}
