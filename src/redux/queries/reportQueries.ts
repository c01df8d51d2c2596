import type { ArchivedClaim, ArchiveSummary } from '../../domain/archive/MonthArchive';
import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import type { YearSummary } from '../../domain/report/YearSummary';
import type { ChangeTopic } from '../../infrastructure/database/Database';
import { listArchives } from '../../services/archives/listArchives';
import { findDuplicateClaim, type MonthState } from '../../services/report/duplicateClaims';
import { loadReportPreview, type ReportPreview } from '../../services/report/loadReportPreview';
import { loadYearSummary } from '../../services/report/loadYearSummary';
import { databaseApi } from '../databaseApi';

const AMOUNT_TOPICS: ChangeTopic[] = [
  'dayEntry',
  'receipt',
  'ratePeriod',
  'mileageYear',
  'monthArchive',
];
/** The language, a device setting, names the built-in categories. */
const NAME_TOPICS: ChangeTopic[] = [
  'category',
  'dayType',
  'place',
  'reportDetails',
  'deviceSetting',
];

export const {
  useReportPreviewQuery,
  useDuplicateClaimQuery,
  useYearSummaryQuery,
  useArchivesQuery,
} = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    reportPreview: build.query<ReportPreview | null, IsoMonth>({
      query: (month) => (context) => loadReportPreview(context, month),
      providesTags: [...AMOUNT_TOPICS, ...NAME_TOPICS],
    }),
    duplicateClaim: build.query<ArchivedClaim | null, MonthState>({
      query: (monthState) => (context) => findDuplicateClaim(context, monthState),
      providesTags: ['receipt', 'monthArchive'],
    }),
    yearSummary: build.query<YearSummary, number>({
      query: (year) => (context) => loadYearSummary(context, year),
      providesTags: AMOUNT_TOPICS,
    }),
    archives: build.query<ArchiveSummary[], void>({
      query: () => listArchives,
      providesTags: ['monthArchive'],
    }),
  }),
});
