import { createStoreUrl, listMail, setSimulations } from '../support/testStore';
import {
  createClientAddressHeader,
  expect,
  fetchTicket,
  listRecentTicketsOf,
  postForm,
  submitRequestForm,
  test,
} from './storefrontTest';
import {
  createOrder,
  createUniqueEmail,
  findEmailedThreadUrl,
  listMailTo,
  trashOrder,
} from './ticketFixtures';

test.beforeEach(async ({ page, supportPageUrl }) => {
  await page.goto(supportPageUrl);
});

test('a guest opens a ticket about their order', async ({ page }) => {
  const order = await createOrder();

  await submitRequestForm(page, { order, subject: 'Late parcel', message: 'Hello,\nany news?' });

  await expect(page.getByText('Your message is with us')).toBeVisible();
  const [summary] = await listRecentTicketsOf(order.email);
  expect(await fetchTicket(summary!.id)).toMatchObject({
    subject: 'Late parcel',
    customerName: 'Tomas Reed',
    order: { id: order.id },
    messages: [{ author: 'customer', body: 'Hello,\nany news?' }],
  });
});

test('a guest gets the thread link only by email', async ({ page }) => {
  const order = await createOrder();

  await submitRequestForm(page, { order });

  expect(page.url() + (await page.content())).not.toContain('tillside_ticket');
  await page.goto(await findEmailedThreadUrl(order.email));
  await expect(page.getByText('Will it arrive by Friday?')).toBeVisible();
});

test("the store gets the message by email, without the customer's link", async ({ page }) => {
  const order = await createOrder();

  await submitRequestForm(page, { order });

  const storeMail = (await listMail()).filter(mail => mail.to !== order.email);
  expect(storeMail).toMatchObject([{ body: expect.stringContaining('Will it arrive by Friday?') }]);
  expect(storeMail[0]?.body).not.toContain('tillside_ticket');
});

test('an order number with # and an email in capitals are accepted', async ({ page }) => {
  const { number, email } = await createOrder();

  await submitRequestForm(page, { order: { number: ` #${number} `, email: email.toUpperCase() } });

  expect(await listMailTo(email)).toHaveLength(1);
});

test("a numbering plugin's order number is accepted", async ({ page }) => {
  await setSimulations({ orderNumbering: true });
  const { email } = await createOrder({ number: 'FF-0057' });

  await submitRequestForm(page, { order: { number: 'ff-0057', email } }).finally(() =>
    setSimulations({ orderNumbering: false }),
  );

  expect(await listRecentTicketsOf(email)).toHaveLength(1);
});

test('a wrong order number and a wrong email get the same answer', async ({ page }) => {
  const order = await createOrder();
  const otherOrder = await createOrder();

  await submitRequestForm(page, { order: { ...order, number: '999999999' } });
  const wrongNumberAnswer = await page.getByRole('alert').innerText();
  await submitRequestForm(page, { order: { ...order, email: otherOrder.email } });

  expect(wrongNumberAnswer).toContain('We could not find an order');
  await expect(page.getByRole('alert')).toHaveText(wrongNumberAnswer);
  expect(await listMail()).toEqual([]);
});

test('a trashed order is refused', async ({ page }) => {
  const order = await createOrder();
  await trashOrder(order.id);

  await submitRequestForm(page, { order });

  await expect(page.getByRole('alert')).toContainText('We could not find an order');
});

test('a refused form keeps what was typed', async ({ page }) => {
  const order = { number: '"999"', email: createUniqueEmail() };
  const subject = 'It\'s "late" &amp; <b>';
  const message = '</textarea> 10x20 -- [tillside_support]... :) C:\\new\n\nThanks';

  await submitRequestForm(page, { order, subject, message });

  await expect(page.getByLabel('Order number')).toHaveValue(order.number);
  await expect(page.getByLabel('Billing email')).toHaveValue(order.email);
  await expect(page.getByLabel('Subject')).toHaveValue(subject);
  await expect(page.getByLabel('Message', { exact: true })).toHaveValue(message);
});

for (const { label, fields, expectedError } of [
  { label: 'Subject', fields: { subject: ' ' }, expectedError: 'Enter a subject.' },
  {
    label: 'Message',
    fields: { message: 'a'.repeat(5001) },
    expectedError: 'Use at most 5,000 characters. You have 5,001.',
  },
]) {
  test(`an invalid ${label} shows its error on the field`, async ({ page }) => {
    await submitRequestForm(page, { order: await createOrder(), ...fields });

    await expect(page.getByLabel(label, { exact: true })).toHaveAccessibleDescription(
      expectedError,
    );
  });
}

const REFUSED_FIELDS: Record<string, Record<string, string>> = {
  'a filled honeypot': { reference: 'https://example.com' },
  'an expired nonce': { nonce: 'expired' },
  'an array as the message': { 'message[]': 'Hello' },
};
for (const [description, fields] of Object.entries(REFUSED_FIELDS)) {
  test(`${description} is refused and sends no email`, async ({ page }) => {
    const { number, email } = await createOrder();

    const response = await postForm(page, { order_number: number, email, ...fields });

    expect(response.status()).toBe(400);
    expect(await listMail()).toEqual([]);
  });
}

test('a line break in the subject adds no email header', async ({ page }) => {
  const { number, email } = await createOrder();

  await postForm(page, { order_number: number, email, subject: 'Hello\r\nBcc: x@example.com' });

  expect(await listMailTo(email)).toMatchObject([
    {
      subject: 'We received your request: Hello Bcc: x@example.com',
      headers: expect.not.stringContaining('x@example.com'),
    },
  ]);
});

test('a form that is posted 5 times at once opens one ticket', async ({ page }) => {
  const { number, email } = await createOrder();

  await Promise.all(
    Array.from({ length: 5 }, () => postForm(page, { order_number: number, email })),
  );

  expect(await listRecentTicketsOf(email)).toHaveLength(1);
  expect(await listMailTo(email)).toHaveLength(1);
});

test('one network gets 20 attempts, even when they are concurrent', async ({ page }) => {
  const responses = await Promise.all(
    Array.from({ length: 23 }, () =>
      postForm(page, { order_number: '999999999', email: createUniqueEmail() }),
    ),
  );

  expect(responses.filter(response => response.status() === 429)).toHaveLength(3);
});

test('one email address gets 10 attempts across networks', async ({ page }) => {
  const order = await createOrder();
  const wrongFields = { order_number: '999999999', email: order.email };
  await Promise.all(
    Array.from({ length: 10 }, () => postForm(page, wrongFields, createClientAddressHeader())),
  );

  await submitRequestForm(page, { order });

  await expect(page.getByRole('alert')).toContainText('Please try again in');
});

test('"Get help" on the order confirmation fills in the order number', async ({ page }) => {
  const order = await createOrder();
  await page.goto(
    createStoreUrl(`/?pagename=checkout&order-received=${order.id}&key=${order.key}`),
  );

  await page.getByRole('link', { name: 'Get help' }).click();

  await expect(page.getByLabel('Order number')).toHaveValue(order.number);
});
