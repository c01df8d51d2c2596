import { closest, distance } from 'fastest-levenshtein';
import type { CorrectionRule } from '../receipt/CorrectionRule';
import { foldText, removeSeparators } from './text/foldText';

/** A shorter name must match exactly: one letter distinguishes `Café Roma` from `Café Rosa`. */
const CHARACTERS_PER_TOLERATED_EDIT = 9;
const MAX_TOLERATED_EDITS = 2;

/** Merges the characters that text recognition confuses, so that they cost no edit. */
function toComparisonKey(merchant: string): string {
  return removeSeparators(foldText(merchant))
    .replace(/0/g, 'O')
    .replace(/[1L]/g, 'I')
    .replace(/5/g, 'S')
    .replace(/8/g, 'B');
}

/** Returns the rule whose pattern is nearest to `recognizedMerchant`, if it is near enough. */
export function findCorrectionRule(
  rules: CorrectionRule[],
  recognizedMerchant: string | null,
): CorrectionRule | null {
  const merchantKey = toComparisonKey(recognizedMerchant ?? '');
  if (merchantKey === '' || rules.length === 0) {
    return null;
  }
  const ruleKeys = rules.map((rule) => toComparisonKey(rule.merchantPattern));
  const nearestKey = closest(merchantKey, ruleKeys);
  const toleratedEditCount = Math.min(
    Math.floor(nearestKey.length / CHARACTERS_PER_TOLERATED_EDIT),
    MAX_TOLERATED_EDITS,
  );
  if (distance(merchantKey, nearestKey) > toleratedEditCount) {
    return null;
  }
  return rules[ruleKeys.indexOf(nearestKey)] ?? null;
}
