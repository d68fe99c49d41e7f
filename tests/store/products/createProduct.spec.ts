import path from 'node:path';

import { connectApp, expect, test } from '../../support/previewTest';
import { createKey, getStoreSetting, requestAsAdministrator } from '../support/testStore';

const PHOTO_PATHS = ['linen-tote.png', 'linen-tote-slate.png'].map(name =>
  path.resolve('dev/fake-store/media/illustrations', name),
);

test('a product created in the app with two photos is on the storefront', async ({
  page,
  context,
}) => {
  // A real store keeps the products of earlier runs, so the SKU identifies this one.
  const sku = `TOTE-${crypto.randomUUID().slice(0, 8)}`;
  const getField = (name: string) => page.getByRole('textbox', { name, exact: true });
  await connectApp(page, {
    baseUrl: getStoreSetting('URL'),
    connectionKey: (await createKey()).key,
  });
  await page.getByRole('button', { name: /^Products/ }).click();
  await page.getByRole('button', { name: 'Add product' }).click();

  await page.getByRole('button', { name: 'Add photos' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('menuitem', { name: 'Choose from library' }).click();
  await (await chooser).setFiles(PHOTO_PATHS);
  await getField('Name').fill('Linen Tote');
  await getField('Regular price').fill('24.00');
  await page.getByRole('switch', { name: 'Track stock' }).click();
  await getField('Quantity').fill('12');
  await getField('SKU').fill(sku);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Product added')).toBeVisible();

  const products = await requestAsAdministrator<{ permalink: string }[]>(
    'GET',
    `/wc/v3/products?sku=${sku}`,
  );
  expect(products).toHaveLength(1);
  const storefront = await context.newPage();
  await storefront.goto(products[0]!.permalink);

  await expect(storefront.getByRole('heading', { name: 'Linen Tote', level: 1 })).toBeVisible();
  await expect(storefront.getByText('$24.00').first()).toBeVisible();
  await expect(storefront.getByText('12 in stock')).toBeVisible();
  const photos = storefront.locator('.woocommerce-product-gallery__image a > img');
  await expect(photos).toHaveCount(2);
  await expect(photos.first()).not.toHaveJSProperty('naturalWidth', 0);
});
