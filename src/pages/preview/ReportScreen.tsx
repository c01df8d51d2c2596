import type { ReactNode } from 'react';
import { LoadingState } from '../../components/LoadingState';
import { UnsupportedReport } from '../../components/UnsupportedReport';
import { ListScreen } from '../../components/screen/ListScreen';
import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import { useIsMonthArchived } from '../../hooks/useIsMonthArchived';
import { useIsTabHidden } from '../../hooks/useIsTabHidden';
import { getQueryData } from '../../redux/getQueryData';
import { useReportPreviewQuery } from '../../redux/queries/reportQueries';
import { EmptyReport } from './EmptyReport';
import { EmptyReportActions } from './EmptyReportActions';
import { ReportActions } from './ReportActions';
import { ReportListItem } from './list/ReportListItem';
import { listReportItems, type ReportItem } from './list/listReportItems';
import { ReportSummary } from './summary/ReportSummary';

interface ReportScreenProps {
  month: IsoMonth;
  header: ReactNode;
}

const LIST_PROPS = {
  keyExtractor: (item: ReportItem) => item.key,
  getItemType: (item: ReportItem) => item.section,
  renderItem: ({ item }: { item: ReportItem }) => <ReportListItem item={item} />,
};

/** The report of `month`, live or archived. Preview and Archives differ only in `header`. */
export function ReportScreen({ month, header }: ReportScreenProps): ReactNode {
  const preview = getQueryData(useReportPreviewQuery(month, { skip: useIsTabHidden() }));
  // The previous month's report stays on screen until that of `month` has loaded.
  const isArchived = useIsMonthArchived(preview?.report.month ?? month);
  const items = preview ? listReportItems(preview.report) : [];
  // Every state is a ListScreen, so that the header keeps its focus when the month changes.
  const screenProps = { ...LIST_PROPS, header, data: items };

  if (preview === undefined) {
    return <ListScreen {...screenProps} ListEmptyComponent={<LoadingState />} />;
  }
  if (preview === null) {
    return <ListScreen {...screenProps} ListEmptyComponent={<UnsupportedReport />} />;
  }
  // A month without days or receipts can still claim a mileage adjustment.
  if (items.length === 0 && preview.report.grandTotal === 0 && !isArchived) {
    return (
      <ListScreen
        {...screenProps}
        ListEmptyComponent={<EmptyReport report={preview.report} />}
        footer={<EmptyReportActions month={month} />}
      />
    );
  }
  return (
    <ListScreen
      {...screenProps}
      ListHeaderComponent={<ReportSummary {...preview} isArchived={isArchived} />}
      footer={<ReportActions month={month} isArchived={isArchived} />}
    />
  );
}
