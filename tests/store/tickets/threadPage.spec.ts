import { listMail } from '../support/testStore';
import {
  closeTicket,
  expect,
  fetchTicket,
  postForm,
  submitReplyForm,
  test,
} from './storefrontTest';
import { createTicket } from './ticketFixtures';

test('the thread is not cached, indexed or sent as a referrer', async ({ page }) => {
  const response = await page.goto((await createTicket()).threadUrl);

  expect(response?.headers()).toMatchObject({
    'cache-control': expect.stringContaining('no-store'),
    'x-robots-tag': 'noindex, nofollow',
    'referrer-policy': 'same-origin',
  });
});

test('markup, shortcodes and smilies stay text', async ({ page }) => {
  const text = '<img src=x> [tillside_support] "10x20" -- &amp; :)';

  await page.goto((await createTicket({ subject: text, body: text })).threadUrl);

  await expect(page.getByText(text, { exact: true })).toHaveCount(2);
});

test("one ticket's token does not open another ticket", async ({ page }) => {
  const ownTicket = await createTicket();
  const otherTicket = await createTicket({ body: 'My new address is private' });

  const response = await page.goto(
    ownTicket.threadUrl.replace(`=${ownTicket.id}-`, `=${otherTicket.id}-`),
  );

  expect(response?.status()).toBe(404);
  await expect(page.getByText('This link does not open a conversation')).toBeVisible();
  expect(await page.content()).not.toContain('My new address');
});

test('a reply through a wrong token is not saved', async ({ page }) => {
  const ticket = await createTicket();
  await page.goto(ticket.threadUrl);
  const nonce = await page.locator('[name=tillside_nonce]').inputValue();

  await page.request.post(page.url().replace(/[0-9a-f]{40}/, '0'.repeat(40)), {
    form: { tillside_nonce: nonce, tillside_message: 'Hello' },
  });

  expect((await fetchTicket(ticket.id)).messages).toHaveLength(1);
});

test('a link with trailing punctuation still opens the thread', async ({ page }) => {
  const ticket = await createTicket();

  await page.goto(`${ticket.threadUrl}).`);

  await expect(page.getByText(ticket.body)).toBeVisible();
});

test('a reply reopens a closed ticket', async ({ page }) => {
  const ticket = await createTicket();
  await closeTicket(ticket.id);
  await page.goto(ticket.threadUrl);

  await submitReplyForm(page, 'It still has not arrived');

  await expect(page.getByText('Message sent.')).toBeVisible();
  expect((await fetchTicket(ticket.id)).status).toBe('open');
});

test('a reply that is posted 5 times at once makes one message and one email', async ({ page }) => {
  const ticket = await createTicket();
  await page.goto(ticket.threadUrl);

  await Promise.all(Array.from({ length: 5 }, () => postForm(page, { message: 'Any news?' })));

  expect((await fetchTicket(ticket.id)).messages).toHaveLength(2);
  expect(await listMail()).toMatchObject([{ body: expect.stringContaining('Any news?') }]);
});

test('the 21st reply in an hour is refused and keeps its text', async ({ page }) => {
  await page.goto((await createTicket()).threadUrl);
  await Promise.all(
    Array.from({ length: 20 }, (_, index) => postForm(page, { message: `Reply ${index}` })),
  );

  await submitReplyForm(page, 'One more');

  await expect(page.getByRole('alert')).toContainText('Please try again in');
  await expect(page.getByLabel('Your reply')).toHaveValue('One more');
});
