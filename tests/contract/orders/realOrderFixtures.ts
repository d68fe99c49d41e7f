import { requestAsAdministrator, setSimulations } from '../../store/support/testStore';
import type { WooCommerceClient } from '../support/wooCommerceClient';
import type { ADDRESS, OrderFixture, OrderFixtureAdapter } from './orderFixtures';

/** WooCommerce's limit for one batch request. */
const BATCH_SIZE = 100;

function convertOrder(order: OrderFixture, address: typeof ADDRESS) {
  const { customer, paymentMethod, shipping } = order;
  const postalAddress = customer && {
    first_name: customer.firstName,
    last_name: customer.lastName,
    address_1: address.line1,
    city: address.city,
    state: address.region,
    postcode: address.postcode,
    country: address.country,
  };
  return {
    status: order.status,
    currency: order.currency,
    ...(customer && { billing: { ...postalAddress, email: customer.email } }),
    ...(customer && { shipping: postalAddress }),
    line_items: order.lineItems.map(({ productId, variationId, quantity, meta = [] }) => ({
      product_id: productId,
      variation_id: variationId,
      quantity,
      meta_data: meta.map(({ label, value }) => ({ key: label, value })),
    })),
    fee_lines: order.fees,
    shipping_lines: shipping && [
      { method_id: 'flat_rate', method_title: shipping.method, total: shipping.total },
    ],
    payment_method: paymentMethod?.id,
    payment_method_title: paymentMethod?.title,
    transaction_id: order.transactionId,
    customer_note: order.customerNote,
    meta_data: order.number && [{ key: '_order_number', value: order.number }],
  };
}

export function createRealOrderFixtures(
  wooCommerce: WooCommerceClient,
  address: typeof ADDRESS,
): OrderFixtureAdapter {
  const orderIds: number[] = [];
  const productIds: number[] = [];
  let isNumberingEnabled = false;

  /** Returns the ids of the records. A batch answers 200 even when a record in it fails. */
  async function sendBatches(path: string, action: 'create' | 'delete', records: unknown[]) {
    const ids = [];
    for (let index = 0; index < records.length; index += BATCH_SIZE) {
      const response = await wooCommerce.post<Record<string, { id: number; error?: object }[]>>(
        `${path}/batch`,
        { [action]: records.slice(index, index + BATCH_SIZE) },
      );
      for (const { id, error } of response[action]!) {
        if (error) throw new Error(`${action} ${path} failed: ${JSON.stringify(error)}`);
        ids.push(id);
      }
    }
    return ids;
  }

  async function postProduct(body: object) {
    const { id } = await wooCommerce.post('/products', body);
    productIds.push(id);
    return id;
  }

  return {
    async createProduct({ name, price, sku, stockQuantity, isVirtual }) {
      const productId = await postProduct({
        name,
        regular_price: price,
        sku,
        virtual: isVirtual,
        manage_stock: stockQuantity !== undefined,
        stock_quantity: stockQuantity,
      });
      return { productId };
    },
    async createVariations({ name, price }, options) {
      const productId = await postProduct({
        name,
        type: 'variable',
        attributes: options[0]!.map(({ label }, index) => ({
          name: label,
          variation: true,
          options: [...new Set(options.map(attributes => attributes[index]!.value))],
        })),
      });
      const variations = options.map(attributes => ({
        regular_price: price,
        attributes: attributes.map(({ label, value }) => ({ name: label, option: value })),
      }));
      const ids = await sendBatches(`/products/${productId}/variations`, 'create', variations);
      return ids.map(variationId => ({ productId, variationId }));
    },
    async deleteProduct(productId) {
      await sendBatches('/products', 'delete', productIds.splice(productIds.indexOf(productId), 1));
    },
    async createOrders(orders) {
      if (orders.some(order => order.number)) {
        isNumberingEnabled = true;
        await setSimulations({ orderNumbering: true });
      }
      const bodies = orders.map(order => convertOrder(order, address));
      const ids = await sendBatches('/orders', 'create', bodies);
      orderIds.push(...ids);

      if (orders.some(order => order.createdAt)) {
        const dates = Object.fromEntries(ids.map((id, index) => [id, orders[index]!.createdAt]));
        await requestAsAdministrator('POST', '/tillside-test/v1/orders/creation-dates', dates);
      }
      return ids;
    },
    async setOrderStatus(orderId, status) {
      await wooCommerce.post(`/orders/${orderId}`, { status });
    },
    async refundOrder(orderId, { amount, quantity }) {
      const order = await wooCommerce.get<{ line_items: { id: number }[] }>(`/orders/${orderId}`);
      await wooCommerce.post(`/orders/${orderId}/refunds`, {
        amount,
        api_refund: false,
        line_items: quantity && [{ id: order.line_items[0]!.id, quantity, refund_total: amount }],
      });
    },
    async addOrderNotes(orderId, bodies) {
      for (const note of bodies) await wooCommerce.post(`/orders/${orderId}/notes`, { note });
    },
    async trashOrder(orderId) {
      await wooCommerce.delete(`/orders/${orderId}`);
    },
    async deleteRecords() {
      await sendBatches('/orders', 'delete', orderIds.splice(0));
      await sendBatches('/products', 'delete', productIds.splice(0));
      if (isNumberingEnabled) await setSimulations({ orderNumbering: false });
      isNumberingEnabled = false;
    },
  };
}
