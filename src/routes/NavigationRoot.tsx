import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { OverlayProvider } from '../components/overlay/OverlayProvider';
import { useTheme } from '../theme/useTheme';
import { RootNavigator } from './RootNavigator';

export function NavigationRoot(): ReactNode {
  const { colors, colorScheme } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, colorScheme],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <OverlayProvider>
        <RootNavigator />
      </OverlayProvider>
    </NavigationContainer>
  );
}
