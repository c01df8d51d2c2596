import type { Cents } from '../../money/Cents';
import { isTotalRole, type AmountRole } from './classifyLabel';

export interface PrintedAmount {
  cents: Cents;
  role: AmountRole | null;
}

export function listValues(amounts: PrintedAmount[], role: AmountRole): Cents[] {
  return amounts.filter((amount) => amount.role === role).map(({ cents }) => cents);
}

export function listTotals(amounts: PrintedAmount[]): Cents[] {
  return amounts.filter(({ role }) => isTotalRole(role)).map(({ cents }) => cents);
}

/** Returns 0 when `values` is empty. */
export function findLargest(values: Cents[]): Cents {
  return values.reduce((largest, value) => Math.max(largest, value), 0);
}

/** Returns each amount of cash tendered, less the change. */
export function listCashPayments(amounts: PrintedAmount[]): Cents[] {
  const [change = 0] = listValues(amounts, 'change');
  return listValues(amounts, 'cash').map((cash) => cash - change);
}
