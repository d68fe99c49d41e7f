import { createOrderNote, updateOrderStatus } from '../../../src/features/orders/orders.service';
import { setUpOrderFixtures } from '../../contract/orders/orderFixtures';
import { setUpContractStore } from '../../contract/support/ContractStore';
import { listMail, setOptions } from '../support/testStore';

const store = setUpContractStore();
const fixtures = setUpOrderFixtures(store);

const TRACKING = {
  carrier: "D'Arcy & <Sons>",
  number: 'RM123456785GB',
  url: 'https://carrier.example/track?id=7&lang=en',
};

let previousOptions = {};

afterEach(() => setOptions(previousOptions));

async function listMailOfCompletion(emailType: 'html' | 'plain', tracking?: typeof TRACKING) {
  previousOptions = await setOptions({
    woocommerce_customer_completed_order_settings: { enabled: 'yes', email_type: emailType },
  });
  const id = await fixtures.createOrder();
  await store.clearMail();
  await updateOrderStatus(store.client, id, {
    status: 'completed',
    expectedStatus: 'processing',
    tracking,
  });
  return listMail();
}

describe('Completed email', () => {
  test('holds the tracking as text and a link in HTML', async () => {
    const [mail, ...otherMail] = await listMailOfCompletion('html', TRACKING);

    expect(otherMail).toEqual([]);
    expect(mail!.body).toContain("Carrier: D'Arcy &amp; &lt;Sons&gt;");
    expect(mail!.body).toMatch(/Tracking number: <code[^>]*>RM123456785GB</);
    expect(mail!.body).toContain('href="https://carrier.example/track?id=7&amp;lang=en"');
  });

  test('holds the tracking as typed in plain text', async () => {
    const [mail, ...otherMail] = await listMailOfCompletion('plain', TRACKING);

    expect(otherMail).toEqual([]);
    expect(mail!.headers).toContain('text/plain');
    expect(mail!.body).toContain(
      `Carrier: D'Arcy & <Sons>\nTracking number: RM123456785GB\nTracking link: ${TRACKING.url}`,
    );
  });

  test('has no tracking section without tracking', async () => {
    const [mail] = await listMailOfCompletion('html');

    expect(mail!.body).not.toContain('tillside-tracking');
  });
});

test('a change from pending to processing emails the store and the customer', async () => {
  const id = await fixtures.createOrder({ status: 'pending' });

  await updateOrderStatus(store.client, id, { status: 'processing', expectedStatus: 'pending' });

  expect(await listMail()).toMatchObject([
    { subject: expect.stringMatching(/new order/i) },
    { to: 'mara@example.com' },
  ]);
});

test("a customer note's markup and backslashes reach the email as text", async () => {
  const id = await fixtures.createOrder({ status: 'pending' });
  const note = { body: '<b>Shelf</b> A\\1', isCustomerNote: true };

  await createOrderNote(store.client, id, note, crypto.randomUUID());

  expect(await listMail()).toMatchObject([
    { body: expect.stringContaining('&lt;b&gt;Shelf&lt;/b&gt; A\\1') },
  ]);
});
