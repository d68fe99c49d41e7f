import { expect, test, type Page } from '@playwright/test';
import { logIn } from '../support/logIn';
import { requestPlugin } from '../support/pluginRequests';
import {
  createKey,
  createRestUrl,
  createStoreUrl,
  createUser,
  setOptions,
  setUserRole,
} from '../support/testStore';

const ADMIN_PAGE_PATH = '/wp-admin/admin.php?page=tillside';

let phoneName: string;

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test.beforeEach(async ({ page }) => {
  phoneName = `Phone ${crypto.randomUUID()}`;
  await logIn(page, await createUser('shop_manager'));
  await openAdminPage(page);
});

function openAdminPage(page: Page) {
  return page.goto(createStoreUrl(ADMIN_PAGE_PATH));
}

function getKeyRow(page: Page) {
  return page
    .getByRole('region', { name: 'Connection keys' })
    .getByRole('listitem')
    .filter({ hasText: phoneName });
}

async function submitKeyForm(page: Page, name: string) {
  await page.getByLabel('Name of the phone').fill(name);
  await clickAndWaitForLoad(page, 'Create key');
}

async function clickAndWaitForLoad(page: Page, buttonName: string) {
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
}

async function createKeyOnPage(page: Page) {
  await submitKeyForm(page, phoneName);
  return page.getByLabel(`Connection key for ${phoneName}`).innerText();
}

async function getStatusCode(key: string) {
  return (await requestPlugin({ path: '/status', key })).status;
}

function readClipboard(page: Page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

test('the Plugins screen links to the setup steps', async ({ page }) => {
  await logIn(page);
  await page.goto(createStoreUrl('/wp-admin/plugins.php'));

  await page.getByRole('link', { name: 'Connect a phone' }).click();

  await expect(page.getByRole('heading', { name: 'Copy your address and key' })).toBeVisible();
});

test('Copy address copies the store address', async ({ page }) => {
  await page.getByRole('button', { name: 'Copy address' }).click();

  expect(await readClipboard(page)).toBe(createStoreUrl(''));
});

test('a created and copied key connects', async ({ page }) => {
  await createKeyOnPage(page);

  await page.getByRole('button', { name: 'Copy key' }).click();

  expect(await getStatusCode(await readClipboard(page))).toBe(200);
});

test('a key works beside a login cookie', async ({ page }) => {
  const headers = { 'X-Tillside-Key': (await createKey()).key };

  const response = await page.request.get(createRestUrl('/tillside/v1/status'), { headers });

  expect(response.status()).toBe(200);
});

test('a key is shown only once', async ({ page }) => {
  const key = await createKeyOnPage(page);

  await page.reload();

  expect(await page.content()).not.toContain(key);
});

test('reloading does not create a second key', async ({ page }) => {
  await createKeyOnPage(page);

  await page.reload();

  await expect(getKeyRow(page)).toHaveCount(1);
});

test('a key is listed by its last four characters', async ({ page }) => {
  const key = await createKeyOnPage(page);

  await expect(getKeyRow(page)).toContainText(`Ends in ${key.slice(-4)}`);
});

test('a request changes a key from never used to used', async ({ page }) => {
  const key = await createKeyOnPage(page);
  await expect(getKeyRow(page)).toContainText('Never used');

  await getStatusCode(key);
  await openAdminPage(page);

  await expect(getKeyRow(page)).toContainText('Last used');
});

test('a name is shown as typed, markup included', async ({ page }) => {
  phoneName = `<b>Sam's</b> \\ 📱 ${Date.now()}`;

  await createKeyOnPage(page);

  await expect(getKeyRow(page)).toBeVisible();
});

test('a blank name is refused beside the field', async ({ page }) => {
  await submitKeyForm(page, '   ');

  await expect(page.getByLabel('Name of the phone')).toHaveAccessibleDescription(/Enter a name/);
});

test('a name over the limit is refused and stays in the field', async ({ page }) => {
  await submitKeyForm(page, 'a'.repeat(61));

  await expect(page.getByText('Use a name of up to 60 characters.')).toBeVisible();
  await expect(page.getByLabel('Name of the phone')).toHaveValue('a'.repeat(61));
});

test('a confirmed revocation locks the phone out', async ({ page }) => {
  const key = await createKeyOnPage(page);
  page.once('dialog', dialog => dialog.accept());

  await clickAndWaitForLoad(page, `Revoke ${phoneName}`);

  expect(await getStatusCode(key)).toBe(401);
});

test('a dismissed revocation keeps the key', async ({ page }) => {
  const key = await createKeyOnPage(page);
  page.once('dialog', dialog => dialog.dismiss());

  await page.getByRole('button', { name: `Revoke ${phoneName}` }).click();

  expect(await getStatusCode(key)).toBe(200);
});

test('the key of a demoted user is marked as not working', async ({ page }) => {
  await createKey({ userId: (await createUser('editor')).id, name: phoneName });

  await openAdminPage(page);

  await expect(getKeyRow(page)).toContainText('Not working');
});

for (const [title, scheme, expectedWarningCount] of [
  ['warns about a site on HTTP', 'http', 1],
  ['does not warn about a site on HTTPS', 'https', 0],
] as const) {
  test(title, async ({ page }) => {
    const home = createStoreUrl('').replace(/^https?/, scheme);
    const previousOptions = await setOptions({ home });

    await openAdminPage(page).finally(() => setOptions(previousOptions));

    await expect(page.getByLabel('Store address')).toHaveText(home);
    await expect(page.getByText('This site is not on HTTPS.')).toHaveCount(expectedWarningCount);
  });
}

test.describe('guards', () => {
  function postForm(page: Page, form: Record<string, string>) {
    return page.request.post(createStoreUrl(ADMIN_PAGE_PATH), { form });
  }

  function readCreateNonce(page: Page) {
    return page.locator('[value="create_key"] + [name="_wpnonce"]').inputValue();
  }

  test('a form without a nonce creates no key', async ({ page }) => {
    const response = await postForm(page, { tillside_action: 'create_key', key_name: phoneName });
    await openAdminPage(page);

    expect(response.status()).toBe(403);
    await expect(getKeyRow(page)).toHaveCount(0);
  });

  test("another form's nonce revokes no key", async ({ page }) => {
    const { id, key } = await createKey();
    const _wpnonce = await readCreateNonce(page);

    await postForm(page, { tillside_action: 'revoke_key', key_id: String(id), _wpnonce });

    expect(await getStatusCode(key)).toBe(200);
  });

  test('an editor cannot open the page', async ({ page }) => {
    await logIn(page, await createUser('editor'));

    expect((await openAdminPage(page))?.status()).toBe(403);
  });

  test('a user demoted while the page was open creates no key', async ({ page }) => {
    const user = await createUser('shop_manager');
    await logIn(page, user);
    await openAdminPage(page);
    await setUserRole(user.id, 'editor');

    await submitKeyForm(page, phoneName);

    await logIn(page);
    await openAdminPage(page);
    await expect(getKeyRow(page)).toHaveCount(0);
  });
});
