import Warning2 from 'iconsax-react-nativejs/dist/cjs/Warning2';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { DividedList } from '../../../components/DividedList';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlay/Sheet';
import type { MonthlyReport } from '../../../domain/report/MonthlyReport';
import { useLocalization } from '../../../hooks/useLocalization';
import { useReportWarnings, type ReportWarning } from './useReportWarnings';

const MAX_TITLE_COUNT = 2;

/** Leads to the target of a single warning, or opens a sheet that lists several. */
export function WarningsBanner({ report }: { report: MonthlyReport }): ReactNode {
  const { t } = useLocalization();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const warnings = useReportWarnings(report);
  const [firstWarning] = warnings;
  if (!firstWarning) {
    return null;
  }
  const titles = warnings.slice(0, MAX_TITLE_COUNT).map((warning) => warning.title);
  const omittedCount = warnings.length - titles.length;

  function handleSelect(warning: ReportWarning): void {
    setIsSheetOpen(false);
    warning.openTarget();
  }

  return (
    <>
      <Banner
        icon={Warning2}
        title={titles.join(' · ')}
        message={
          omittedCount > 0 ? t('preview.warnings.moreCount', { count: omittedCount }) : undefined
        }
        onPress={warnings.length === 1 ? firstWarning.openTarget : () => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('preview.warnings.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <DividedList>
          {warnings.map((warning) => (
            <ListRow
              key={warning.title}
              icon={warning.icon}
              tone="warning"
              title={warning.title}
              subtitle={warning.hint}
              onPress={() => handleSelect(warning)}
            />
          ))}
        </DividedList>
      </Sheet>
    </>
  );
}
