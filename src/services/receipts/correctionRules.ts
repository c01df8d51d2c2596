import { findById } from '../../domain/catalog/Catalog';
import type { Category } from '../../domain/catalog/Category';
import type { CorrectionRule } from '../../domain/receipt/CorrectionRule';
import type { Session } from '../../infrastructure/database/Database';
import { listRecords } from '../../infrastructure/database/readRecords';
import { deleteRecord } from '../../infrastructure/database/writeRecords';
import type { ServiceContext } from '../ServiceContext';

/** Returns the rules in the alphabetical order of their corrected merchants. */
export async function loadCorrectionRules({ database }: ServiceContext): Promise<CorrectionRule[]> {
  const rules = await database.read((session) => listRecords(session, 'correctionRule'));
  const collator = new Intl.Collator();
  return rules.sort((first, second) => collator.compare(first.merchantFixed, second.merchantFixed));
}

/** Returns the rules whose category is one of `categories` and is not archived. */
export async function listActiveRules(
  session: Session,
  categories: readonly Category[],
): Promise<CorrectionRule[]> {
  const rules = await listRecords(session, 'correctionRule');
  return rules.filter((rule) => findById(categories, rule.categoryId)?.archived === false);
}

export function deleteCorrectionRule({ database }: ServiceContext, ruleId: string): Promise<void> {
  return database.write((transaction) => deleteRecord(transaction, 'correctionRule', ruleId));
}
