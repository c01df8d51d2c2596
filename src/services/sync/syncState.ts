import type { Transaction } from '../../infrastructure/database/Database';
import {
  readDeviceSetting,
  updateDeviceSetting,
  type DeviceSetting,
} from '../../infrastructure/database/deviceSettings';
import type { ServiceContext } from '../ServiceContext';

export interface SyncState {
  isEnabled: boolean;
  /** Empty when neither the user nor the build has named a server. */
  serverUrl: string;
  /** The account to which `cursor`, the dirty flags and the uploaded paths refer. */
  accountId: string | null;
  cursor: string | null;
  lastSyncAt: number | null;
}

const SYNC_STATE_SETTING: DeviceSetting<SyncState> = {
  key: 'sync',
  defaultValue: {
    isEnabled: false,
    serverUrl: '',
    accountId: null,
    cursor: null,
    lastSyncAt: null,
  },
};

export async function loadSyncState({ database, adapters }: ServiceContext): Promise<SyncState> {
  const state = await database.read((session) => readDeviceSetting(session, SYNC_STATE_SETTING));
  return {
    ...state,
    serverUrl: state.serverUrl || adapters.buildConfiguration.defaultSyncServerUrl,
  };
}

export function updateSyncState(
  transaction: Transaction,
  changes: Partial<SyncState>,
): Promise<void> {
  return updateDeviceSetting(transaction, SYNC_STATE_SETTING, changes);
}

export function saveSyncState(context: ServiceContext, changes: Partial<SyncState>): Promise<void> {
  return context.database.write((transaction) => updateSyncState(transaction, changes));
}
