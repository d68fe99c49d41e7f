import { logIn } from '../support/logIn';
import { createStoreUrl, requestAsAdministrator } from '../support/testStore';
import { expect, test } from './storefrontTest';
import { createTicket } from './ticketFixtures';

const ADMIN_PAGE_PATH = '/wp-admin/admin.php?page=tillside';

async function deleteSupportPage() {
  const route = '/wp/v2/pages?search=tillside_support';
  for (const { id } of await requestAsAdministrator<{ id: number }[]>('GET', route)) {
    await requestAsAdministrator('DELETE', `/wp/v2/pages/${id}?force=true`);
  }
}

test('one button creates the support page', async ({ page }) => {
  await deleteSupportPage();
  await logIn(page);
  await page.goto(createStoreUrl(ADMIN_PAGE_PATH));

  await page.getByRole('button', { name: 'Create support page' }).click();
  await page.getByRole('link', { name: 'View support page' }).click();

  await expect(page.getByRole('button', { name: 'Send message' })).toBeVisible();
});

test('an emailed link works after the support page is replaced', async ({ page }) => {
  const ticket = await createTicket();
  await deleteSupportPage();
  await requestAsAdministrator('POST', '/wp/v2/pages', {
    title: 'Customer care',
    content: '<p>We answer within a day.</p>[tillside_support]',
    status: 'publish',
  });

  await page.goto(ticket.threadUrl);

  await expect(page.getByText(ticket.body)).toBeVisible();
});

test('an emailed link explains that there is no support page', async ({ page }) => {
  const ticket = await createTicket();
  await deleteSupportPage();

  await page.goto(ticket.threadUrl);

  await expect(page.getByText('Support conversations are not available')).toBeVisible();
});

test('the choice to delete conversations can be saved and withdrawn', async ({ page }) => {
  await logIn(page);
  await page.goto(createStoreUrl(ADMIN_PAGE_PATH));
  const checkbox = page.getByLabel('Also delete all support conversations');

  for (const checked of [true, false]) {
    await checkbox.setChecked(checked);
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await page.goto(createStoreUrl(ADMIN_PAGE_PATH));

    await expect(checkbox).toBeChecked({ checked });
  }
});
