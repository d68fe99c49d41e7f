import type { FakeStore } from '../../../dev/fake-store';
import { findOrderedProduct } from '../../../dev/fake-store/orders/lineItem.record';
import { synchronizeStock } from '../../../dev/fake-store/orders/orderUpdates';
import type { ADDRESS, LineItemFixture, OrderFixture, OrderFixtureAdapter } from './orderFixtures';

export function createFakeOrderFixtures(
  store: FakeStore,
  address: typeof ADDRESS,
): OrderFixtureAdapter {
  function getOrder(orderId: number) {
    return store.orders.find(order => order.id === orderId)!;
  }

  function convertLineItem({ productId, variationId, quantity, meta = [] }: LineItemFixture) {
    const ordered = findOrderedProduct(store, { productId, variationId: variationId ?? null });
    const visibleMeta = meta.filter(({ label }) => !label.startsWith('_'));
    const attributes = [...(ordered.variation?.attributes ?? []), ...visibleMeta];
    return { ...ordered, quantity, attributes };
  }

  function addOrder({ customer, lineItems, paymentMethod, shipping, ...fields }: OrderFixture) {
    const name = customer ? `${customer.firstName} ${customer.lastName}` : '';
    const postalAddress = customer && { name, company: null, line2: null, ...address };
    const order = store.addOrder({
      ...fields,
      customer: { name, email: customer?.email ?? null, phone: null },
      billing: postalAddress,
      shipping: postalAddress,
      lineItems: lineItems.map(convertLineItem),
      paymentMethod: paymentMethod?.title ?? null,
      paymentMethodId: paymentMethod?.id ?? null,
      shippingMethod: shipping?.method ?? null,
      shippingTotal: shipping?.total ?? '0',
    });
    if (order.isStockReduced) {
      order.isStockReduced = false;
      synchronizeStock(store, order);
    }
    return order.id;
  }

  return {
    async createProduct({ price, ...fields }) {
      return { productId: store.addProduct({ ...fields, regularPrice: price }).id };
    },
    async createVariations({ name, price }, options) {
      const product = store.addProduct({ name });
      return options.map(attributes => ({
        productId: product.id,
        variationId: store.addVariation(product, { attributes, regularPrice: price }).id,
      }));
    },
    async deleteProduct(productId) {
      store.products.splice(
        store.products.findIndex(product => product.id === productId),
        1,
      );
      for (const lineItem of store.orders.flatMap(order => order.lineItems)) {
        if (lineItem.productId === productId) Object.assign(lineItem, { productId: 0, sku: null });
      }
    },
    createOrders: async orders => orders.map(addOrder),
    async setOrderStatus(orderId, status) {
      getOrder(orderId).status = status;
    },
    async refundOrder(orderId, { amount, quantity }) {
      const order = getOrder(orderId);
      order.refundedTotal = String(Number(order.refundedTotal) + Number(amount));
      if (quantity) order.lineItems[0]!.refundedQuantity += quantity;
      if (Number(order.refundedTotal) >= Number(order.total)) order.status = 'refunded';
    },
    async addOrderNotes(orderId, bodies) {
      for (const body of bodies) store.addOrderNote(getOrder(orderId), { body });
    },
    async trashOrder(orderId) {
      store.orders.splice(store.orders.indexOf(getOrder(orderId)), 1);
    },
    async deleteRecords() {
      store.orders.length = 0;
      store.products.length = 0;
    },
  };
}
