import { createStatementCache, MAX_STATEMENT_COUNT } from './createStatementCache';

function createCache() {
  const openStatements = new Set();
  const cache = createStatementCache({
    async prepareAsync() {
      const statement = { finalizeAsync: async () => openStatements.delete(statement) };
      openStatements.add(statement);
      return statement;
    },
  });
  const getStatement = (sql) => cache.runWithStatement(sql, async (statement) => statement);
  return { cache, getStatement, openStatements };
}

it('reuses the statement of the same SQL', async () => {
  const { getStatement } = createCache();

  expect(await getStatement('SELECT 1')).toBe(await getStatement('SELECT 1'));
});

it('gives a statement to one operation at a time', async () => {
  const { cache } = createCache();
  const events = [];
  async function recordEvents() {
    events.push('start');
    await new Promise(setImmediate);
    events.push('end');
  }

  await Promise.all([1, 2].map(() => cache.runWithStatement('SELECT 1', recordEvents)));

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

it('prepares a new statement after a failure', async () => {
  const { cache, getStatement } = createCache();
  const failedStatement = await getStatement('SELECT 1');

  await cache
    .runWithStatement('SELECT 1', () => Promise.reject(new Error()))
    .catch(() => undefined);

  expect(await getStatement('SELECT 1')).not.toBe(failedStatement);
});

it('finalises its statements when their number reaches the limit', async () => {
  const { getStatement, openStatements } = createCache();

  for (let index = 0; index <= MAX_STATEMENT_COUNT; index++) {
    await getStatement(`SELECT ${index}`);
  }

  expect(openStatements.size).toBe(1);
});
