import { printToFileAsync } from 'expo-print';
import type { PdfRenderer } from './PdfRenderer';

const UNSCALED_TEXT_PERCENTAGE = 100;

export function createExpoPdfRenderer(): PdfRenderer {
  return {
    async renderPdf(html, pageSize) {
      const { uri } = await printToFileAsync({
        html,
        ...pageSize,
        // Android ignores this option and takes its margins from the @page rule in html.
        margins: { top: 0, right: 0, bottom: 0, left: 0 },
        // Android's WebView otherwise applies the system font scale, which overflows the pages.
        textZoom: UNSCALED_TEXT_PERCENTAGE,
      });
      return uri;
    },
  };
}
