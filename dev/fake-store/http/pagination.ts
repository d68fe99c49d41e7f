import type { ApiContext } from './apiContext';
import { createValidationError } from './RestError';

const PAGE_SIZE = 20;

type SortKey = [number, number];

interface PageOptions<Row, Item> {
  getSortKey: (row: Row) => SortKey;
  direction?: 'ascending' | 'descending';
  serialize: (row: Row) => Item;
}

export function getCreationSortKey(record: { id: number; createdAt: Date }): SortKey {
  return [record.createdAt.getTime(), record.id];
}

function decodeCursor(cursor: string): SortKey {
  const match = /^(-?\d+)_(\d+)$/.exec(cursor);
  if (!match) throw createValidationError({ cursor: 'The cursor is not valid.' });
  return [Number(match[1]), Number(match[2])];
}

/** Responds with the page of `rows` that follows the request's keyset cursor. */
export function respondWithPage<Row, Item>(
  context: ApiContext,
  rows: Row[],
  { getSortKey, direction = 'descending', serialize }: PageOptions<Row, Item>,
): Response {
  const sign = direction === 'ascending' ? 1 : -1;
  const compareKeys = (a: SortKey, b: SortKey): number => sign * (a[0] - b[0] || a[1] - b[1]);
  const cursor = context.req.query('cursor');
  const cursorKey = cursor ? decodeCursor(cursor) : null;

  const remainingRows = rows
    .filter(row => cursorKey === null || compareKeys(getSortKey(row), cursorKey) > 0)
    .sort((a, b) => compareKeys(getSortKey(a), getSortKey(b)));
  const lastRow = remainingRows.length > PAGE_SIZE ? remainingRows[PAGE_SIZE - 1] : undefined;

  return context.json({
    items: remainingRows.slice(0, PAGE_SIZE).map(serialize),
    nextCursor: lastRow ? getSortKey(lastRow).join('_') : null,
  });
}
