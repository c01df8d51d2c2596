import { createEncryptedRecordFixture as createRecord } from '../../test/support/sync/createProtocolClient';
import { describeEachStore } from '../../test/support/sync/describeEachStore';

const QUOTA_BYTES = 10_000;
const OVER_HALF_QUOTA_CONTENT = Buffer.alloc(6_000);
const OVER_HALF_QUOTA_PAYLOAD = OVER_HALF_QUOTA_CONTENT.toString('base64');
const LATER_TIME = '2027-03-19T10:00:00.000Z';

describeEachStore((createClient) => {
  async function createClientWithData() {
    const client = createClient();
    await client.pushRecords([createRecord()]);
    await client.putMedia('file', Buffer.from('owner'));
    return client;
  }

  describe('another token', () => {
    it('reads none of the account’s data', async () => {
      await createClientWithData();
      const otherClient = createClient();
      await otherClient.pushRecords([]);

      expect((await otherClient.pullPage()).records).toEqual([]);
      expect((await otherClient.sendRequest('GET', '/media/file')).statusCode).toBe(404);
      expect((await otherClient.sendRequest('HEAD', '/media/file')).statusCode).toBe(404);
    });

    it.each([
      ['POST', '/sync', { records: [createRecord({ updatedAt: LATER_TIME, payload: 'BBBB' })] }],
      ['PUT', '/media/file', Buffer.from('other')],
      ['DELETE', '/media/file', undefined],
      ['DELETE', '/sync', undefined],
    ])('changes none of the account’s data with %s %s', async (method, path, body) => {
      const client = await createClientWithData();

      await createClient().sendRequest(method, path, body);

      expect((await client.pullPage()).records).toEqual([createRecord()]);
      expect((await client.sendRequest('GET', '/media/file')).content.toString()).toBe('owner');
    });
  });

  describe('DELETE /sync', () => {
    it('responds with 204', async () => {
      const client = await createClientWithData();

      expect((await client.sendRequest('DELETE', '/sync')).statusCode).toBe(204);
    });

    it.each([
      ['GET', '/sync', undefined],
      ['POST', '/sync', { records: [] }],
      ['DELETE', '/sync', undefined],
      ['GET', '/media/file', undefined],
      ['PUT', '/media/file', Buffer.from('content')],
      ['DELETE', '/media/file', undefined],
    ])('revokes the token for %s %s', async (method, path, body) => {
      const client = await createClientWithData();
      await client.sendRequest('DELETE', '/sync');

      const response = await client.sendRequest(method, path, body);

      expect([response.statusCode, response.parseJson().code]).toEqual([401, 'ACCOUNT_ERASED']);
    });
  });

  describe('the account quota', () => {
    it('rejects a whole push that exceeds it', async () => {
      const client = createClient();

      const response = await client.pushRecords(
        ['a', 'b'].map((id) => createRecord({ id, payload: OVER_HALF_QUOTA_PAYLOAD })),
      );

      expect(response.statusCode).toBe(507);
      expect((await client.pullPage()).records).toEqual([]);
    });

    it('counts records and media together', async () => {
      const client = createClient();
      await client.pushRecords([createRecord({ payload: OVER_HALF_QUOTA_PAYLOAD })]);

      expect((await client.putMedia('file', OVER_HALF_QUOTA_CONTENT)).statusCode).toBe(507);
    });

    it('counts a replaced record once', async () => {
      const client = createClient();
      await client.pushRecords([createRecord({ payload: OVER_HALF_QUOTA_PAYLOAD })]);

      const response = await client.pushRecords([
        createRecord({ payload: OVER_HALF_QUOTA_PAYLOAD, updatedAt: LATER_TIME }),
      ]);

      expect(response.statusCode).toBe(200);
    });

    it('counts replaced media once', async () => {
      const client = createClient();
      await client.putMedia('file', OVER_HALF_QUOTA_CONTENT);

      expect((await client.putMedia('file', OVER_HALF_QUOTA_CONTENT)).statusCode).toBe(204);
    });

    it('no longer counts deleted media', async () => {
      const client = createClient();
      await client.putMedia('first', OVER_HALF_QUOTA_CONTENT);
      await client.sendRequest('DELETE', '/media/first');

      expect((await client.putMedia('second', OVER_HALF_QUOTA_CONTENT)).statusCode).toBe(204);
    });
  });
}, QUOTA_BYTES);
