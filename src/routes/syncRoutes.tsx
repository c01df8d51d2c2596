import { AddDeviceScreen } from '../pages/sync/AddDeviceScreen';
import { JoinSyncScreen } from '../pages/sync/JoinSyncScreen';
import { SyncScreen } from '../pages/sync/SyncScreen';
import { RootStack } from './RootStack';

export const SYNC_ROUTES = (
  <>
    <RootStack.Screen name="Sync" component={SyncScreen} />
    <RootStack.Screen name="AddDevice" component={AddDeviceScreen} />
    <RootStack.Screen name="JoinSync" component={JoinSyncScreen} />
  </>
);
