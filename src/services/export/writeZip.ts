import JSZip from 'jszip';
import type { FileWriter } from '../../infrastructure/device/fileStorage/FileStorage';
import { throwIfCancelled, type ProgressOptions } from '../Progress';
import { yieldToEventLoop } from '../yieldToEventLoop';

const TIME_SLICE_MS = 30;
const MILLISECONDS_PER_MINUTE = 60_000;

export interface ZipEntry {
  name: string;
  readBytes(): Promise<Uint8Array>;
}

/** The work between two turns of the event loop. */
interface TimeSlice {
  startTime: number;
  /** Requested at the start, so that its timer is already due at the end. */
  nextTurn: Promise<unknown>;
}

interface ZipEncoder {
  stream: JSZip.JSZipStreamHelper<Uint8Array>;
  /** Output that is not written yet. jszip emits a whole entry at once, after its checksum. */
  chunks: Uint8Array[];
  /** One function per remaining entry, which supplies the entry's bytes. */
  inputResolvers: ((bytes: Uint8Array) => void)[];
  isFinished: boolean;
  error: Error | null;
  timeSlice: TimeSlice | null;
}

/**
 * Each entry's content is a pending promise, and nothing keeps the `JSZip` object, so an entry
 * occupies memory only from its turn until it is written.
 */
function startEncoder(entryNames: string[], modifiedAt: number): ZipEncoder {
  // A ZIP stores local time, and jszip writes the UTC fields of the date.
  const utcOffsetMs = new Date(modifiedAt).getTimezoneOffset() * MILLISECONDS_PER_MINUTE;
  const date = new Date(modifiedAt - utcOffsetMs);
  const zip = new JSZip();
  const inputResolvers: ZipEncoder['inputResolvers'] = [];
  for (const name of entryNames) {
    const content = new Promise<Uint8Array>((resolve) => inputResolvers.push(resolve));
    zip.file(name, content, { date, createFolders: false });
  }
  const encoder: ZipEncoder = {
    // streamFiles adds data descriptors, which streaming readers reject on stored entries.
    stream: zip.generateInternalStream({
      type: 'uint8array',
      compression: 'STORE',
      streamFiles: false,
    }),
    chunks: [],
    inputResolvers,
    isFinished: false,
    error: null,
    timeSlice: null,
  };
  encoder.stream
    .on('data', (chunk) => encoder.chunks.push(chunk))
    .on('error', (error) => (encoder.error = error))
    .on('end', () => (encoder.isFinished = true))
    .resume();
  return encoder;
}

function waitForImmediate(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

function ensureTimeSlice(encoder: ZipEncoder): TimeSlice {
  encoder.timeSlice ??= {
    startTime: performance.now(),
    nextTurn: yieldToEventLoop().then(() => (encoder.timeSlice = null)),
  };
  return encoder.timeSlice;
}

async function yieldAfterTimeSlice(encoder: ZipEncoder, signal?: AbortSignal): Promise<void> {
  const { startTime, nextTurn } = ensureTimeSlice(encoder);
  if (performance.now() - startTime >= TIME_SLICE_MS) {
    encoder.stream.pause();
    await nextTurn;
    encoder.stream.resume();
    // resume takes effect in the next setImmediate, and would undo a pause made before then.
    await waitForImmediate();
  }
  throwIfCancelled(signal);
}

/** jszip processes one chunk per `setImmediate`, so this loop runs between any two chunks. */
async function waitForOutput(encoder: ZipEncoder, signal?: AbortSignal): Promise<void> {
  while (encoder.chunks.length === 0 && !encoder.isFinished) {
    await waitForImmediate();
    if (encoder.error) {
      throw encoder.error;
    }
    await yieldAfterTimeSlice(encoder, signal);
  }
}

async function writeNextOutput(
  encoder: ZipEncoder,
  writer: FileWriter,
  signal?: AbortSignal,
): Promise<void> {
  await waitForOutput(encoder, signal);
  // The chunks are views of the input. Joining them into one write would double the allocations.
  for (const chunk of encoder.chunks.splice(0)) {
    await writer.writeChunk(chunk);
    await yieldAfterTimeSlice(encoder, signal);
  }
}

/** Writes `entries` in order and uncompressed. Progress counts entries. The caller closes `writer`. */
export async function writeZip(
  writer: FileWriter,
  entries: ZipEntry[],
  modifiedAt: number,
  { onProgress, signal }: ProgressOptions,
): Promise<void> {
  const encoder = startEncoder(
    entries.map((entry) => entry.name),
    modifiedAt,
  );
  for (const [index, entry] of entries.entries()) {
    // Reading an entry counts towards the slice.
    ensureTimeSlice(encoder);
    const resolveInput = encoder.inputResolvers.shift();
    resolveInput?.(await entry.readBytes());
    await writeNextOutput(encoder, writer, signal);
    onProgress?.({ completedCount: index + 1, totalCount: entries.length });
  }
  while (!encoder.isFinished) {
    await writeNextOutput(encoder, writer, signal);
  }
  throwIfCancelled(signal);
}
