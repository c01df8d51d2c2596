import { randomUUID } from 'node:crypto';
import { extname } from 'node:path';
import type {
  FilePicker,
  PickedFile,
} from '../../../src/infrastructure/device/filePicker/FilePicker';
import type { MemoryFileStorage } from './createMemoryFileStorage';

export interface SelectedFile {
  name: string;
  bytes: Uint8Array;
}

interface FakeFilePicker extends FilePicker {
  /** Stores the temporary copy that a picker would make, for a test that calls a service. */
  createPickedFile(file: SelectedFile): PickedFile;
  /** Sets what the user selects in the next picker. With nothing queued, the user cancels. */
  queueSelection(files: SelectedFile[]): void;
  setPendingPhotos(files: SelectedFile[]): void;
}

export function createFakeFilePicker(fileStorage: MemoryFileStorage): FakeFilePicker {
  const selections: SelectedFile[][] = [];
  let pendingPhotos: PickedFile[] = [];

  function createPickedFile({ name, bytes }: SelectedFile): PickedFile {
    const uri = fileStorage.getCacheUri(`Picker/${randomUUID()}${extname(name)}`);
    fileStorage.files.set(uri, bytes);
    return { uri, name };
  }

  async function takeSelection(): Promise<PickedFile[]> {
    return selections.shift()?.map(createPickedFile) ?? [];
  }

  return {
    pickPhotos: takeSelection,
    pickDocuments: takeSelection,
    getPendingPhotos: async () => pendingPhotos.splice(0),
    createPickedFile,
    queueSelection(files) {
      selections.push(files);
    },
    setPendingPhotos(files) {
      pendingPhotos = files.map(createPickedFile);
    },
  };
}
