/** Sums numbers or decimal strings. */
export function sumBy<Row>(rows: Row[], getValue: (row: Row) => number | string): number {
  return rows.reduce((sum, row) => sum + Number(getValue(row)), 0);
}

export type NonEmptyArray<Row> = [Row, ...Row[]];

/** Returns the groups in the order of their first rows. */
export function groupBy<Row>(rows: Row[], getKey: (row: Row) => unknown): NonEmptyArray<Row>[] {
  const groups = new Map<unknown, NonEmptyArray<Row>>();
  for (const row of rows) {
    const group = groups.get(getKey(row));
    if (group) group.push(row);
    else groups.set(getKey(row), [row]);
  }
  return [...groups.values()];
}
