import { writeFile } from 'node:fs/promises';
import JSZip from 'jszip';
import { receiveSharedFile } from '../../../test/e2e/support/fileActions';
import { openApp } from '../../automation/simulatedPhone';
import type { AppDriver } from '../createAppDriver';
import { stallFileReads } from '../deviceFaults';

async function saveReportPdf({ page, t, pathPrefix }: AppDriver): Promise<void> {
  const { buffer } = await receiveSharedFile(page.getByLabel(t('preview.export.action')));
  const [pdfEntry] = (await JSZip.loadAsync(buffer)).file(/\.pdf$/);
  if (!pdfEntry) {
    throw new Error('The exported ZIP contains no PDF.');
  }
  await writeFile(`${pathPrefix}-report.pdf`, await pdfEntry.async('uint8array'));
}

export async function captureExport(app: AppDriver): Promise<void> {
  const { page, t } = app;
  await openApp(page, 'sample');
  await app.openTab('Preview');
  await app.tapControl(t('preview.export.action'));
  await app.captureOverlay('blocked-dialog', t('preview.blocked.action'));
  await app.tapControl(t('common.actions.confirm'));
  await saveReportPdf(app);

  await stallFileReads(page);
  await app.tapControl(t('preview.export.action'));
  await app.captureOverlay('progress-dialog');
}
