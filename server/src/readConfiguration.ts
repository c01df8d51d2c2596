const BYTES_PER_MEGABYTE = 1024 * 1024;
const DEFAULT_ACCOUNT_QUOTA_MEGABYTES = 5 * 1024;
const DEFAULT_HOST = '127.0.0.1';
const DEFAULT_PORT = 3000;

export const DEFAULT_ACCOUNT_QUOTA_BYTES = DEFAULT_ACCOUNT_QUOTA_MEGABYTES * BYTES_PER_MEGABYTE;

/** A first sync of ten years with a receipt a day makes about 8,000 requests. */
export const DEFAULT_RATE_LIMIT_PER_MINUTE = 12_000;

type Environment = Record<string, string | undefined>;

interface ServerConfiguration {
  databaseUrl: string;
  host: string;
  port: number;
  accountQuotaBytes: number;
  rateLimitPerMinute: number;
  logLevel: string;
}

function readWholeNumber(environment: Environment, name: string, defaultValue: number): number {
  const text = environment[name]?.trim();
  if (!text) {
    return defaultValue;
  }
  if (!/^\d+$/.test(text)) {
    throw new Error(`${name} must be a whole number, received "${text}"`);
  }
  return Number(text);
}

export function readConfiguration(environment: Environment): ServerConfiguration {
  const databaseUrl = environment.DATABASE_URL?.trim();
  if (!databaseUrl) {
    throw new Error('DATABASE_URL must be set, for example to postgres://user@localhost/mensio');
  }
  const quotaMegabytes = readWholeNumber(
    environment,
    'ACCOUNT_QUOTA_MEGABYTES',
    DEFAULT_ACCOUNT_QUOTA_MEGABYTES,
  );
  return {
    databaseUrl,
    host: environment.HOST || DEFAULT_HOST,
    port: readWholeNumber(environment, 'PORT', DEFAULT_PORT),
    accountQuotaBytes: quotaMegabytes * BYTES_PER_MEGABYTE,
    rateLimitPerMinute: readWholeNumber(
      environment,
      'RATE_LIMIT_PER_MINUTE',
      DEFAULT_RATE_LIMIT_PER_MINUTE,
    ),
    logLevel: environment.LOG_LEVEL || 'info',
  };
}
