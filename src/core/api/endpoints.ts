export const endpoints = {
  status: '/status',
  dashboard: '/dashboard',
  salesReport: '/reports/sales',

  orders: '/orders',
  order: (orderId: number): string => `/orders/${orderId}`,
  orderStatus: (orderId: number): string => `/orders/${orderId}/status`,
  orderNotes: (orderId: number): string => `/orders/${orderId}/notes`,
  pickList: '/pick-list',

  payments: '/payments',
  payment: (paymentId: string): string => `/payments/${encodeURIComponent(paymentId)}`,

  products: '/products',
  product: (productId: number): string => `/products/${productId}`,
  productTrash: (productId: number): string => `/products/${productId}/trash`,
  productStock: (productId: number): string => `/products/${productId}/stock`,
  variations: (productId: number): string => `/products/${productId}/variations`,
  variation: (productId: number, variationId: number): string =>
    `/products/${productId}/variations/${variationId}`,
  categories: '/categories',
  media: '/media',

  tickets: '/tickets',
  ticket: (ticketId: number): string => `/tickets/${ticketId}`,
  ticketRead: (ticketId: number): string => `/tickets/${ticketId}/read`,
  ticketMessages: (ticketId: number): string => `/tickets/${ticketId}/messages`,
  ticketStatus: (ticketId: number): string => `/tickets/${ticketId}/status`,
};
