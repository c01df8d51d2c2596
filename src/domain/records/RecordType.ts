import type { MonthArchive } from '../archive/MonthArchive';
import type { Category } from '../catalog/Category';
import type { DayType } from '../catalog/DayType';
import type { Place } from '../catalog/Place';
import type { Shortcut } from '../catalog/Shortcut';
import type { DayEntry } from '../day/DayEntry';
import type { MileageYear } from '../mileage/MileageYear';
import type { RatePeriod } from '../rates/RatePeriod';
import type { CorrectionRule } from '../receipt/CorrectionRule';
import type { Receipt } from '../receipt/Receipt';
import type { ReportDetails } from '../report/ReportDetails';
import type { WeeklySchedule } from '../schedule/WeeklySchedule';

/** Every kind of data that is synchronised and backed up. */
export interface RecordsByType {
  category: Category;
  place: Place;
  dayType: DayType;
  shortcut: Shortcut;
  weeklySchedule: WeeklySchedule;
  ratePeriod: RatePeriod;
  mileageYear: MileageYear;
  reportDetails: ReportDetails;
  correctionRule: CorrectionRule;
  dayEntry: DayEntry;
  receipt: Receipt;
  monthArchive: MonthArchive;
}

export type RecordType = keyof RecordsByType;
