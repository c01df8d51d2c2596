import type { MileageYear } from '../../domain/mileage/MileageYear';
import { saveRecord } from '../../infrastructure/database/writeRecords';
import type { ServiceContext } from '../ServiceContext';

export function saveMileageYear(
  { database }: ServiceContext,
  mileageYear: MileageYear,
): Promise<void> {
  return database.write((transaction) => saveRecord(transaction, 'mileageYear', mileageYear));
}
