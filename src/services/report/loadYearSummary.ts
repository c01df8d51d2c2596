import { listYearMonths } from '../../domain/calendar/IsoMonth';
import type { YearSummary } from '../../domain/report/YearSummary';
import { buildYearSummary } from '../../domain/report/buildYearSummary';
import {
  listMonthDayTotals,
  listReceiptGroupTotals,
} from '../../infrastructure/database/repositories/yearRepository';
import type { ServiceContext } from '../ServiceContext';
import { readYearMileageInput } from './readYearMileageInput';

export function loadYearSummary({ database }: ServiceContext, year: number): Promise<YearSummary> {
  return database.read(async (session) => {
    const mileageInput = await readYearMileageInput(session, year);
    const archivedMonths = mileageInput.archives.map((archive) => archive.month);
    const openMonths = listYearMonths(year).filter((month) => !archivedMonths.includes(month));
    return buildYearSummary({
      ...mileageInput,
      dayTotals: await listMonthDayTotals(session, year),
      receiptTotals: await listReceiptGroupTotals(session, openMonths),
    });
  });
}
