import ExportCurve from 'iconsax-react-nativejs/dist/cjs/ExportCurve';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ProgressDialog } from '../../components/overlay/ProgressDialog';
import type { MonthlyReport } from '../../domain/report/MonthlyReport';
import { useLocalization } from '../../hooks/useLocalization';
import { useReopenMonth } from '../../hooks/useReopenMonth';
import { useArchiveReport } from './actions/useArchiveReport';
import { useExportReport } from './actions/useExportReport';

interface ReportActionsProps {
  report: MonthlyReport;
  isArchived: boolean;
}

export function ReportActions({ report, isArchived }: ReportActionsProps): ReactNode {
  const { t } = useLocalization();
  const [exportReport, runningExport] = useExportReport(report);
  const [archiveReport, runningArchive] = useArchiveReport(report);
  const reopenMonth = useReopenMonth(report.month);
  return (
    <>
      <Button
        label={t(isArchived ? 'archives.reopen.action' : 'preview.archive.action')}
        onPress={isArchived ? reopenMonth : archiveReport}
      />
      <Button
        variant="primary"
        icon={ExportCurve}
        label={t(isArchived ? 'archives.reexport' : 'preview.export.action')}
        onPress={exportReport}
      />
      {runningExport && <ProgressDialog title={t('preview.export.progress')} {...runningExport} />}
      {runningArchive && (
        <ProgressDialog title={t('preview.archive.progress')} {...runningArchive} />
      )}
    </>
  );
}
