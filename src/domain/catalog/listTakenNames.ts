/** The name of an archived item can be used again. */
export function listTakenNames(items: readonly { name: string; archived?: boolean }[]): string[] {
  return items.filter(({ archived }) => !archived).map(({ name }) => name);
}
