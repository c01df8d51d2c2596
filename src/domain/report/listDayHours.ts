import { getCategoryHours } from '../day/editDay';
import type { HoursTotal, MonthlyReport, ReportDay } from './MonthlyReport';

/** Returns the hours of `day` with each category's name and colour, in the report's order. */
export function listDayHours(day: ReportDay, report: MonthlyReport): HoursTotal[] {
  return report.hoursByCategory
    .map((category) => ({ ...category, hours: getCategoryHours(day.hours, category.categoryId) }))
    .filter((category) => category.hours > 0);
}
