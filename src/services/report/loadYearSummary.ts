import type { YearSummary } from '../../domain/report/YearSummary';
import { buildYearSummary } from '../../domain/report/buildYearSummary';
import {
  listMonthDayTotals,
  listReceiptGroupTotals,
} from '../../infrastructure/database/repositories/yearRepository';
import type { ServiceContext } from '../ServiceContext';
import { readYearMileageInput } from './readYearMileageInput';

export function loadYearSummary({ database }: ServiceContext, year: number): Promise<YearSummary> {
  return database.read(async (session) =>
    buildYearSummary({
      ...(await readYearMileageInput(session, year)),
      dayTotals: await listMonthDayTotals(session, year),
      receiptTotals: await listReceiptGroupTotals(session, year),
    }),
  );
}
