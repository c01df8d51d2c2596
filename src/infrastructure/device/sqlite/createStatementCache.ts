import { Mutex } from 'async-mutex';
import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

interface StatementCache {
  /** `operation` must read the statement to its end, or it would keep its read transaction open. */
  runWithStatement<Result>(
    sql: string,
    operation: (statement: SQLiteStatement) => Promise<Result>,
  ): Promise<Result>;
  finalizeStatements(): Promise<void>;
}

/** The SQL of an `IN` list differs for each length, so the number of statements needs a limit. */
export const MAX_STATEMENT_COUNT = 200;

/** Keeps statements prepared, which saves two of the native calls of each query. */
export function createStatementCache(database: SQLiteDatabase): StatementCache {
  const statements = new Map<string, SQLiteStatement>();
  // A statement has one cursor, so two queries cannot use it at once.
  const mutex = new Mutex();

  async function finalizeStatements(): Promise<void> {
    for (const [sql, statement] of statements) {
      statements.delete(sql);
      await statement.finalizeAsync();
    }
  }

  async function prepareStatement(sql: string): Promise<SQLiteStatement> {
    if (statements.size >= MAX_STATEMENT_COUNT) {
      await finalizeStatements();
    }
    const statement = await database.prepareAsync(sql);
    statements.set(sql, statement);
    return statement;
  }

  return {
    runWithStatement: (sql, operation) =>
      mutex.runExclusive(async () => {
        const statement = statements.get(sql) ?? (await prepareStatement(sql));
        try {
          return await operation(statement);
        } catch (error) {
          statements.delete(sql);
          // Finalising a failed statement reports the same error again.
          await statement.finalizeAsync().catch(() => undefined);
          throw error;
        }
      }),

    finalizeStatements: () => mutex.runExclusive(finalizeStatements),
  };
}
