import type { ArchivableItemType } from '../../domain/catalog/CatalogItemType';
import { RECORD_TYPES } from '../../infrastructure/database/recordTables';
import { listHiddenItemIds } from '../../services/catalog/listHiddenItemIds';
import { databaseApi } from '../databaseApi';

export const { useHiddenItemIdsQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    hiddenItemIds: build.query<string[], ArchivableItemType>({
      query: (type) => (context) => listHiddenItemIds(context, type),
      providesTags: RECORD_TYPES,
    }),
  }),
});
