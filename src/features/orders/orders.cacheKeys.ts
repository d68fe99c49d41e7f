export const ORDER_LIST_KEY_PREFIX = 'orders/list/';

export const ordersCacheKeys = {
  list: (status: string | undefined, search: string): string =>
    `${ORDER_LIST_KEY_PREFIX}${status ?? ''}/${search}`,
  detail: (orderId: number): string => `orders/detail/${orderId}`,
  notes: (orderId: number): string => `orders/notes/${orderId}`,
  pickList: 'orders/pick-list',
};
