/** Returns the values that occur more than once in `values`. */
export function listRepeatedValues<Value>(values: Value[]): Value[] {
  const lastIndexes = new Map(values.map((value, index) => [value, index]));
  return values.filter((value, index) => lastIndexes.get(value) !== index);
}
