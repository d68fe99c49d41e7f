import type { PickListItem } from './orders.schema';

export type IdentifiedPickListItem = PickListItem & { id: string };

/** Deleted products share `productId` 0, so the id includes the name. */
export function identifyPickListItem(item: PickListItem): IdentifiedPickListItem {
  const { productId, variationId, name, attributes } = item;
  return { ...item, id: JSON.stringify([productId, variationId, name, attributes]) };
}

/**
 * A check mark is stored for each order of an item. It then survives the completion of one order,
 * and no longer holds once another order needs the item.
 */
export function listCheckKeys(item: IdentifiedPickListItem): string[] {
  return item.orders.map(order => `${item.id}/${order.id}/${order.quantity}`);
}

export function isItemChecked(
  item: IdentifiedPickListItem,
  checkedKeys: ReadonlySet<string>,
): boolean {
  return listCheckKeys(item).every(key => checkedKeys.has(key));
}

export function sumQuantities(items: readonly PickListItem[]): number {
  return items.reduce((sum, item) => sum + item.quantity, 0);
}
