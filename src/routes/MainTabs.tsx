import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import type { TabParamList } from '../navigation/TabParamList';
import { TodayScreen } from '../pages/day/TodayScreen';
import { MonthScreen } from '../pages/month/MonthScreen';
import { PreviewScreen } from '../pages/preview/PreviewScreen';
import { PendingPhotoImport } from '../pages/receipts/PendingPhotoImport';
import { ReceiptsScreen } from '../pages/receipts/ReceiptsScreen';
import { useReminderTaps } from '../pages/reminders/useReminderTaps';
import { SettingsScreen } from '../pages/settings/SettingsScreen';
import { TabLayout } from './TabLayout';
import { FloatingTabBar } from './tabBar/FloatingTabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function MainTabs(): ReactNode {
  useReminderTaps();
  return (
    <>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <TabLayout>{children}</TabLayout>}
        tabBar={(props) => <FloatingTabBar {...props} />}
      >
        <Tabs.Screen name="Today" component={TodayScreen} />
        <Tabs.Screen name="Month" component={MonthScreen} />
        <Tabs.Screen name="Receipts" component={ReceiptsScreen} />
        <Tabs.Screen name="Preview" component={PreviewScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
      <PendingPhotoImport />
    </>
  );
}
