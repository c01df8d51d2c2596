import { useSyncStatus } from './useSyncStatus';

export function useIsSyncEnabled(): boolean {
  return useSyncStatus().state !== 'off';
}
