import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import type { CorrectionRule } from '../../domain/receipt/CorrectionRule';
import type { Receipt } from '../../domain/receipt/Receipt';
import {
  findDuplicateReceipt,
  type DuplicateCriteria,
  type DuplicateMatch,
} from '../../infrastructure/database/repositories/receiptRepository';
import { loadCorrectionRules } from '../../services/receipts/correctionRules';
import {
  loadMonthReceipts,
  loadReceipt,
  type MonthReceipts,
} from '../../services/receipts/loadReceipts';
import { databaseApi } from '../databaseApi';

export const {
  useMonthReceiptsQuery,
  useReceiptQuery,
  useDuplicateReceiptQuery,
  useCorrectionRulesQuery,
} = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    monthReceipts: build.query<MonthReceipts, IsoMonth>({
      query: (month) => (context) => loadMonthReceipts(context, month),
      providesTags: ['receipt', 'correctionRule', 'category', 'monthArchive'],
    }),
    receipt: build.query<Receipt | null, string>({
      query: (receiptId) => (context) => loadReceipt(context, receiptId),
      providesTags: ['receipt', 'correctionRule', 'category', 'monthArchive'],
    }),
    duplicateReceipt: build.query<DuplicateMatch | null, DuplicateCriteria>({
      query: (criteria) => (context) =>
        context.database.read((session) => findDuplicateReceipt(session, criteria)),
      providesTags: ['receipt'],
    }),
    correctionRules: build.query<CorrectionRule[], void>({
      query: () => loadCorrectionRules,
      providesTags: ['correctionRule'],
    }),
  }),
});
