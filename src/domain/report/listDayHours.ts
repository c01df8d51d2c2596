import { sumHours } from '../day/DayEntry';
import type { HoursTotal, MonthlyReport, ReportDay } from './MonthlyReport';

export function getCategoryHours(day: ReportDay, categoryId: string): number {
  return sumHours(day.hours.filter((entry) => entry.categoryId === categoryId));
}

/** Returns the hours of `day` with each category's name and colour, in the report's order. */
export function listDayHours(day: ReportDay, report: MonthlyReport): HoursTotal[] {
  return report.hoursByCategory
    .map((category) => ({ ...category, hours: getCategoryHours(day, category.categoryId) }))
    .filter((category) => category.hours > 0);
}
