import type { Cents } from '../../money/Cents';
import type { AmountRole } from './classifyLabel';

export interface PrintedAmount {
  cents: Cents;
  role: AmountRole | null;
}

export function listValues(amounts: PrintedAmount[], role: AmountRole): Cents[] {
  return amounts.filter((amount) => amount.role === role).map(({ cents }) => cents);
}

/** Returns the card payments, and the cash payments less the change. */
export function listPayments(amounts: PrintedAmount[]): Cents[] {
  const [change = 0] = listValues(amounts, 'change');
  const cashPayments = listValues(amounts, 'cash').map((cash) => cash - change);
  return [...listValues(amounts, 'card'), ...cashPayments];
}
