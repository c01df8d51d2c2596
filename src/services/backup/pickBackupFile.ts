import type { PickedFile } from '../../infrastructure/device/filePicker/FilePicker';
import type { ServiceContext } from '../ServiceContext';

/** Resolves with `undefined` when the user cancels. */
export async function pickBackupFile({
  adapters,
}: ServiceContext): Promise<PickedFile | undefined> {
  // Each storage provider assigns its own MIME type to an unknown extension.
  const [file] = await adapters.filePicker.pickDocuments({
    mimeTypes: ['*/*'],
    allowsMultiple: false,
  });
  return file;
}
