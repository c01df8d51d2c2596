import type { Mutex } from 'async-mutex';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { RecordType } from '../../domain/records/RecordType';

/** What a transaction changed. `file` means that a stored file appeared or disappeared. */
export type ChangeTopic = RecordType | 'deviceSetting' | 'file';

export type ChangeListener = (topics: ChangeTopic[]) => void | Promise<void>;

export interface Session {
  orm: SqliteRemoteDatabase;
}

export interface Transaction extends Session {
  /** The base of `updatedAt` for every record written, in milliseconds since the epoch. */
  writeTime: number;
  changedTopics: Set<ChangeTopic>;
}

/**
 * Serialises all access to one SQLite connection. Calling `read` or `write` from inside an
 * operation deadlocks: pass the session or the transaction on instead.
 */
export interface Database {
  read<Result>(operation: (session: Session) => Promise<Result>): Promise<Result>;
  /** Runs `operation` in a transaction, and resolves after the change listeners have finished. */
  write<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit that changed data. Returns a function that removes it. */
  addChangeListener(listener: ChangeListener): () => void;
  /** Held from storing a file until its row commits, so that it is not removed as an orphan. */
  storedFilesMutex: Mutex;
  /** Removes deleted content from the database file and the write-ahead log. */
  compactStorage(): Promise<void>;
  close(): Promise<void>;
}
