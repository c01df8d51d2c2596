import { randomUUID } from 'node:crypto';
import {
  MAX_PAGE_DECODED_BYTES,
  ROW_OVERHEAD_BYTES,
  type ChangedRecord,
  type SyncStore,
} from '../../server/src/SyncStore';
import { AccountErasedError, QuotaExceededError } from '../../server/src/errors';
import { DEFAULT_ACCOUNT_QUOTA_BYTES } from '../../server/src/readConfiguration';
import { MAX_PAGE_RECORD_COUNT } from '../../src/api/syncProtocol';

interface MemoryAccount {
  id: string;
  lastChangedAt: number;
  usedBytes: number;
  records: Map<string, ChangedRecord>;
  media: Map<string, Buffer>;
}

function createAccount(): MemoryAccount {
  return { id: randomUUID(), lastChangedAt: 0, usedBytes: 0, records: new Map(), media: new Map() };
}

function getUsage(content: Buffer | undefined): number {
  return content === undefined ? 0 : content.length + ROW_OVERHEAD_BYTES;
}

function takePage(records: ChangedRecord[]): ChangedRecord[] {
  let runningBytes = 0;
  return records.slice(0, MAX_PAGE_RECORD_COUNT).filter((record, index) => {
    runningBytes += record.payload.length;
    return index === 0 || runningBytes <= MAX_PAGE_DECODED_BYTES;
  });
}

export function createMemoryStore(quotaBytes = DEFAULT_ACCOUNT_QUOTA_BYTES): SyncStore {
  const accounts = new Map<string, MemoryAccount>();
  const revokedTokenHashes = new Set<string>();

  function findAccount(tokenHash: string): MemoryAccount | undefined {
    if (revokedTokenHashes.has(tokenHash)) {
      throw new AccountErasedError();
    }
    return accounts.get(tokenHash);
  }

  /** Charges a write against the quota and returns the account, which it creates if necessary. */
  function reserveBytes(tokenHash: string, addedBytes: number): MemoryAccount {
    const account = findAccount(tokenHash) ?? createAccount();
    if (addedBytes > 0 && account.usedBytes + addedBytes > quotaBytes) {
      throw new QuotaExceededError(quotaBytes);
    }
    account.usedBytes += addedBytes;
    accounts.set(tokenHash, account);
    return account;
  }

  return {
    async saveRecords(tokenHash, records) {
      const storedRecords = findAccount(tokenHash)?.records;
      const laterRecords = records.filter(
        ({ id, updatedAt }) => updatedAt > (storedRecords?.get(id)?.updatedAt ?? -Infinity),
      );
      const addedBytes = laterRecords.reduce(
        (total, { id, payload }) =>
          total + getUsage(payload) - getUsage(storedRecords?.get(id)?.payload),
        0,
      );
      const account = reserveBytes(tokenHash, addedBytes);
      for (const record of laterRecords) {
        account.lastChangedAt = Math.max(Date.now(), account.lastChangedAt + 1);
        account.records.set(record.id, { ...record, changedAt: account.lastChangedAt });
      }
      return { accountId: account.id };
    },

    async listChangedRecords(tokenHash, since) {
      const account = findAccount(tokenHash);
      const changedRecords = [...(account?.records.values() ?? [])]
        .filter((record) => record.changedAt > since)
        .sort((first, second) => first.changedAt - second.changedAt);
      const records = takePage(changedRecords);
      return {
        accountId: account?.id ?? null,
        records,
        hasNextPage: records.length < changedRecords.length,
      };
    },

    async saveMedia(tokenHash, mediaId, content) {
      const replacedBytes = getUsage(findAccount(tokenHash)?.media.get(mediaId));
      reserveBytes(tokenHash, getUsage(content) - replacedBytes).media.set(mediaId, content);
    },

    findMedia: async (tokenHash, mediaId) => findAccount(tokenHash)?.media.get(mediaId),

    hasMedia: async (tokenHash, mediaId) => findAccount(tokenHash)?.media.has(mediaId) ?? false,

    async deleteMedia(tokenHash, mediaId) {
      const deletedBytes = getUsage(findAccount(tokenHash)?.media.get(mediaId));
      reserveBytes(tokenHash, -deletedBytes).media.delete(mediaId);
    },

    async eraseAccount(tokenHash) {
      if (findAccount(tokenHash)) {
        accounts.delete(tokenHash);
      }
      revokedTokenHashes.add(tokenHash);
    },

    isAvailable: async () => true,

    close: async () => accounts.clear(),
  };
}
