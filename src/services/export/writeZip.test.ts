import { Buffer } from 'node:buffer';
import JSZip from 'jszip';
import { writeZip } from './writeZip';

const LARGE_CONTENT = Buffer.alloc(1_200_000, 'receipt');
const SMALL_CONTENT = Buffer.from('123456789');

async function encodeZip(contents) {
  const chunks = [];
  const entries = contents.map((content, index) => ({
    name: `${index}.bin`,
    readBytes: async () => new Uint8Array(content),
  }));
  await writeZip({ writeChunk: async (chunk) => chunks.push(chunk) }, entries, Date.now(), {});
  return Buffer.concat(chunks);
}

afterEach(() => jest.restoreAllMocks());

it('puts the checksum and the size in the local header, where a streaming reader needs them', async () => {
  const bytes = await encodeZip([SMALL_CONTENT]);

  expect({
    flags: bytes.readUInt16LE(6),
    compressionMethod: bytes.readUInt16LE(8),
    checksum: bytes.readUInt32LE(14),
    byteCount: bytes.readUInt32LE(18),
  }).toEqual({ flags: 0, compressionMethod: 0, checksum: 0xcbf43926, byteCount: 9 });
});

it('writes intact entries when it pauses after every chunk', async () => {
  let time = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (time += 1000));
  const contents = [LARGE_CONTENT, Buffer.alloc(0), SMALL_CONTENT];

  const zip = await JSZip.loadAsync(await encodeZip(contents), { checkCRC32: true });

  const actual = await Promise.all(Object.values(zip.files).map((file) => file.async('string')));
  expect(actual).toEqual(contents.map(String));
});
