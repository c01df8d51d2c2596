import { DataScreen } from '../pages/data/DataScreen';
import { RestoreScreen } from '../pages/data/RestoreScreen';
import { RootStack } from './RootStack';

export const DATA_ROUTES = (
  <>
    <RootStack.Screen name="Data" component={DataScreen} />
    <RootStack.Screen name="Restore" component={RestoreScreen} />
  </>
);
