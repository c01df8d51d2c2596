import type { ReactNode } from 'react';
import { useAppSelector } from '../hooks/useAppStore';
import { DayScreen } from '../pages/day/DayScreen';
import { OnboardingScreen } from '../pages/onboarding/OnboardingScreen';
import { UncheckedDaysScreen } from '../pages/uncheckedDays/UncheckedDaysScreen';
import { UsualWeekScreen } from '../pages/usualWeek/UsualWeekScreen';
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
      {isOnboarded ? (
        <RootStack.Screen name="Tabs" component={MainTabs} />
      ) : (
        <RootStack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {/* A new navigationKey closes these screens when onboarding ends or all data is deleted. */}
      <RootStack.Group navigationKey={isOnboarded ? 'onboarded' : 'onboarding'}>
        {/* The full-screen back gesture of iOS 26 would take the swipe to the previous day. */}
        <RootStack.Screen
          name="Day"
          component={DayScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <RootStack.Screen name="UncheckedDays" component={UncheckedDaysScreen} />
        <RootStack.Screen name="UsualWeek" component={UsualWeekScreen} />
        {RECEIPT_ROUTES}
        {REPORT_ROUTES}
        {SETTINGS_ROUTES}
        {DATA_ROUTES}
        {SYNC_ROUTES}
      </RootStack.Group>
    </RootStack.Navigator>
  );
}
