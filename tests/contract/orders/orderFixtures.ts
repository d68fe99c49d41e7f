import type { Attribute } from '../../../src/features/products/products.schema';
import type { ContractStore } from '../support/ContractStore';
import { createFakeOrderFixtures } from './fakeOrderFixtures';
import { createRealOrderFixtures } from './realOrderFixtures';

export interface ProductFixture {
  name: string;
  price: string;
  sku?: string;
  stockQuantity?: number;
  isVirtual?: boolean;
}

interface OrderedProduct {
  productId: number;
  variationId?: number;
}

export interface LineItemFixture extends OrderedProduct {
  quantity: number;
  /** Item meta. A label that starts with `_` is internal. */
  meta?: Attribute[];
}

export interface OrderFixture {
  status: string;
  /** Null for a guest who left no name, email or address. */
  customer: { firstName: string; lastName: string; email: string } | null;
  lineItems: LineItemFixture[];
  fees: { name: string; total: string }[];
  paymentMethod: { id: string; title: string } | null;
  createdAt?: Date;
  /** The number that a numbering plugin has assigned. */
  number?: string;
  currency?: string;
  shipping?: { method: string; total: string };
  customerNote?: string;
  transactionId?: string;
}

/** Changes made in the store itself, as by a customer or in wp-admin. */
export interface OrderFixtureAdapter {
  createProduct(product: ProductFixture): Promise<OrderedProduct>;
  createVariations(product: ProductFixture, options: Attribute[][]): Promise<OrderedProduct[]>;
  deleteProduct(productId: number): Promise<void>;
  createOrders(orders: OrderFixture[]): Promise<number[]>;
  setOrderStatus(orderId: number, status: string): Promise<void>;
  /** `quantity` applies to the first line. Refunding the whole total sets the status to refunded. */
  refundOrder(orderId: number, refund: { amount: string; quantity?: number }): Promise<void>;
  addOrderNotes(orderId: number, bodies: string[]): Promise<void>;
  trashOrder(orderId: number): Promise<void>;
  deleteRecords(): Promise<void>;
}

export const CUSTOMER = { firstName: 'Mara', lastName: 'Quill', email: 'mara@example.com' };
export const CASH_ON_DELIVERY = { id: 'cod', title: 'Cash on delivery' };

export const ADDRESS = {
  line1: '418 Alder Street',
  city: 'Portland',
  region: 'OR',
  postcode: '97204',
  country: 'US',
};

/** Without `lineItems` or `fees`, an order consists of one fee of 50.00, and needs no product. */
function applyDefaults(order: Partial<OrderFixture>): OrderFixture {
  return {
    status: 'processing',
    customer: CUSTOMER,
    lineItems: [],
    fees: order.lineItems ? [] : [{ name: 'Commission', total: '50.00' }],
    paymentMethod: { id: 'stripe', title: 'Card' },
    ...order,
  };
}

/** Call once, at the top level of a test file. Each test's records are deleted after it. */
export function setUpOrderFixtures(store: ContractStore) {
  const adapter = store.selectFixtures({
    fake: fakeStore => createFakeOrderFixtures(fakeStore, ADDRESS),
    real: wooCommerce => createRealOrderFixtures(wooCommerce, ADDRESS),
  });
  afterEach(() => adapter.deleteRecords());

  function createOrders(orders: Partial<OrderFixture>[]) {
    return adapter.createOrders(orders.map(applyDefaults));
  }

  return {
    ...adapter,
    createOrders,
    createOrder: async (order: Partial<OrderFixture> = {}) => (await createOrders([order]))[0]!,
  };
}

/** Returns a word of letters that no other record of the store contains. */
export function createUniqueWord() {
  return crypto.randomUUID().replace(/[\d-]/g, digit => 'ghijklmnop'[Number(digit)] ?? '');
}
