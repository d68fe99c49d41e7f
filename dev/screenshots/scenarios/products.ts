import path from 'node:path';

import type { Page } from '@playwright/test';

import type { StackRoute } from '../../fake-platform/createNavigationState';
import type { FakeStore, Fault } from '../../fake-store';
import { createListStateScenarios, createLoadStateScenarios } from '../createStateScenarios';
import type { Scenario, ScenarioContext } from '../scenario';

const PHOTO_PATHS = ['linen-tote', 'canvas-tote', 'work-apron', 'bud-vase', 'oak-board'].map(name =>
  path.resolve('dev/fake-store/media/illustrations', `${name}.png`),
);
const FULL_HEIGHT = 1250;

const listRoutes: StackRoute[] = [{ name: 'ProductsList' }];
const newProductRoutes: StackRoute[] = [{ name: 'ProductEditor', params: {} }];

/** Falls back to the newest product, which in the awkward store has the longest name. */
function findProduct(store: FakeStore, name: string): FakeStore['products'][number] {
  const newestProduct = store.products.reduce((a, b) => (a.id > b.id ? a : b));
  return store.products.find(product => product.name === name) ?? newestProduct;
}

function createDetailRoutes(name: string): Scenario['routes'] {
  return store => [{ name: 'ProductDetail', params: { productId: findProduct(store, name).id } }];
}

