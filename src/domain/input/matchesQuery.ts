function removeCaseAndAccents(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Returns whether `text` contains `query`, regardless of case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  return removeCaseAndAccents(text).includes(removeCaseAndAccents(query.trim()));
}
