import type { PairingDetails } from '../../domain/sync/pairingPayload';
import {
  loadPairingDetails,
  loadSyncSettings,
  type SyncSettings,
} from '../../services/sync/syncSettings';
import { databaseApi } from '../databaseApi';

export const { useSyncSettingsQuery, usePairingDetailsQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    syncSettings: build.query<SyncSettings, void>({
      query: () => loadSyncSettings,
      providesTags: ['deviceSetting'],
    }),
    pairingDetails: build.query<PairingDetails | null, void>({
      query: () => loadPairingDetails,
      // The recovery code is the encryption key, so it leaves the store with its screen.
      keepUnusedDataFor: 0,
    }),
  }),
});
