import type { Cents } from '../../money/Cents';
import { listRepeatedValues } from '../listRepeatedValues';
import { selectBestCandidate } from '../selectBestCandidate';
import type { ReceiptLine } from '../text/ReceiptLine';
import { readAmountRows, type AmountRow } from './AmountRow';
import { listCashPayments, listValues, type PrintedAmount } from './PrintedAmount';
import {
  isAdjustment,
  isCashPayment,
  listGrossAmounts,
  listItemSums,
  listTriples,
  type AmountTriple,
} from './amountArithmetic';
import { isTotalRole, type AmountRole } from './classifyLabel';
import { labelAmounts } from './labelAmounts';

interface AmountAnalysis {
  amounts: PrintedAmount[];
  totals: Cents[];
  /** Whether a total keyword is printed but no amount could be paired with it. */
  hasDetachedTotalLabel: boolean;
  /** Total, cash tendered and change. */
  cashPayments: AmountTriple[];
  /** A total, the discount, tax, tip or rounding applied to it, and the total that replaces it. */
  adjustments: AmountTriple[];
}

const EXCLUDED_ROLES: (AmountRole | null)[] = ['tax', 'change', 'tip', 'unrelated'];

function findLargest(values: Cents[]): Cents {
  return values.reduce((largest, value) => Math.max(largest, value), 0);
}

function analyzeAmounts(rows: AmountRow[]): AmountAnalysis {
  const amounts = labelAmounts(rows);
  const totals = new Set([...listValues(amounts, 'amountDue'), ...listValues(amounts, 'total')]);
  const triples = listTriples(amounts);
  const isCashMentioned = rows.some(({ role }) => role === 'cash' || role === 'change');
  const cashPayments = isCashMentioned ? triples.filter(isCashPayment) : [];
  return {
    amounts,
    totals: [...totals],
    hasDetachedTotalLabel: totals.size === 0 && rows.some(({ role }) => isTotalRole(role)),
    cashPayments: cashPayments.filter(
      ([, cash, change]) => change.role === 'change' || !totals.has(cash.cents),
    ),
    adjustments: triples.filter(isAdjustment),
  };
}

function listCandidates({ amounts, cashPayments, adjustments }: AmountAnalysis): Cents[] {
  const tenderedCash = new Set(cashPayments.map(([, cash]) => cash.cents));
  const replacedTotals = new Set(adjustments.map(([total]) => total.cents));
  return amounts
    .filter(({ role }) => !EXCLUDED_ROLES.includes(role))
    .map(({ cents }) => cents)
    .filter((cents) => !tenderedCash.has(cents) && !replacedTotals.has(cents));
}

/** Returns the values that each kind of evidence supports, with the strongest kind first. */
function collectEvidence(
  { amounts, totals, hasDetachedTotalLabel, cashPayments, adjustments }: AmountAnalysis,
  largestCandidate: Cents,
): Record<string, Cents[]> {
  const values = amounts.map(({ cents }) => cents);
  return {
    labelledAsDue: listValues(amounts, 'amountDue'),
    followedByCashAndChange: cashPayments.map(([total]) => total.cents),
    paidByCard: listValues(amounts, 'card'),
    labelledAsTotal: totals,
    paidInCash: listCashPayments(amounts),
    netPlusTax: listGrossAmounts(amounts),
    adjusted: adjustments.map(([, , adjustedTotal]) => adjustedTotal.cents),
    sumOfItems: listItemSums(values),
    repeated: listRepeatedValues(values),
    onlyAmount: values.length === 1 ? values : [],
    largest: hasDetachedTotalLabel || totals.includes(largestCandidate) ? [largestCandidate] : [],
  };
}

/** Each kind of evidence nominates its largest value; the nominee with the most support wins. */
export function findTotalAmount(lines: ReceiptLine[]): Cents | null {
  const analysis = analyzeAmounts(readAmountRows(lines));
  const candidates = new Set(listCandidates(analysis));
  const evidence = Object.values(collectEvidence(analysis, findLargest([...candidates])));
  const nominees = evidence
    .map((values) => findLargest(values.filter((value) => candidates.has(value))))
    .filter((nominee) => nominee > 0);
  const rules = evidence.map((values) => (nominee: Cents) => values.includes(nominee));
  return selectBestCandidate(nominees, rules);
}