function createEditorRoutes(name: string): Scenario['routes'] {
  return store => [{ name: 'ProductEditor', params: { productId: findProduct(store, name).id } }];
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function addPhotos(page: Page, photoCount: number): Promise<void> {
  await pressButton(page, 'Add photos');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('menuitem', { name: 'Choose from library' }).click();
  await (await chooser).setFiles(PHOTO_PATHS.slice(0, photoCount));
}

async function saveNewProduct({ page }: ScenarioContext): Promise<void> {
  await addPhotos(page, 3);
  await fillField(page, 'Name', 'Linen Tote');
  await fillField(page, 'Regular price', '24.00');
  await pressButton(page, 'Save');
}

async function renameAndSave({ page }: ScenarioContext): Promise<void> {
  await fillField(page, 'Name', 'Linen Market Tote');
  await pressButton(page, 'Save');
}

function createUploadScenario(name: string, fault: Fault, expectedText: RegExp): Scenario {
  return {
    name,
    routes: newProductRoutes,
    faults: [{ ...fault, route: 'POST /media', skipCount: 1, requestCount: 1 }],
    runSteps: async context => {
      await saveNewProduct(context);
      await context.page
        .getByLabel(expectedText)
        .or(context.page.getByText(expectedText))
        .waitFor();
    },
  };
}

const listScenarios: Scenario[] = [
  ...createListStateScenarios({ name: 'list', routes: listRoutes }),
  {
    name: 'list-no-matches',
    routes: listRoutes,
    runSteps: async ({ page }) => {
      await page.getByRole('searchbox').fill('teapot');
      await page.getByText('No matches').waitFor();
    },
  },
  {
    name: 'list-filtered',
    routes: listRoutes,
    runSteps: async ({ page }) => {
      await pressButton(page, 'Category: All');
      await page.getByRole('radio', { name: 'Kitchen' }).click();
      await page.getByRole('radio', { name: 'Kitchen' }).waitFor({ state: 'detached' });
      await pressButton(page, 'In stock');
    },
  },
  {
    name: 'category-sheet',
    routes: listRoutes,
    runSteps: ({ page }) => pressButton(page, 'Category: All'),
  },
  {
    name: 'category-sheet-search',
    routes: listRoutes,
    runSteps: async ({ page }) => {
      await pressButton(page, 'Category: All');
      await page.getByLabel('Search categories').fill('c');
    },
  },
  {
    name: 'category-sheet-error',
    routes: listRoutes,
    faults: [{ kind: 'serverError', route: '/categories' }],
    runSteps: ({ page }) => pressButton(page, 'Category: All'),
  },
];

const mugRoutes = createDetailRoutes('Stoneware Mug');
const shirtRoutes = createDetailRoutes('Linen Shirt');

const detailScenarios: Scenario[] = [
  ...createLoadStateScenarios({ name: 'detail', routes: mugRoutes }),
  {
    name: 'detail-from-row',
    routes: listRoutes,
    faults: [{ kind: 'hold', route: '/products/:id' }],
    runSteps: ({ page }) => page.getByText('Stoneware Mug').click(),
  },
  { name: 'detail-variations', routes: shirtRoutes, height: FULL_HEIGHT },
  { name: 'detail-shared-stock', routes: createDetailRoutes('Work Apron'), height: FULL_HEIGHT },
  ...Object.entries({
    'detail-no-photo': 'Product without a photo',
    'detail-broken-photo': 'Product with a broken photo',
    'detail-14-photos': 'Sampler with 14 photos',
    'detail-100-variations': 'Shirt with 100 variations',
  }).map(([name, productName]): Scenario => ({
    name,
    savedStoreNames: ['awkward'],
    routes: createDetailRoutes(productName),
  })),
  {
    name: 'stock-sheet',
    routes: mugRoutes,
    runSteps: async ({ page }) => {
      await pressButton(page, 'Adjust stock');
      await fillField(page, 'Quantity', '12');
    },
  },
  {
    name: 'stock-sheet-refused',
    routes: mugRoutes,
    runSteps: async ({ page }) => {
      await pressButton(page, 'Adjust stock');
      await page.getByRole('tab', { name: 'Remove' }).click();
      await fillField(page, 'Quantity', '12');
      await pressButton(page, 'Remove 12');
    },
  },
  {
    name: 'stock-sheet-unreachable',
    routes: mugRoutes,
    runSteps: async ({ page, store }) => {
      await pressButton(page, 'Adjust stock');
      store.faults.add({ kind: 'dropConnection' });
      await pressButton(page, 'Add 1');
    },
  },
  {
    name: 'stock-adjusted',
    routes: mugRoutes,
    runSteps: async ({ page }) => {
      await pressButton(page, 'Adjust stock');
      await pressButton(page, 'Add 1');
      await page.getByRole('heading', { name: 'Adjust stock' }).waitFor({ state: 'detached' });
    },
  },
  {
    name: 'variation-sheet',
    routes: shirtRoutes,
    runSteps: ({ page }) => page.getByText('Navy · M').click(),
  },
];

const toteEditorRoutes = createEditorRoutes('Linen Tote');

const editorScenarios: Scenario[] = [
  ...createLoadStateScenarios({ name: 'editor', routes: toteEditorRoutes }),
  { name: 'editor-new', routes: newProductRoutes },
  { name: 'editor-html', routes: createEditorRoutes('Wool Throw'), height: FULL_HEIGHT },
  { name: 'editor-variable', routes: createEditorRoutes('Linen Shirt'), height: FULL_HEIGHT },
  {
    name: 'editor-14-photos',
    savedStoreNames: ['awkward'],
    routes: createEditorRoutes('Sampler with 14 photos'),
  },
  { name: 'editor-5-photos', routes: newProductRoutes, runSteps: ({ page }) => addPhotos(page, 5) },
  {
    name: 'editor-invalid',
    routes: newProductRoutes,
    runSteps: async ({ page }) => {
      await fillField(page, 'Regular price', '10.00');
      await fillField(page, 'Sale price', '12.00');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'editor-stock-conflict',
    routes: toteEditorRoutes,
    runSteps: async ({ page, store }) => {
      await fillField(page, 'Quantity', '20');
      findProduct(store, 'Linen Tote').stockQuantity = 6;
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'editor-saving',
    routes: toteEditorRoutes,
    faults: [{ kind: 'hold', route: 'POST /products/:id' }],
    runSteps: renameAndSave,
  },
  {
    name: 'editor-key-rejected',
    routes: toteEditorRoutes,
    faults: [{ kind: 'keyRejected', route: 'POST /products/:id' }],
    runSteps: renameAndSave,
  },
  createUploadScenario('editor-uploading', { kind: 'hold' }, /^Photo 2 upload/),
  createUploadScenario('editor-upload-failed', { kind: 'serverError' }, /^Photo 2:/),
  createUploadScenario(
    'editor-photo-too-large',
    { kind: 'response', status: 413, body: '<h1>413</h1>' },
    /^Photo 2:/,
  ),
  {
    name: 'editor-camera-denied',
    routes: newProductRoutes,
    isCameraDenied: true,
    runSteps: async ({ page }) => {
      await pressButton(page, 'Add photos');
      await page.getByRole('menuitem', { name: 'Take photo' }).click();
      await page.getByText('Camera access is off').waitFor();
    },
  },
  ...Object.entries({
    'photo-source-sheet': 'Add photos',
    'photo-menu': 'Photo 2',
    'editor-category-sheet': /^Categories:/,
    'editor-delete': 'Delete product',
  }).map(([name, buttonName]): Scenario => ({
    name,
    routes: toteEditorRoutes,
    runSteps: ({ page }) => pressButton(page, buttonName),
  })),
  {
    name: 'editor-discard',
    routes: toteEditorRoutes,
    runSteps: async ({ page }) => {
      await fillField(page, 'Name', 'Linen Market Tote');
      await pressButton(page, 'Close editor');
    },
  },
];

export const scenarios: Scenario[] = [...listScenarios, ...detailScenarios, ...editorScenarios];
