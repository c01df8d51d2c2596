import type { CorrectionRule } from '../../domain/receipt/CorrectionRule';
import { listRecords } from '../../infrastructure/database/readRecords';
import { deleteRecord } from '../../infrastructure/database/writeRecords';
import type { ServiceContext } from '../ServiceContext';

/** Returns the rules in the alphabetical order of their corrected merchants. */
export async function loadCorrectionRules({ database }: ServiceContext): Promise<CorrectionRule[]> {
  const rules = await database.read((session) => listRecords(session, 'correctionRule'));
  const collator = new Intl.Collator();
  return rules.sort((first, second) => collator.compare(first.merchantFixed, second.merchantFixed));
}

export function deleteCorrectionRule({ database }: ServiceContext, ruleId: string): Promise<void> {
  return database.write((transaction) => deleteRecord(transaction, 'correctionRule', ruleId));
}
