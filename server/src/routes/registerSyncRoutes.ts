import type { FastifyInstance } from 'fastify';
import type {
  EncryptedRecord,
  PullResponse,
  PushRequest,
  PushResponse,
} from '../../../src/api/syncProtocol';
import type { StoredRecord, SyncStore } from '../SyncStore';
import { InvalidRequestError } from '../errors';
import { PULL_SCHEMA, PUSH_SCHEMA } from './schemas';

const MIN_DAYS_PER_MONTH = 28;

/** `Date` reads 30 February as a day in March. */
function isCalendarDate(isoDate: string): boolean {
  const dayOfMonth = Number(isoDate.slice(-2));
  return dayOfMonth <= MIN_DAYS_PER_MONTH || new Date(isoDate).getUTCDate() === dayOfMonth;
}

function parseTime(isoTime: string): number {
  const time = Date.parse(isoTime);
  if (Number.isNaN(time) || !isCalendarDate(isoTime.slice(0, isoTime.indexOf('T')))) {
    throw new InvalidRequestError(`"${isoTime}" is not a supported ISO 8601 time`);
  }
  return time;
}

function formatTime(time: number): string {
  return new Date(time).toISOString();
}

/** `Buffer.from` skips invalid characters. A round trip finds them faster than a pattern does. */
function decodePayload({ id, payload }: EncryptedRecord): Buffer {
  const bytes = Buffer.from(payload, 'base64');
  if (bytes.toString('base64') !== payload) {
    throw new InvalidRequestError(`The payload of record "${id}" is not padded base64`);
  }
  return bytes;
}

/** Keeps the latest version of an id that occurs more than once. */
function parseRecords(records: EncryptedRecord[]): StoredRecord[] {
  const recordsById = new Map<string, StoredRecord>();
  for (const pushedRecord of records) {
    const { id, updatedAt } = pushedRecord;
    const record = { id, updatedAt: parseTime(updatedAt), payload: decodePayload(pushedRecord) };
    const previousRecord = recordsById.get(id);
    if (!previousRecord || record.updatedAt > previousRecord.updatedAt) {
      recordsById.set(id, record);
    }
  }
  return [...recordsById.values()];
}

export async function registerSyncRoutes(
  server: FastifyInstance,
  { store }: { store: SyncStore },
): Promise<void> {
  server.post<{ Body: PushRequest; Reply: PushResponse }>(
    '/sync',
    { schema: PUSH_SCHEMA },
    async (request) => store.saveRecords(request.tokenHash, parseRecords(request.body.records)),
  );

  server.get<{ Querystring: { since?: string }; Reply: PullResponse }>(
    '/sync',
    { schema: PULL_SCHEMA },
    async (request) => {
      const since = request.query.since === undefined ? 0 : parseTime(request.query.since);
      const page = await store.listChangedRecords(request.tokenHash, since);
      return {
        records: page.records.map(({ id, updatedAt, payload }) => ({
          id,
          updatedAt: formatTime(updatedAt),
          payload: payload.toString('base64'),
        })),
        nextSince: formatTime(page.records.at(-1)?.changedAt ?? since),
        hasNextPage: page.hasNextPage,
        accountId: page.accountId,
      };
    },
  );

  server.delete('/sync', async (request, reply) => {
    await store.eraseAccount(request.tokenHash);
    return reply.code(204).send();
  });
}
