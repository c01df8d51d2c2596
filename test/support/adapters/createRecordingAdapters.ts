import { randomUUID } from 'node:crypto';
import type { CrashReporter } from '../../../src/infrastructure/device/crashReporter/CrashReporter';
import type {
  PageSize,
  PdfRenderer,
} from '../../../src/infrastructure/device/pdfRenderer/PdfRenderer';
import type { SharedFileType, Sharing } from '../../../src/infrastructure/device/sharing/Sharing';
import type { SystemUi } from '../../../src/infrastructure/device/systemUi/SystemUi';
import type { MemoryFileStorage } from './createMemoryFileStorage';
import { createPdfBytes } from './fakeDocuments';

interface SharedFile {
  uri: string;
  fileType: SharedFileType;
  /** The contents at the time of sharing. */
  bytes: Uint8Array;
}

/** The output-only adapters. Each one lists its calls in order. */
interface RecordingAdapters {
  crashReporter: CrashReporter & { errors: unknown[] };
  pdfRenderer: PdfRenderer & { documents: { html: string; pageSize: PageSize }[] };
  sharing: Sharing & { sharedFiles: SharedFile[] };
  systemUi: SystemUi & { appearances: string[] };
}

export function createRecordingAdapters(fileStorage: MemoryFileStorage): RecordingAdapters {
  const adapters: RecordingAdapters = {
    crashReporter: {
      errors: [],
      captureError: (error) => void adapters.crashReporter.errors.push(error),
    },
    pdfRenderer: {
      documents: [],
      async renderPdf(html, pageSize) {
        adapters.pdfRenderer.documents.push({ html, pageSize });
        const uri = fileStorage.getCacheUri(`Print/${randomUUID()}.pdf`);
        fileStorage.files.set(uri, createPdfBytes({ lines: [html] }));
        return uri;
      },
    },
    sharing: {
      sharedFiles: [],
      async shareFile(uri, fileType) {
        const bytes = await fileStorage.readBytes(uri);
        adapters.sharing.sharedFiles.push({ uri, fileType, bytes });
      },
    },
    systemUi: {
      appearances: [],
      setAppearance: (appearance) => void adapters.systemUi.appearances.push(appearance),
    },
  };
  return adapters;
}
