import type { ReactNode } from 'react';
import { useAppSelector } from '../hooks/useAppStore';
import { selectPreferences } from '../redux/selectors';
import { MainTabs } from './MainTabs';
import { RootStack } from './RootStack';
import { DATA_ROUTES } from './dataRoutes';
import { RECEIPT_ROUTES } from './receiptRoutes';
import { REPORT_ROUTES } from './reportRoutes';
import { SETTINGS_ROUTES } from './settingsRoutes';
import { SYNC_ROUTES } from './syncRoutes';

export function RootNavigator(): ReactNode {
  const isOnboarded = useAppSelector((state) => selectPreferences(state).isOnboarded);
  return (
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      <RootStack.Screen name="Tabs" component={MainTabs} />
      {/* A new navigationKey closes these screens when onboarding ends or all data is deleted. */}
      <RootStack.Group navigationKey={isOnboarded ? 'onboarded' : 'onboarding'}>
        {RECEIPT_ROUTES}
        {REPORT_ROUTES}
        {SETTINGS_ROUTES}
        {DATA_ROUTES}
        {SYNC_ROUTES}
      </RootStack.Group>
    </RootStack.Navigator>
  );
}
