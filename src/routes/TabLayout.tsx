import { useIsFocused, useRoute } from '@react-navigation/native';
import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';
import { GradientBackground } from '../components/screen/GradientBackground';
import { useIsFirstRender } from '../hooks/useIsFirstRender';
import { useLastVisibleValue } from '../hooks/useLastVisibleValue';
import { LocalizationContext, useLocalization } from '../hooks/useLocalization';

/** Keeps a tab's first render and its translation from delaying the response to a tap. */
export function TabLayout({ children }: PropsWithChildren): ReactNode {
  // The tab bar moves first. Today opens at launch, where there is no tap to answer.
  const { name } = useRoute();
  const isOpening = useIsFirstRender() && name !== 'Today';
  // A new language reaches the screen in front, then the tab under it, and others when shown.
  const localization = useLastVisibleValue(useLocalization());
  const deferredLocalization = useDeferredValue(localization);
  const isFocused = useIsFocused();
  return (
    <LocalizationContext value={isFocused ? localization : deferredLocalization}>
      <GradientBackground />
      {!isOpening && children}
    </LocalizationContext>
  );
}
