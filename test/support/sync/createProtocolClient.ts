import { randomBytes } from 'node:crypto';
import type { EncryptedRecord, PullResponse } from '../../../src/api/syncProtocol';

export function createEncryptedRecordFixture(overrides: object = {}): EncryptedRecord {
  return { id: 'record-1', updatedAt: '2027-03-18T10:00:00.000Z', payload: 'AAAA', ...overrides };
}

export function createEncryptedRecordFixtures(count: number, idPrefix = 'record') {
  return Array.from({ length: count }, (_, index) =>
    createEncryptedRecordFixture({ id: `${idPrefix}-${index}` }),
  );
}

/** Sends raw protocol requests, by default with an unused token. */
export function createProtocolClient(serverUrl: string, token = randomBytes(32).toString('hex')) {
  async function sendRequest(method: string, path: string, body?: object) {
    const isBinary = Buffer.isBuffer(body);
    const contentType = isBinary ? 'application/octet-stream' : 'application/json';
    const response = await fetch(serverUrl + path, {
      method,
      headers: { authorization: `Bearer ${token}`, ...(body && { 'content-type': contentType }) },
      body: isBinary ? body : JSON.stringify(body),
    });
    const content = Buffer.from(await response.arrayBuffer());
    return {
      statusCode: response.status,
      headers: Object.fromEntries(response.headers),
      content,
      parseJson: () => JSON.parse(content.toString()),
    };
  }

  return {
    token,
    sendRequest,
    pushRecords: (records: unknown[]) => sendRequest('POST', '/sync', { records }),
    async pullPage(since?: string): Promise<PullResponse> {
      const response = await sendRequest('GET', since ? `/sync?since=${since}` : '/sync');
      return response.parseJson();
    },
    putMedia: (id: string, content: Buffer) => sendRequest('PUT', `/media/${id}`, content),
  };
}
