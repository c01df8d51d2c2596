import { describeEachStore } from '../../../test/support/sync/describeEachStore';

const CONTENT = Buffer.from([0, 255, 10, 92]);

describeEachStore((createClient) => {
  it('returns uploaded media byte for byte', async () => {
    const client = createClient();
    await client.putMedia('file', CONTENT);

    const response = await client.sendRequest('GET', '/media/file');

    expect(response.headers['content-type']).toBe('application/octet-stream');
    expect([...response.content]).toEqual([0, 255, 10, 92]);
  });

  it('accepts a repeated upload', async () => {
    const client = createClient();
    await client.putMedia('file', CONTENT);

    expect((await client.putMedia('file', CONTENT)).statusCode).toBe(204);
  });

  it.each([
    ['GET', 'unknown', 404],
    ['HEAD', 'unknown', 404],
    ['HEAD', 'file', 200],
    ['DELETE', 'unknown', 204],
    ['DELETE', 'file', 204],
  ] as const)('responds to %s /media/%s with %i', async (method, id, expectedStatus) => {
    const client = createClient();
    await client.putMedia('file', CONTENT);

    expect((await client.sendRequest(method, `/media/${id}`)).statusCode).toBe(expectedStatus);
  });

  it('no longer returns deleted media', async () => {
    const client = createClient();
    await client.putMedia('file', CONTENT);

    await client.sendRequest('DELETE', '/media/file');

    expect((await client.sendRequest('GET', '/media/file')).statusCode).toBe(404);
  });

  it.each([
    [8 * 1024 * 1024, 204],
    [8 * 1024 * 1024 + 1, 413],
  ])('responds to an upload of %i bytes with %i', async (byteCount, expectedStatus) => {
    const response = await createClient().putMedia('file', Buffer.alloc(byteCount));

    expect(response.statusCode).toBe(expectedStatus);
  });

  it.each([
    ['128 characters', 204, 'a'.repeat(128)],
    ['129 characters', 400, 'a'.repeat(129)],
    ['a dot', 400, 'photo.jpg'],
  ])('responds to an id with %s with %i', async (_title, expectedStatus, id) => {
    expect((await createClient().putMedia(id, CONTENT)).statusCode).toBe(expectedStatus);
  });

  it('rejects a JSON body', async () => {
    const response = await createClient().sendRequest('PUT', '/media/file', {});

    expect(response.statusCode).toBe(400);
  });
});
