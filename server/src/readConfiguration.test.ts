import { readConfiguration } from './readConfiguration';

const DATABASE_URL = 'postgres://localhost/mensio';

it('listens on loopback with a quota of 5 GB by default', () => {
  expect(readConfiguration({ DATABASE_URL })).toMatchObject({
    host: '127.0.0.1',
    accountQuotaBytes: 5_368_709_120,
  });
});

it.each([
  [{ PORT: '8080' }, { port: 8080 }],
  [{ HOST: '0.0.0.0' }, { host: '0.0.0.0' }],
  [{ ACCOUNT_QUOTA_MEGABYTES: '1' }, { accountQuotaBytes: 1_048_576 }],
  [{ RATE_LIMIT_PER_MINUTE: '60' }, { rateLimitPerMinute: 60 }],
])('reads %p', (environment, expected) => {
  expect(readConfiguration({ DATABASE_URL, ...environment })).toMatchObject(expected);
});

it('names a variable that is not a number', () => {
  expect(() => readConfiguration({ DATABASE_URL, ACCOUNT_QUOTA_MEGABYTES: '5GB' })).toThrow(
    'ACCOUNT_QUOTA_MEGABYTES must be a whole number, received "5GB"',
  );
});
