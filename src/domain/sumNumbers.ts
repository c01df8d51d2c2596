import Big from 'big.js';

/** Returns the exact decimal sum, so that 0.1 + 0.2 is 0.3. */
export function sumNumbers(values: readonly number[]): number {
  return values.reduce((total, value) => total.plus(value), new Big(0)).toNumber();
}
