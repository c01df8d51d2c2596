import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import { getRatePeriod } from '../../domain/rates/RatePeriod';
import type { ClaimRules } from '../../domain/receipt/claimedAmount';
import type { Session } from '../../infrastructure/database/Database';
import { listRecords } from '../../infrastructure/database/readRecords';
import { readCatalog } from '../../infrastructure/database/repositories/catalogRepository';

export async function readClaimRules(session: Session, month: IsoMonth): Promise<ClaimRules> {
  return {
    categories: (await readCatalog(session)).categories,
    ratePeriod: getRatePeriod(await listRecords(session, 'ratePeriod'), month),
  };
}
