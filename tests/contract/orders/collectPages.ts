import type { Page } from '../../../src/core/api/common.schema';

/**
 * Follows the cursors of a newest-first list. A real store also holds other tests' records, so
 * `since` ends the traversal at the first page that reaches an older one.
 */
export async function collectPages<Item extends { createdAt: string }>(
  listPage: (cursor: string | null) => Promise<Page<Item>>,
  since = new Date(0),
) {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await listPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor && new Date(items.at(-1)!.createdAt) >= since);
  return items;
}

export function getTimeAgo({ days = 0, minutes = 0 }) {
  return new Date(Date.now() - (days * 24 * 60 + minutes) * 60_000);
}
