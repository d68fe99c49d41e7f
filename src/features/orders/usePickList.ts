import { useCachedQuery, type Query } from '../../core/cache/useCachedQuery';
import { ordersCacheKeys } from './orders.cacheKeys';
import type { PickList } from './orders.schema';
import { getPickList } from './orders.service';
import { identifyPickListItem, type IdentifiedPickListItem } from './pickList.rules';

export interface IdentifiedPickList extends PickList {
  items: IdentifiedPickListItem[];
}

export function usePickList(): Query<IdentifiedPickList> {
  return useCachedQuery(ordersCacheKeys.pickList, async (client, signal) => {
    const pickList = await getPickList(client, signal);
    return { ...pickList, items: pickList.items.map(identifyPickListItem) };
  });
}
