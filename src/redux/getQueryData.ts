interface QueryResult<Data> {
  data?: Data;
  error?: unknown;
  isError: boolean;
}

/**
 * Returns `undefined` until the first load, and the previous argument's data while a new one
 * loads. Throws a failed load to the error boundary, which offers Retry.
 */
export function getQueryData<Data>({ data, error, isError }: QueryResult<Data>): Data | undefined {
  if (isError) {
    throw new Error('database query failed', { cause: error });
  }
  return data;
}
