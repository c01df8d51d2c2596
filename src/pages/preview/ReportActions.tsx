import ExportCurve from 'iconsax-react-nativejs/dist/cjs/ExportCurve';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ProgressDialog } from '../../components/overlay/ProgressDialog';
import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import { useLocalization } from '../../hooks/useLocalization';
import { useReopenMonth } from '../../hooks/useReopenMonth';
import { useArchiveReport } from './actions/useArchiveReport';
import { useExportReport } from './actions/useExportReport';

interface ReportActionsProps {
  month: IsoMonth;
  isArchived: boolean;
}

export function ReportActions({ month, isArchived }: ReportActionsProps): ReactNode {
  const { t } = useLocalization();
  const [exportReport, runningExport] = useExportReport(month);
  const [archiveReport, runningArchive] = useArchiveReport(month);
  const reopenMonth = useReopenMonth(month);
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
