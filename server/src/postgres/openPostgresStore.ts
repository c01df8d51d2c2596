import type { SyncStore } from '../SyncStore';
import { DEFAULT_ACCOUNT_QUOTA_BYTES } from '../readConfiguration';
import { addAccountUsage, eraseAccount, findAccount, runWithAccountLock } from './accountQueries';
import { deleteMedia, selectMedia, selectMediaUsage, upsertMedia } from './mediaQueries';
import { openPool } from './openPool';
import { saveRecords, selectRecordPage } from './recordQueries';

export async function openPostgresStore(
  databaseUrl: string,
  quotaBytes = DEFAULT_ACCOUNT_QUOTA_BYTES,
): Promise<SyncStore> {
  const pool = await openPool(databaseUrl);

  return {
    saveRecords: (tokenHash, records) => saveRecords(pool, tokenHash, records, quotaBytes),

    async listChangedRecords(tokenHash, since) {
      const account = await findAccount(pool, tokenHash);
      if (!account) {
        return { accountId: null, records: [], hasNextPage: false };
      }
      return selectRecordPage(pool, account, since);
    },

    saveMedia: (tokenHash, mediaId, content) =>
      runWithAccountLock(pool, tokenHash, async (client, account) => {
        const result = await upsertMedia(client, account, mediaId, content);
        await addAccountUsage(client, account, { ...result, quotaBytes });
      }),

    async findMedia(tokenHash, mediaId) {
      const account = await findAccount(pool, tokenHash);
      return account && selectMedia(pool, account, mediaId);
    },

    async hasMedia(tokenHash, mediaId) {
      const account = await findAccount(pool, tokenHash);
      return account !== undefined && (await selectMediaUsage(pool, account, mediaId)) > 0;
    },

    deleteMedia: (tokenHash, mediaId) =>
      runWithAccountLock(pool, tokenHash, async (client, account) => {
        const result = await deleteMedia(client, account, mediaId);
        await addAccountUsage(client, account, { ...result, quotaBytes });
      }),

    eraseAccount: (tokenHash) => runWithAccountLock(pool, tokenHash, eraseAccount),

    isAvailable: () =>
      pool.query('SELECT 1').then(
        () => true,
        () => false,
      ),

    close: () => pool.end(),
  };
}
