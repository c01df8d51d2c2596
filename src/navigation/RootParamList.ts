import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { IsoDate } from '../domain/calendar/IsoDate';
import type { IsoMonth } from '../domain/calendar/IsoMonth';
import type { DataParamList } from './DataParamList';
import type { ReceiptParamList } from './ReceiptParamList';
import type { ReportParamList } from './ReportParamList';
import type { SettingsParamList } from './SettingsParamList';
import type { SyncParamList } from './SyncParamList';
import type { TabParamList } from './TabParamList';

export type RootParamList = DataParamList &
  ReceiptParamList &
  ReportParamList &
  SettingsParamList &
  SyncParamList & {
    Onboarding: undefined;
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
    Day: { date: IsoDate };
    UncheckedDays: { month: IsoMonth };
    UsualWeek: undefined;
  };

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;
