import { Directory } from 'expo-file-system';
import { createMemoryFileStorage } from '../../../../test/support/adapters/createMemoryFileStorage';
import { createExpoFileStorage } from './createExpoFileStorage';

// jest-expo backs expo-file-system with the library's own in-memory file system.
// The fake runs the same cases, so that the service tests rely on the same behaviour.
describe.each([
  ['createExpoFileStorage', createExpoFileStorage()],
  ['createMemoryFileStorage', createMemoryFileStorage()],
])('%s', (_name, storage) => {
  const directoryUri = storage.getDocumentUri('receipts');
  const documentUri = storage.getDocumentUri('receipts/a.jpg');
  const cacheUri = storage.getCacheUri('picker/b.jpg');

  async function readByteList(uri) {
    return [...(await storage.readBytes(uri))];
  }

  afterEach(async () => {
    await storage.deleteDirectory(directoryUri);
    await storage.clearCache();
  });

  it('creates the parent directories of a written file', async () => {
    await storage.writeBytes(documentUri, Uint8Array.of(1, 2));

    expect(await readByteList(documentUri)).toEqual([1, 2]);
  });

  it('replaces a longer file with the chunks of a writer', async () => {
    await storage.writeBytes(documentUri, Uint8Array.of(9, 9, 9, 9));

    const writer = await storage.openWriter(documentUri);
    await writer.writeChunk(Uint8Array.of(1));
    await writer.writeChunk(Uint8Array.of(2));
    await writer.close();

    expect(await readByteList(documentUri)).toEqual([1, 2]);
  });

  it.each(['copyFile', 'moveFile'])('replaces the destination in %s', async (methodName) => {
    await storage.writeBytes(cacheUri, Uint8Array.of(1));
    await storage.writeBytes(documentUri, Uint8Array.of(9));

    await storage[methodName](cacheUri, documentUri);

    expect(await readByteList(documentUri)).toEqual([1]);
  });

  it('removes the source of a moved file', async () => {
    await storage.writeBytes(cacheUri, Uint8Array.of(1));

    await storage.moveFile(cacheUri, documentUri);

    expect(await storage.getFileSize(cacheUri)).toBeNull();
  });

  it.each([
    ['getFileSize', null],
    ['findImageSource', null],
    ['listFileNames', []],
    ['deleteFile', undefined],
    ['deleteDirectory', undefined],
  ])('accepts a missing path in %s', async (methodName, expected) => {
    expect(await storage[methodName](storage.getDocumentUri('missing'))).toEqual(expected);
  });

  it('rejects reading a missing file', async () => {
    await expect(storage.readBytes(documentUri)).rejects.toThrow();
  });

  it('lists no subdirectories', async () => {
    await storage.writeBytes(documentUri, Uint8Array.of(1));
    await storage.writeBytes(storage.getDocumentUri('receipts/nested/c.jpg'), Uint8Array.of(1));

    expect(await storage.listFileNames(directoryUri)).toEqual(['a.jpg']);
  });

  it('preserves reserved and non-ASCII characters in a file name', async () => {
    await storage.writeBytes(storage.getDocumentUri('receipts/Лидл #1 50%.jpg'), Uint8Array.of(1));

    expect(await storage.listFileNames(directoryUri)).toEqual(['Лидл #1 50%.jpg']);
  });

  it('deletes only cached files in clearCache', async () => {
    await storage.writeBytes(cacheUri, Uint8Array.of(1));
    await storage.writeBytes(documentUri, Uint8Array.of(1));

    await storage.clearCache();

    expect(await storage.getFileSize(cacheUri)).toBeNull();
    expect(await storage.getFileSize(documentUri)).toBe(1);
  });
});

it('continues clearCache after an entry that the system refuses to delete', async () => {
  const storage = createExpoFileStorage();
  const uris = ['Snapshots/a.ktx', 'exports/b.zip'].map(storage.getCacheUri);
  await Promise.all(uris.map((uri) => storage.writeBytes(uri, Uint8Array.of(1))));
  jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('EPERM');
  });

  await storage.clearCache();

  expect(await Promise.all(uris.map(storage.getFileSize))).toEqual([1, null]);
});
