import type { Page } from '../api/common.schema';

export interface Identifiable {
  id: number | string;
}

/** Appends the items of `nextPage` that `list` does not hold yet. */
export function appendPage<Item extends Identifiable>(
  list: Page<Item>,
  nextPage: Page<Item>,
): Page<Item> {
  const loadedIds = new Set(list.items.map(item => item.id));
  const newItems = nextPage.items.filter(item => !loadedIds.has(item.id));
  return { items: [...list.items, ...newItems], nextCursor: nextPage.nextCursor };
}

/**
 * Replaces the start of `list` with `firstPage` and keeps the items after it. When the two do not
 * overlap, items between them could be missing, so only `firstPage` remains.
 */
export function replaceFirstPage<Item extends Identifiable>(
  list: Page<Item>,
  firstPage: Page<Item>,
): Page<Item> {
  const lastId = firstPage.items.at(-1)?.id;
  const overlapIndex = list.items.findIndex(item => item.id === lastId);
  if (firstPage.nextCursor === null || overlapIndex === -1) return firstPage;
  return appendPage(firstPage, { ...list, items: list.items.slice(overlapIndex + 1) });
}

/** Keeps the object identity of unchanged items, so that memoized rows do not render again. */
export function reuseUnchangedItems<Item extends Identifiable>(
  previousItems: readonly Item[],
  list: Page<Item>,
): Page<Item> {
  const previousItemById = new Map(previousItems.map(item => [item.id, item]));
  const items = list.items.map(item => {
    const previousItem = previousItemById.get(item.id);
    return previousItem && JSON.stringify(previousItem) === JSON.stringify(item)
      ? previousItem
      : item;
  });
  return { ...list, items };
}
