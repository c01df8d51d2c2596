import type { Cents } from '../../money/Cents';
import { listRepeatedValues } from '../listRepeatedValues';
import { selectBestCandidate } from '../selectBestCandidate';
import type { ReceiptLine } from '../text/ReceiptLine';
import {
  isAdjustment,
  isCashPayment,
  listGrossAmounts,
  listItemSums,
  listTriples,
  type AmountTriple,
} from './amountArithmetic';
import { CASH, CHANGE } from './amountKeywords';
import type { AmountRole } from './classifyLabel';
import { listPrintedAmounts, type PrintedAmount } from './listPrintedAmounts';

interface AmountAnalysis {
  amounts: PrintedAmount[];
  /** Total, cash tendered and change. */
  cashPayments: AmountTriple[];
  /** A total, the discount, tax, tip or rounding applied to it, and the total that replaces it. */
  adjustments: AmountTriple[];
}

const EXCLUDED_ROLES: (AmountRole | null)[] = ['tax', 'change', 'tip', 'unrelated'];

function listValues(amounts: PrintedAmount[], ...roles: (AmountRole | null)[]): Cents[] {
  return amounts.filter(({ role }) => roles.includes(role)).map(({ cents }) => cents);
}

function findLargest(values: Cents[]): Cents {
  return values.reduce((largest, value) => Math.max(largest, value), 0);
}

function analyzeAmounts(lines: ReceiptLine[]): AmountAnalysis {
  const amounts = listPrintedAmounts(lines).filter((amount) => amount.cents > 0);
  const triples = listTriples(amounts);
  const totals = new Set(listValues(amounts, 'amountDue', 'total'));
  const isCashMentioned = lines.some(
    ({ foldedText }) => CASH.test(foldedText) || CHANGE.test(foldedText),
  );
  const cashPayments = isCashMentioned ? triples.filter(isCashPayment) : [];
  return {
    amounts,
    cashPayments: cashPayments.filter(([, cash]) => !totals.has(cash.cents)),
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

/** Returns the values that each kind of evidence supports, from the strongest kind to the weakest. */
function collectEvidence(
  { amounts, cashPayments, adjustments }: AmountAnalysis,
  largestCandidate: Cents,
): Record<string, Cents[]> {
  const values = amounts.map(({ cents }) => cents);
  const totals = listValues(amounts, 'amountDue', 'total');
  const [change = 0] = listValues(amounts, 'change');
  return {
    labelledAsDue: listValues(amounts, 'amountDue'),
    followedByCashAndChange: cashPayments.map(([total]) => total.cents),
    labelledAsTotal: totals,
    labelledAndLargest: totals.filter((total) => total === largestCandidate),
    paid: [
      ...listValues(amounts, 'card'),
      ...listValues(amounts, 'cash').map((cash) => cash - change),
    ],
    netPlusTax: listGrossAmounts(amounts),
    adjusted: adjustments.map(([, , adjustedTotal]) => adjustedTotal.cents),
    sumOfItems: listItemSums(values),
    repeated: listRepeatedValues(values),
  };
}

/** Each kind of evidence nominates its largest value; the nominee with the most support wins. */
export function findTotalAmount(lines: ReceiptLine[]): Cents | null {
  const analysis = analyzeAmounts(lines);
  const candidates = new Set(listCandidates(analysis));
  const evidence = Object.values(collectEvidence(analysis, findLargest([...candidates])));
  const nominees = evidence
    .map((values) => findLargest(values.filter((value) => candidates.has(value))))
    .filter((nominee) => nominee > 0);
  const rules = evidence.map((values) => (nominee: Cents) => values.includes(nominee));
  return selectBestCandidate(nominees, rules);
}
