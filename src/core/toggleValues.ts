/** Returns `set` without `values` if it holds them all, and with them otherwise. */
export function toggleValues<Value>(
  set: ReadonlySet<Value>,
  values: readonly Value[],
): ReadonlySet<Value> {
  const nextSet = new Set([...set, ...values]);
  if (nextSet.size === set.size) values.forEach(value => nextSet.delete(value));
  return nextSet;
}
