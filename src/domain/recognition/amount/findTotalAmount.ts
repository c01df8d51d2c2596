import type { Cents } from '../../money/Cents';
import type { ReceiptLine } from '../text/ReceiptLine';
import type { AmountRole } from './classifyLabel';
import { listPrintedAmounts } from './listPrintedAmounts';

const ROLES_BY_PRIORITY: AmountRole[] = ['amountDue', 'total', 'card'];

export function findTotalAmount(lines: ReceiptLine[]): Cents | null {
  const amounts = listPrintedAmounts(lines).filter((amount) => amount.cents > 0);
  for (const role of ROLES_BY_PRIORITY) {
    const values = amounts.filter((amount) => amount.role === role).map(({ cents }) => cents);
    if (values.length > 0) {
      return Math.max(...values);
    }
  }
  return null;
}
