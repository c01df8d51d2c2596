import type { ArchiveSummary } from '../../domain/archive/MonthArchive';
import { listArchiveSummaries } from '../../infrastructure/database/repositories/archiveRepository';
import type { ServiceContext } from '../ServiceContext';

/** Returns the archived months, newest first. */
export function listArchives({ database }: ServiceContext): Promise<ArchiveSummary[]> {
  return database.read((session) => listArchiveSummaries(session));
}
