import type { Cents } from '../../money/Cents';
import { listRepeatedValues } from '../listRepeatedValues';
import { selectBestCandidate } from '../selectBestCandidate';
import type { ReceiptLine } from '../text/ReceiptLine';
import { isBareAmount, isBareLabel, readAmountRows, type AmountRow } from './AmountRow';
import {
  findLargest,
  listCashPayments,
  listTotals,
  listValues,
  type PrintedAmount,
} from './PrintedAmount';
import {
  isCashPayment,
  listAdjustments,
  listGrossAmounts,
  listItemSums,
  listTriples,
  type AmountTriple,
} from './amountArithmetic';
import { isTotalRole, type AmountRole } from './classifyLabel';
import { correctMisreadTotals } from './correctMisreadTotals';
import { labelAmounts } from './labelAmounts';

interface AmountAnalysis {
  amounts: PrintedAmount[];
  totals: Cents[];
  /** Whether a total keyword is printed but no amount could be paired with it. */
  hasDetachedTotalLabel: boolean;
  hasSeparateColumns: boolean;
  /** Total, cash tendered and change. */
  cashPayments: AmountTriple[];
  /** Total, adjustment and adjusted total. */
  adjustments: AmountTriple[];
}

const EXCLUDED_ROLES: (AmountRole | null)[] = ['tax', 'change', 'tip', 'unrelated'];
const MIN_DETACHED_LABEL_FRACTION = 0.75;

function hasMostlyDetachedLabels(rows: AmountRow[]): boolean {
  const labelRows = rows.filter(({ role }) => role !== null);
  const detachedRows = rows.filter(
    (row, index) => isBareLabel(row) && !isBareAmount(rows[index + 1]),
  );
  return detachedRows.length > labelRows.length * MIN_DETACHED_LABEL_FRACTION;
}

function analyzeAmounts(rows: AmountRow[]): AmountAnalysis {
  const amounts = correctMisreadTotals(labelAmounts(rows));
  const totals = new Set(listTotals(amounts));
  const isCashMentioned = rows.some(({ role }) => role === 'cash' || role === 'change');
  const cashPayments = isCashMentioned ? listTriples(amounts).filter(isCashPayment) : [];
  return {
    amounts,
    totals: [...totals],
    hasDetachedTotalLabel: totals.size === 0 && rows.some(({ role }) => isTotalRole(role)),
    hasSeparateColumns: hasMostlyDetachedLabels(rows),
    cashPayments: cashPayments.filter(
      ([, cash, change]) => change.role === 'change' || !totals.has(cash.cents),
    ),
    adjustments: listAdjustments(amounts),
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

function findLargestCandidate(values: Cents[], candidates: Set<Cents>): Cents {
  return findLargest(values.filter((value) => candidates.has(value)));
}

/** Returns the values that each kind of evidence supports, with the strongest kind first. */
function collectEvidence(
  analysis: AmountAnalysis,
  candidates: Set<Cents>,
): Record<string, Cents[]> {
  const { amounts, totals, cashPayments, adjustments } = analysis;
  const values = amounts.map(({ cents }) => cents);
  const netPlusTax = listGrossAmounts(amounts);
  const sumOfItems = listItemSums(values);
  const repeated = listRepeatedValues(values);
  const largest = findLargest([...candidates]);
  const largestConfirmed = findLargestCandidate(
    [...netPlusTax, ...sumOfItems, ...repeated],
    candidates,
  );
  return {
    labelledAsDue: listValues(amounts, 'amountDue'),
    followedByCashAndChange: cashPayments.map(([total]) => total.cents),
    paidByCard: listValues(amounts, 'card'),
    labelledAsTotal: totals,
    paidInCash: listCashPayments(amounts),
    netPlusTax,
    adjusted: adjustments.map(([, , adjustedTotal]) => adjustedTotal.cents),
    sumOfItems,
    repeated,
    onlyAmount: values.length === 1 ? values : [],
    largest: analysis.hasDetachedTotalLabel || totals.includes(largest) ? [largest] : [],
    largestConfirmed: analysis.hasSeparateColumns ? [largestConfirmed] : [],
  };
}

/** Each kind of evidence nominates its largest value; the nominee with the most support wins. */
export function findTotalAmount(lines: ReceiptLine[]): Cents | null {
  const analysis = analyzeAmounts(readAmountRows(lines));
  const candidates = new Set(listCandidates(analysis));
  const evidence = Object.values(collectEvidence(analysis, candidates));
  const nominees = evidence
    .map((values) => findLargestCandidate(values, candidates))
    .filter((nominee) => nominee > 0);
  const rules = evidence.map((values) => (nominee: Cents) => values.includes(nominee));
  return selectBestCandidate(nominees, rules);
}
