export type SqlValue = string | number | null | Uint8Array;

export interface SqliteConnection {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays of column values. */
  executeQuery(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface Sqlite {
  openAppDatabase(): Promise<SqliteConnection>;
  /** Opens or creates a database at a `FileStorage` URI. The file is complete after `close`. */
  openDatabaseFile(uri: string): Promise<SqliteConnection>;
}
