import type { PropsWithChildren, ReactNode } from 'react';
import { useDeferredWhileHidden } from '../hooks/useDeferredWhileHidden';
import { LocalizationContext, useLocalization } from '../hooks/useLocalization';

/** Lets a new language appear on the visible screen before the hidden tabs are translated. */
export function TabLocalization({ children }: PropsWithChildren): ReactNode {
  const localization = useDeferredWhileHidden(useLocalization());
  return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}
