import type { BrowserAdapters } from '../adapters/browser/createBrowserAdapters';
import { getServiceUrl } from '../adapters/browser/getServiceUrl';
import { drawReceiptImage } from '../sampleData/drawReceiptImage';
import { DATA_SET_PARAMETER, type PreviewApi } from './PreviewApi';

export function createPreviewApi(adapters: BrowserAdapters): PreviewApi {
  return {
    adapters,
    loadDataSet: (dataSet) => location.replace(`/?${DATA_SET_PARAMETER}=${dataSet}`),
    async setSyncFault(fault) {
      await fetch(`${getServiceUrl('sync')}/dev/fault`, {
        method: 'PUT',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ fault }),
      });
    },
    drawReceiptImage,
  };
}
