import type { Cents } from '../../money/Cents';
import type { AmountRole } from './classifyLabel';

export interface PrintedAmount {
  cents: Cents;
  role: AmountRole | null;
}

export function listValues(amounts: PrintedAmount[], role: AmountRole): Cents[] {
  return amounts.filter((amount) => amount.role === role).map(({ cents }) => cents);
}

/** Returns each amount of cash tendered, less the change. */
export function listCashPayments(amounts: PrintedAmount[]): Cents[] {
  const [change = 0] = listValues(amounts, 'change');
  return listValues(amounts, 'cash').map((cash) => cash - change);
}
