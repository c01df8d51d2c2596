import { useSyncExternalStore } from 'react';
import type { SyncStatus } from '../domain/sync/SyncStatus';
import { useSyncScheduler } from './useSyncScheduler';

export function useSyncStatus(): SyncStatus {
  const { addStatusListener, getStatus } = useSyncScheduler();
  return useSyncExternalStore(addStatusListener, getStatus);
}
