import { matchesQuery } from '../../domain/input/matchesQuery';

/** Returns whether `text` equals `word`, regardless of case, accents and surrounding spaces. */
export function isConfirmationWord(text: string, word: string): boolean {
  return matchesQuery(text, word) && matchesQuery(word, text);
}
