import {
  createEncryptedRecordFixture as createRecord,
  createEncryptedRecordFixtures as createRecords,
} from '../../../test/support/sync/createProtocolClient';
import { describeEachStore } from '../../../test/support/sync/describeEachStore';

const MEGABYTE = 1024 * 1024;

describeEachStore((createClient) => {
  describe('POST /sync', () => {
    it('creates the account on first use', async () => {
      const client = createClient();

      const response = await client.pushRecords([]);

      expect(response.statusCode).toBe(200);
      expect(response.parseJson().accountId).toMatch(/^[0-9a-f-]{36}$/);
      expect((await client.pullPage()).accountId).toBe(response.parseJson().accountId);
    });

    it.each([
      ['replaces a record with a later one', '2027-03-18T10:00:00.001Z', 'BBBB'],
      ['keeps a record on a tie', '2027-03-18T10:00:00.000Z', 'AAAA'],
      ['keeps a record against an earlier one', '2027-03-18T09:59:59.999Z', 'AAAA'],
      ['compares times across UTC offsets', '2027-03-18T10:30:00+01:00', 'AAAA'],
    ])('%s', async (_title, updatedAt, expectedPayload) => {
      const client = createClient();
      await client.pushRecords([createRecord()]);

      await client.pushRecords([createRecord({ updatedAt, payload: 'BBBB' })]);

      expect((await client.pullPage()).records).toMatchObject([{ payload: expectedPayload }]);
    });

    it('stores the new records of a page that also repeats a stored one', async () => {
      const client = createClient();
      const storedRecord = createRecord({ id: 'stored' });
      const newRecord = createRecord({ id: 'new' });
      await client.pushRecords([storedRecord]);

      await client.pushRecords([newRecord, storedRecord]);

      expect((await client.pullPage()).records).toEqual([storedRecord, newRecord]);
    });

    it('stores the latest version of an id that one request repeats', async () => {
      const client = createClient();
      const latestRecord = createRecord({ updatedAt: '2027-03-19T10:00:00.000Z', payload: 'BBBB' });

      await client.pushRecords([createRecord(), latestRecord, createRecord()]);

      expect((await client.pullPage()).records).toEqual([latestRecord]);
    });

    it.each([
      { id: '' },
      { id: 'a/b' },
      { id: 'a'.repeat(129) },
      { id: 7 },
      { updatedAt: 1805364000000 },
      { updatedAt: '2027-03-18' },
      { updatedAt: '2027-03-18T10:00:00' },
      { updatedAt: '2027-02-30T10:00:00Z' },
      { updatedAt: '2027-13-01T10:00:00Z' },
      { updatedAt: '2027-03-18T25:00:00Z' },
      { updatedAt: '2016-12-31T23:59:60Z' },
      { payload: 'not base64' },
      { payload: 'AA,A' },
      { payload: 'AAAAA' },
      { payload: undefined },
    ])('stores nothing of a request that holds a record with %p', async (overrides) => {
      const client = createClient();

      const response = await client.pushRecords([
        createRecord({ id: 'a' }),
        createRecord(overrides),
      ]);

      expect(response.statusCode).toBe(400);
      expect((await client.pullPage()).records).toEqual([]);
    });

    it('keeps payloads of different lengths apart', async () => {
      const client = createClient();
      const records = ['QQ==', '', 'QkJCQkI=', '/wAA'].map((payload, index) =>
        createRecord({ id: `record-${index}`, payload }),
      );

      await client.pushRecords(records);

      expect((await client.pullPage()).records).toEqual(records);
    });

    it('reports no next page after a push whose last record is outdated', async () => {
      const client = createClient();
      await client.pushRecords([createRecord({ id: 'stored' })]);

      await client.pushRecords([createRecord({ id: 'new' }), createRecord({ id: 'stored' })]);

      expect((await client.pullPage()).hasNextPage).toBe(false);
    });

    it('stores an empty payload', async () => {
      const client = createClient();

      await client.pushRecords([createRecord({ payload: '' })]);

      expect((await client.pullPage()).records).toMatchObject([{ payload: '' }]);
    });

    it('rejects more than 500 records', async () => {
      const response = await createClient().pushRecords(createRecords(501));

      expect(response.statusCode).toBe(400);
    });

    it('rejects a body over 8 MB', async () => {
      const record = createRecord({ payload: 'A'.repeat(8 * MEGABYTE) });

      expect((await createClient().pushRecords([record])).statusCode).toBe(413);
    });
  });

  describe('GET /sync', () => {
    it('returns an empty page for an unused token', async () => {
      expect(await createClient().pullPage()).toEqual({
        records: [],
        nextSince: '1970-01-01T00:00:00.000Z',
        hasNextPage: false,
        accountId: null,
      });
    });

    it('returns a record whose updatedAt is the epoch', async () => {
      const client = createClient();
      const record = createRecord({ updatedAt: '1970-01-01T00:00:00.000Z' });
      await client.pushRecords([record]);

      expect((await client.pullPage()).records).toEqual([record]);
    });

    it('returns an old edit that was pushed after the cursor', async () => {
      const client = createClient();
      await client.pushRecords([createRecord()]);
      const { nextSince } = await client.pullPage();
      const offlineEdit = createRecord({ id: 'offline', updatedAt: '2020-01-01T00:00:00.000Z' });

      await client.pushRecords([offlineEdit]);

      expect((await client.pullPage(nextSince)).records).toEqual([offlineEdit]);
    });

    it('keeps the cursor when a repeated push changes nothing', async () => {
      const client = createClient();
      await client.pushRecords([createRecord()]);
      const { nextSince } = await client.pullPage();

      await client.pushRecords([createRecord()]);

      expect(await client.pullPage(nextSince)).toMatchObject({ records: [], nextSince });
    });

    it('ends a page at 500 records', async () => {
      const client = createClient();
      await client.pushRecords(createRecords(500, 'first'));
      await client.pushRecords(createRecords(500, 'second'));

      const firstPage = await client.pullPage();
      const secondPage = await client.pullPage(firstPage.nextSince);

      expect(firstPage).toMatchObject({ records: createRecords(500, 'first'), hasNextPage: true });
      expect(secondPage).toMatchObject({
        records: createRecords(500, 'second'),
        hasNextPage: false,
      });
    });

    it('ends a page before 8 MB', async () => {
      const client = createClient();
      for (const id of ['a', 'b', 'c']) {
        await client.pushRecords([createRecord({ id, payload: 'A'.repeat(3 * MEGABYTE) })]);
      }

      const page = await client.pullPage();

      expect(page.records.map((record) => record.id)).toEqual(['a', 'b']);
      expect(page.hasNextPage).toBe(true);
    });

    it('returns a record that filled a whole request', async () => {
      const client = createClient();
      await client.pushRecords([createRecord({ payload: 'A'.repeat(8 * MEGABYTE - 256) })]);

      expect((await client.pullPage()).records.map((record) => record.id)).toEqual(['record-1']);
    });

    it('rejects a malformed cursor', async () => {
      const response = await createClient().sendRequest('GET', '/sync?since=yesterday');

      expect(response.statusCode).toBe(400);
    });
  });
});
