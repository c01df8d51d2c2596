import { DEFAULT_REPORT_DETAILS } from '../../domain/records/defaultRecords';
import type { ReportDetails } from '../../domain/report/ReportDetails';
import type { Session } from '../../infrastructure/database/Database';
import { findRecord } from '../../infrastructure/database/readRecords';

export async function readReportDetails(session: Session): Promise<ReportDetails> {
  const details = await findRecord(session, 'reportDetails', DEFAULT_REPORT_DETAILS.id);
  return details ?? DEFAULT_REPORT_DETAILS;
}
