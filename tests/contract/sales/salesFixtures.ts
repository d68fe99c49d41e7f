import type { FakeStore } from '../../../dev/fake-store';
import { addVariation } from '../../../dev/fake-store/products/product.record';
import { requestAsAdministrator } from '../../store/support/testStore';
import type { ContractStore } from '../support/ContractStore';
import type { WooCommerceClient } from '../support/wooCommerceClient';
import { NOON_TIME_ZONE } from './storeTime';

interface LineInput {
  productId: number;
  variationId?: number;
  quantity?: number;
  total: string;
}

export interface OrderInput {
  status?: string;
  currency?: string;
  createdAt?: Date;
  /** Without `lines`, the order has one fee of this amount. */
  total?: string;
  lines?: LineInput[];
  shippingTotal?: string;
}

interface SalesFixtures {
  createOrder(input: OrderInput): Promise<number>;
  refundOrder(orderId: number, amount: string): Promise<unknown>;
  setOrderStatus(orderId: number, status: string): Promise<unknown>;
  createProduct(name: string, stockQuantity?: number): Promise<number>;
  createVariableProduct(name: string): Promise<{ productId: number; variationIds: number[] }>;
  trashProduct(productId: number): Promise<unknown>;
  createTicket(): Promise<unknown>;
  deleteOrders(): Promise<unknown>;
}

/** The sales tests use only these, and delete every order in them. */
const RESERVED_CURRENCIES = ['EUR', 'SEK', 'JPY', 'KWD'];

function findRecord<T extends { id: number }>(records: T[], id: number) {
  return records.find(record => record.id === id)!;
}

function createFakeFixtures(store: FakeStore): SalesFixtures {
  return {
    async createOrder({ total, lines = [], ...input }) {
      const lineItems = lines.map(({ productId, variationId, quantity = 1, ...line }) => ({
        product: findRecord(store.products, productId),
        variationId: variationId ?? null,
        quantity,
        unitPrice: String(Number(line.total) / quantity),
      }));
      const fees = total ? [{ name: 'Service', total }] : [];
      return store.addOrder({ status: 'completed', ...input, lineItems, fees }).id;
    },
    async refundOrder(orderId, amount) {
      const order = findRecord(store.orders, orderId);
      order.refundedTotal = amount;
      if (amount === order.total) order.status = 'refunded';
    },
    setOrderStatus: async (id, status) => Object.assign(findRecord(store.orders, id), { status }),
    createProduct: async (name, stockQuantity) =>
      store.addProduct({ name, stockQuantity: stockQuantity ?? null }).id,
    async createVariableProduct(name) {
      const product = store.addProduct({ name });
      const variationIds = [1, 2].map(() => addVariation(store, product, {}).id);
      return { productId: product.id, variationIds };
    },
    trashProduct: async id => Object.assign(findRecord(store.products, id), { status: 'trash' }),
    createTicket: async () => store.addTicket({ unread: true }),
    deleteOrders: async () => store.orders.splice(0),
  };
}

export function setCreationDates(datesByOrderId: Record<number, Date>) {
  return requestAsAdministrator('POST', '/tillside-test/v1/orders/creation-dates', datesByOrderId);
}

export function createOrderBody({ status, currency, total, lines, shippingTotal }: OrderInput) {
  return {
    status: status ?? 'completed',
    currency,
    line_items: lines?.map(line => ({
      product_id: line.productId,
      variation_id: line.variationId,
      quantity: line.quantity ?? 1,
      total: line.total,
    })),
    fee_lines: total && [{ name: 'Service', total }],
    shipping_lines: shippingTotal && [{ method_id: 'flat_rate', total: shippingTotal }],
  };
}

function createRealFixtures(wooCommerce: WooCommerceClient): SalesFixtures {
  return {
    async createOrder(input) {
      const { id } = await wooCommerce.post('/orders', createOrderBody(input));
      if (input.createdAt) await setCreationDates({ [id]: input.createdAt });
      return id;
    },
    refundOrder: (orderId, amount) =>
      wooCommerce.post(`/orders/${orderId}/refunds`, { amount, api_refund: false }),
    setOrderStatus: (orderId, status) => wooCommerce.post(`/orders/${orderId}`, { status }),
    async createProduct(name, stockQuantity) {
      const stock = { manage_stock: stockQuantity !== undefined, stock_quantity: stockQuantity };
      return (await wooCommerce.post('/products', { name, regular_price: '24.00', ...stock })).id;
    },
    async createVariableProduct(name) {
      const attributes = [{ name: 'Size', options: ['S', 'M'], variation: true }];
      const { id } = await wooCommerce.post('/products', { name, type: 'variable', attributes });
      const variationIds = [];
      for (const option of ['S', 'M']) {
        const variation = { regular_price: '24.00', attributes: [{ name: 'Size', option }] };
        variationIds.push((await wooCommerce.post(`/products/${id}/variations`, variation)).id);
      }
      return { productId: id, variationIds };
    },
    trashProduct: productId => wooCommerce.delete(`/products/${productId}`),
    createTicket: () =>
      requestAsAdministrator('POST', '/tillside-test/v1/tickets', {
        customerName: 'Mara Quill',
        customerEmail: 'mara@example.com',
        subject: 'Late parcel',
        body: 'Where is my order?',
      }),
    deleteOrders: () =>
      requestAsAdministrator('POST', '/tillside-test/v1/orders/delete-by-currency', {
        currencies: RESERVED_CURRENCIES,
      }),
  };
}

/** Each test starts in a EUR store without sales, where it is about noon. */
export function setUpSalesFixtures(store: ContractStore) {
  const fixtures = store.selectFixtures({ fake: createFakeFixtures, real: createRealFixtures });
  beforeAll(() =>
    store.updateSettings({ timeZone: NOON_TIME_ZONE, currency: { code: 'EUR', decimals: 2 } }),
  );
  beforeEach(() => fixtures.deleteOrders());
  return fixtures;
}
