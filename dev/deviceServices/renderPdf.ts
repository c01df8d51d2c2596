import type { Buffer } from 'node:buffer';
import type { PageSize } from '../../src/infrastructure/device/pdfRenderer/PdfRenderer';
import { launchChromium } from '../launchChromium';

const POINTS_PER_INCH = 72;

export async function renderPdf(html: string, { width, height }: PageSize): Promise<Buffer> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({
      width: `${width / POINTS_PER_INCH}in`,
      height: `${height / POINTS_PER_INCH}in`,
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}
