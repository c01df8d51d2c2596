import { useDeferredValue, type ReactNode } from 'react';
import { UnsupportedReport } from '../../components/UnsupportedReport';
import { ListScreen } from '../../components/screen/ListScreen';
import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import { useIsMonthArchived } from '../../hooks/useIsMonthArchived';
import { useIsTabHidden } from '../../hooks/useIsTabHidden';
import { getQueryData } from '../../redux/getQueryData';
import { useReportPreviewQuery } from '../../redux/queries/reportQueries';
import type { ReportPreview } from '../../services/report/loadReportPreview';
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

/** FlashList ignores the height of a list header, and would render a screen of rows below it. */
interface SummaryItem {
  section: 'summary';
  key: 'summary';
  preview: ReportPreview;
  isArchived: boolean;
}

type ListItem = SummaryItem | ReportItem;

const LIST_PROPS = {
  keyExtractor: (item: ListItem) => item.key,
  getItemType: (item: ListItem) => item.section,
  renderItem: ({ item }: { item: ListItem }) =>
    item.section === 'summary' ? (
      <ReportSummary {...item.preview} isArchived={item.isArchived} />
    ) : (
      <ReportListItem item={item} />
    ),
};

/** The report of `month`, live or archived. Preview and Archives differ only in `header`. */
export function ReportScreen({ month, header }: ReportScreenProps): ReactNode {
  const previewResult = useReportPreviewQuery(month, { skip: useIsTabHidden() });
  const preview = useDeferredValue(getQueryData(previewResult));
  // The previous month's report stays on screen until that of `month` has loaded.
  const isArchived = useIsMonthArchived(preview?.report.month ?? month);
  const items = preview ? listReportItems(preview.report) : [];
  const isStale = Boolean(preview && preview.report.month !== month);
  // Every state is a ListScreen, so that the header keeps its focus when the month changes.
  const screenProps = { ...LIST_PROPS, header, isStale, data: [] };

  if (preview === undefined) {
    return <ListScreen {...screenProps} isLoading />;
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
      data={[{ section: 'summary', key: 'summary', preview, isArchived }, ...items]}
      footer={<ReportActions month={month} isArchived={isArchived} />}
    />
  );
}
