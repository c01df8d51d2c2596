/**
 * Writes the day 1 in `dateText` as "1er", which Intl does not. It edits the text, because the
 * part types of `formatToParts` are unreliable in Hermes on iOS.
 */
export function addFrenchOrdinal(dateText: string): string {
  return dateText.replace(/\b1\b/, '1er');
}
