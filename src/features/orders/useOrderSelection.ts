import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { toggleValues } from '../../core/toggleValues';
import { isOrderLocked } from './orders.rules';
import type { OrderSummary } from './orders.schema';

export interface OrderSelection {
  isActive: boolean;
  selectableCount: number;
  /** Only listed orders count, so a bulk change never includes one that a filter hides. */
  selectedOrders: OrderSummary[];
  isSelected: (order: OrderSummary) => boolean;
  /** Starts selection mode if necessary. */
  toggleOrder: (order: OrderSummary) => void;
  toggleAll: () => void;
  selectOrders: (orders: readonly OrderSummary[]) => void;
  exit: () => void;
}

export function useOrderSelection(listedOrders: readonly OrderSummary[] = []): OrderSelection {
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<number> | null>(null);
  const selectableOrders = listedOrders.filter(order => !isOrderLocked(order));
  const exit = (): void => setSelectedIds(null);

  // Back leaves selection mode before it leaves the screen.
  usePreventRemove(selectedIds !== null, exit);

  const toggleOrders = useCallback((orders: readonly OrderSummary[]) => {
    const orderIds = orders.map(order => order.id);
    setSelectedIds(previousIds => toggleValues(previousIds ?? new Set(), orderIds));
  }, []);
  const toggleOrder = useCallback((order: OrderSummary) => toggleOrders([order]), [toggleOrders]);

  function isSelected(order: OrderSummary): boolean {
    return selectedIds !== null && selectedIds.has(order.id) && !isOrderLocked(order);
  }

  return {
    isActive: selectedIds !== null,
    selectableCount: selectableOrders.length,
    selectedOrders: selectableOrders.filter(isSelected),
    isSelected,
    toggleOrder,
    toggleAll: () => toggleOrders(selectableOrders),
    selectOrders: orders => setSelectedIds(new Set(orders.map(order => order.id))),
    exit,
  };
}
