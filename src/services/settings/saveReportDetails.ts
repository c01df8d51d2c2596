import type { ReportDetails } from '../../domain/report/ReportDetails';
import { saveRecord } from '../../infrastructure/database/writeRecords';
import type { ServiceContext } from '../ServiceContext';

export function saveReportDetails(
  { database }: ServiceContext,
  { id, name, organisation, vehicle }: ReportDetails,
): Promise<void> {
  const details = {
    id,
    name: name.trim(),
    organisation: organisation.trim(),
    vehicle: vehicle.trim(),
  };
  return database.write((transaction) => saveRecord(transaction, 'reportDetails', details));
}
