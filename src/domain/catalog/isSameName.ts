import { normalizeInputText } from '../input/parseDecimalInput';

/** Compares two names regardless of case, spacing and Unicode composition. */
export function isSameName(first: string, second: string): boolean {
  return normalizeInputText(first).toLowerCase() === normalizeInputText(second).toLowerCase();
}
