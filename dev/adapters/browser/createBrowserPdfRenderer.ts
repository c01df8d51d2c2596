import type { FileStorage } from '../../../src/infrastructure/device/fileStorage/FileStorage';
import type { PdfRenderer } from '../../../src/infrastructure/device/pdfRenderer/PdfRenderer';
import { callDeviceService } from './callDeviceService';

export function createBrowserPdfRenderer(fileStorage: FileStorage): PdfRenderer {
  return {
    async renderPdf(html, pageSize) {
      const body = new Blob([JSON.stringify({ html, pageSize })], { type: 'application/json' });
      const response = await callDeviceService('/pdf', body);
      const uri = fileStorage.getCacheUri(`Print/${crypto.randomUUID()}.pdf`);
      await fileStorage.writeBytes(uri, new Uint8Array(await response.arrayBuffer()));
      return uri;
    },
  };
}
