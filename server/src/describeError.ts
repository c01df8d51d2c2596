/** Returns one line. A refused connection to `localhost` has a `code` and an empty `message`. */
export function describeError(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return (message || code || String(error)).replace(/\s+/g, ' ');
}
