import { DatabaseError, type Pool, type PoolClient, type QueryConfig } from 'pg';
import { AccountErasedError, QuotaExceededError } from '../errors';

// The SQLSTATE codes that lock_account and add_account_usage raise.
const ACCOUNT_ERASED_SQLSTATE = 'MS401';
const QUOTA_EXCEEDED_SQLSTATE = 'MS507';

/** Returns the row of a function from `server/migrations`, and converts the errors that it raises. */
export async function callSqlFunction<Row>(
  client: Pool | PoolClient,
  query: QueryConfig,
): Promise<Row> {
  try {
    return (await client.query(query)).rows[0];
  } catch (error) {
    if (error instanceof DatabaseError && error.code === ACCOUNT_ERASED_SQLSTATE) {
      throw new AccountErasedError();
    }
    if (error instanceof DatabaseError && error.code === QUOTA_EXCEEDED_SQLSTATE) {
      throw new QuotaExceededError(Number(error.detail));
    }
    throw error;
  }
}
