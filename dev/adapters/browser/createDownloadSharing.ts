import type { FileStorage } from '../../../src/infrastructure/device/fileStorage/FileStorage';
import type { Sharing } from '../../../src/infrastructure/device/sharing/Sharing';
import { createBlob } from './createBlob';

export function createDownloadSharing(fileStorage: FileStorage): Sharing {
  return {
    async shareFile(uri) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(createBlob(await fileStorage.readBytes(uri)));
      link.download = uri.slice(uri.lastIndexOf('/') + 1);
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}
