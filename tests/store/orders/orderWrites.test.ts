import type { OrderStatusChange } from '../../../src/features/orders/orders.schema';
import { createOrderNote, updateOrderStatus } from '../../../src/features/orders/orders.service';
import { setUpOrderFixtures } from '../../contract/orders/orderFixtures';
import { setUpContractStore } from '../../contract/support/ContractStore';
import { wooCommerceClient } from '../../contract/support/wooCommerceClient';
import { createKey, createUser, listMail, setOptions } from '../support/testStore';

const store = setUpContractStore();
const fixtures = setUpOrderFixtures(store);

const COMPLETE = { status: 'completed', expectedStatus: 'processing' } as const;
const CANCEL = { status: 'cancelled', expectedStatus: 'processing' } as const;
const CUSTOMER_NOTE = { body: 'Your parcel leaves today', isCustomerNote: true };

async function listNotesContaining(orderId: number, text: string) {
  const notes = await wooCommerceClient.get<{ note: string; author: string }[]>(
    `/orders/${orderId}/notes`,
  );
  return notes.filter(({ note }) => note.includes(text));
}

async function createToteOrder(status: string) {
  const tote = await fixtures.createProduct({ name: 'Tote', price: '24.00', stockQuantity: 10 });
  const id = await fixtures.createOrder({ status, lineItems: [{ ...tote, quantity: 3 }] });
  await store.clearMail();
  return { id, ...tote };
}

async function getStockQuantity(productId: number) {
  const product = await wooCommerceClient.get<{ stock_quantity: number }>(`/products/${productId}`);
  return product.stock_quantity;
}

/** Returns `saved` or the error kind of each request. */
function sendConcurrently(sendRequest: (index: number) => Promise<unknown>) {
  return Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      sendRequest(index).then(
        () => 'saved',
        error => error.kind,
      ),
    ),
  );
}

test('a change from pending to processing reduces the stock', async () => {
  const { id, productId } = await createToteOrder('pending');

  await updateOrderStatus(store.client, id, { status: 'processing', expectedStatus: 'pending' });

  expect(await getStockQuantity(productId)).toBe(7);
});

test("the note of a change names the key, and its author is the key's user", async () => {
  const manager = await createUser('shop_manager');
  const { key } = await createKey({ userId: manager.id, name: "Ana's <work> phone" });
  const id = await fixtures.createOrder();

  await updateOrderStatus(store.createClient(key), id, COMPLETE);

  expect(await listNotesContaining(id, 'from Processing to Completed')).toMatchObject([
    { author: manager.username, note: expect.stringContaining("Ana's &lt;work&gt; phone") },
  ]);
});

describe('20 concurrent requests', () => {
  test('to complete an order send one email and add each note once', async () => {
    const { id } = await createToteOrder('processing');
    const tracking = { carrier: 'UPS', number: '1Z999', url: null };

    const results = await sendConcurrently(() =>
      updateOrderStatus(store.client, id, { ...COMPLETE, tracking }),
    );

    expect(results).toEqual(Array(20).fill('saved'));
    expect(await listMail()).toHaveLength(1);
    expect(await listNotesContaining(id, 'to Completed')).toHaveLength(1);
    expect(await listNotesContaining(id, '1Z999')).toHaveLength(1);
  });

  test('to cancel an order restock it once', async () => {
    const { id, productId } = await createToteOrder('processing');

    await sendConcurrently(() => updateOrderStatus(store.client, id, CANCEL));

    expect(await getStockQuantity(productId)).toBe(10);
  });

  test('for two different statuses apply one and refuse the other', async () => {
    const { id } = await createToteOrder('processing');
    const changes: OrderStatusChange[] = [COMPLETE, CANCEL];

    const results = await sendConcurrently(index =>
      updateOrderStatus(store.client, id, changes[index % 2]!),
    );

    expect(results.filter(result => result === 'saved')).toHaveLength(10);
    expect(await listNotesContaining(id, 'Changed in Tillside')).toHaveLength(1);
  });

  test('with one idempotency key add and email a note once', async () => {
    const id = await fixtures.createOrder({ status: 'pending' });
    const idempotencyKey = crypto.randomUUID();

    const results = await sendConcurrently(() =>
      createOrderNote(store.client, id, CUSTOMER_NOTE, idempotencyKey),
    );

    expect(results.filter(result => !['saved', 'requestInProgress'].includes(result))).toEqual([]);
    expect(await listNotesContaining(id, CUSTOMER_NOTE.body)).toHaveLength(1);
    expect(await listMail()).toHaveLength(1);
  });
});

describe('after a crash in the mailer', () => {
  async function sendWithCrashingMailer(sendRequest: () => Promise<unknown>) {
    const previousOptions = await setOptions({ tillside_test_is_mailer_crashing: true });
    try {
      await expect(sendRequest()).rejects.toMatchObject({ details: { status: 500 } });
    } finally {
      await setOptions(previousOptions);
    }
  }

  test('a retried note is not added again', async () => {
    const id = await fixtures.createOrder({ status: 'pending' });
    const idempotencyKey = crypto.randomUUID();
    const addNote = () => createOrderNote(store.client, id, CUSTOMER_NOTE, idempotencyKey);
    await sendWithCrashingMailer(addNote);

    expect(await addNote()).toMatchObject(CUSTOMER_NOTE);
    expect(await listNotesContaining(id, CUSTOMER_NOTE.body)).toHaveLength(1);
  });

  test('a retried status change is not blocked', async () => {
    const id = await fixtures.createOrder();
    const completeOrder = () => updateOrderStatus(store.client, id, COMPLETE);
    await sendWithCrashingMailer(completeOrder);

    expect(await completeOrder()).toMatchObject({ status: 'completed' });
  });
});
