import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootParamList } from '../navigation/RootParamList';

export const RootStack = createNativeStackNavigator<RootParamList>();
