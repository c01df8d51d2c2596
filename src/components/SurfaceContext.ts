import { createContext, useContext } from 'react';
import { useTheme } from '../theme/useTheme';

export const SurfaceContext = createContext<'background' | 'card'>('background');

/** Returns the fill that makes a control stand out from the surface under it. */
export function useControlColor(): string {
  const { colors } = useTheme();
  return useContext(SurfaceContext) === 'card' ? colors.input : colors.card;
}
