import type { Address, Order, OrderNote } from '../../../src/features/orders/orders.schema';
import type { FakeStore } from '../FakeStore';
import { sumBy } from '../shared/collections';
import { formatAmount } from '../shared/money';
import {
  createLineItem,
  getLineTotal,
  type LineItemOverrides,
  type LineItemRecord,
} from './lineItem.record';

export type AddressRecord = Omit<Address, 'formattedLines'>;
export type OrderNoteRecord = Omit<OrderNote, 'createdAt'> & { createdAt: Date };

export interface OrderRecord extends Pick<
  Order,
  | 'id'
  | 'number'
  | 'status'
  | 'currency'
  | 'customer'
  | 'discountTotal'
  | 'couponCodes'
  | 'fees'
  | 'shippingTotal'
  | 'shippingMethod'
  | 'taxTotal'
  | 'total'
  | 'refundedTotal'
  | 'customerNote'
  | 'paymentMethod'
  | 'transactionId'
  | 'tracking'
> {
  createdAt: Date;
  billing: AddressRecord | null;
  shipping: AddressRecord | null;
  lineItems: LineItemRecord[];
  paymentMethodId: string | null;
  hasPaidDate: boolean;
  /** Whether the products' quantities already exclude this order, so that cancelling restocks. */
  isStockReduced: boolean;
  notes: OrderNoteRecord[];
}

/** Without `lineItems`, the order has one line, priced at `total`. */
export type OrderOverrides = Partial<Omit<OrderRecord, 'customer' | 'lineItems'>> & {
  customer?: Partial<OrderRecord['customer']>;
  lineItems?: LineItemOverrides[];
};

const DEFAULT_CUSTOMER = {
  id: null,
  name: 'Mara Quill',
  email: 'mara@example.com',
  phone: '+1 503 555 0142',
};

const DEFAULT_ADDRESS = {
  company: null,
  line1: '418 Alder Street',
  line2: null,
  city: 'Portland',
  region: 'OR',
  postcode: '97204',
  country: 'US',
};

export function getSubtotal(order: OrderRecord): number {
  return sumBy(order.lineItems, getLineTotal);
}

/** The sum of the order's rows, which can differ from `total` by rounding. */
export function sumOrderRows(order: OrderRecord): number {
  const charges = [order.shippingTotal, order.taxTotal, ...order.fees.map(fee => fee.total)];
  return getSubtotal(order) - Number(order.discountTotal) + sumBy(charges, Number);
}

/** WooCommerce sets the paid date of a cash-on-delivery order only on completion. */
export function isPaidStatus(status: string, paymentMethodId: string | null): boolean {
  return status === 'completed' || (status === 'processing' && paymentMethodId !== 'cod');
}

/** Changes no stock and sends no mail: the order is existing data. */
export function addOrder(store: FakeStore, overrides: OrderOverrides): OrderRecord {
  const {
    id = store.allocateId(),
    status = 'processing',
    paymentMethodId = 'stripe',
    lineItems = [overrides.total ? { unitPrice: overrides.total } : {}],
  } = overrides;
  const customer = { ...DEFAULT_CUSTOMER, ...overrides.customer };

  const order: OrderRecord = {
    id,
    number: String(id),
    status,
    createdAt: new Date(),
    currency: store.settings.currency.code,
    billing: { name: customer.name, ...DEFAULT_ADDRESS },
    shipping: { name: customer.name, ...DEFAULT_ADDRESS },
    discountTotal: '0',
    couponCodes: [],
    fees: [],
    shippingTotal: '0',
    shippingMethod: null,
    taxTotal: '0',
    total: '0',
    refundedTotal: '0',
    customerNote: null,
    paymentMethod: 'Card',
    paymentMethodId,
    transactionId: null,
    hasPaidDate: isPaidStatus(status, paymentMethodId),
    isStockReduced: !['pending', 'failed', 'cancelled'].includes(status),
    tracking: null,
    notes: [],
    ...overrides,
    customer,
    lineItems: lineItems.map(lineItem => createLineItem(store, lineItem)),
  };
  order.total = overrides.total ?? formatAmount(store, sumOrderRows(order));
  store.orders.push(order);
  return order;
}

export function addOrderNote(
  store: FakeStore,
  order: OrderRecord,
  overrides: Partial<OrderNoteRecord>,
): OrderNoteRecord {
  const note = {
    id: store.allocateId(),
    body: 'Payment received.',
    authorName: 'WooCommerce',
    isCustomerNote: false,
    createdAt: new Date(),
    ...overrides,
  };
  order.notes.push(note);
  return note;
}
