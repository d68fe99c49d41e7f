/** Returns the fields of `values` that differ from `initialValues`. */
export function pickChangedValues<Values extends object>(
  values: Values,
  initialValues: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(initialValues[name as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}

/** Keeps the fields of `values` that any of `sentChanges` has, and takes the rest from the store. */
export function mergeStoreValues<Values extends object>(
  values: Values,
  storeValues: Values,
  sentChanges: readonly Partial<Values>[],
): Values {
  const editedEntries = Object.entries(values).filter(([name]) =>
    sentChanges.some(changes => name in changes),
  );
  return { ...storeValues, ...Object.fromEntries(editedEntries) };
}

/** True when the latest change sets the quantity, and the store has one that the owner has not seen. */
export function hasStockConflict(
  initialValues: { stockQuantity: string },
  sentChanges: readonly { stockQuantity?: string }[],
  storeValues: { stockQuantity: string },
): boolean {
  const seenQuantities = [initialValues, ...sentChanges].map(values => values.stockQuantity);
  return (
    sentChanges.at(-1)?.stockQuantity !== undefined &&
    !seenQuantities.includes(storeValues.stockQuantity)
  );
}
