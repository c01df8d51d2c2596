import { useSyncExternalStore } from 'react';
import type { SyncStatus } from '../../domain/sync/SyncStatus';
import { useAppDispatch } from '../../hooks/useAppStore';
import { callService } from '../../redux/thunks';
import type { SyncScheduler } from '../../services/sync/SyncScheduler';

export function useSyncScheduler(): SyncScheduler {
  const dispatch = useAppDispatch();
  return dispatch(callService((services) => services.syncScheduler));
}

export function useSyncStatus(): SyncStatus {
  const { addStatusListener, getStatus } = useSyncScheduler();
  return useSyncExternalStore(addStatusListener, getStatus);
}
