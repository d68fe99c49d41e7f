export const productsCacheKeys = {
  list: (query: object): string => `products/list/${JSON.stringify(query)}`,
  detail: (productId: number): string => `products/${productId}`,
  variations: (productId: number): string => `products/${productId}/variations`,
  categories: 'products/categories',
};
