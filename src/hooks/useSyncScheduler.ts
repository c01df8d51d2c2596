import { callService } from '../redux/thunks';
import type { SyncScheduler } from '../services/sync/SyncScheduler';
import { useAppDispatch } from './useAppStore';

export function useSyncScheduler(): SyncScheduler {
  const dispatch = useAppDispatch();
  return dispatch(callService((services) => services.syncScheduler));
}
