import type { Page } from '@playwright/test';

import type { FakeStore } from '../../fake-store';
import { createListStateScenarios, createLoadStateScenarios } from '../createStateScenarios';
import type { Scenario, ScenarioContext } from '../scenario';

type Order = FakeStore['orders'][number];

const FULL_PAGE_HEIGHT = 1500;
const STATUS_ROUTE = 'POST /orders/:id/status';
const NOTE_ROUTE = 'POST /orders/:id/notes';

const listRoutes: Scenario['routes'] = [{ name: 'OrdersList' }];
const pickListRoutes: Scenario['routes'] = [{ name: 'PickList' }];

function listNewestOrders(store: FakeStore): Order[] {
  return [...store.orders].sort((a, b) => b.createdAt.getTime() - a.createdAt.getTime());
}

/** Opens the newest order that matches `predicate`. */
function createDetailRoutes(predicate: (order: Order) => boolean): Scenario['routes'] {
  return store => {
    const order = listNewestOrders(store).find(predicate);
    if (!order) throw new Error('No demo order matches the predicate.');
    return [{ name: 'OrderDetail', params: { orderId: order.id } }];
  };
}

const detailRoutes = createDetailRoutes(() => true);
const completedRoutes = createDetailRoutes(order => order.tracking !== null);

async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).last().click();
}

async function selectStatus(page: Page, name: string): Promise<void> {
  await pressButtons(page, 'Change status');
  await page.getByRole('menuitem', { name }).click();
  await page.getByRole('menuitem', { name }).waitFor({ state: 'detached' });
}

async function selectProcessingOrders({ page, waitForRequests }: ScenarioContext): Promise<void> {
  await pressButtons(page, 'Processing');
  await waitForRequests();
  await pressButtons(page, 'Select', /^Select all/);
}

async function completeProcessingOrders(context: ScenarioContext): Promise<void> {
  await selectProcessingOrders(context);
  await pressButtons(context.page, 'Mark completed', 'Complete orders');
  await context.page.getByText(/orders completed/).waitFor();
}

async function enterTracking(page: Page, url: string): Promise<void> {
  await pressButtons(page, 'Mark completed');
  await page.getByLabel('Carrier').fill('USPS');
  await page.getByLabel('Tracking number', { exact: true }).fill('9400 1112 0621 3849 2271 05');
  await page.getByLabel('Tracking link', { exact: true }).fill(url);
  await pressButtons(page, 'Complete order');
}

async function writeCustomerNote(page: Page): Promise<void> {
  await pressButtons(page, 'Add note');
  await page.getByRole('tab', { name: 'To customer' }).click();
  await page.getByLabel('Note', { exact: true }).fill('Your parcel leaves this afternoon.');
}

async function scrollToEnd({ page }: ScenarioContext): Promise<void> {
  await page.mouse.move(100, 400);
  await page.mouse.wheel(0, 5000);
  await page.waitForTimeout(500);
  await page.mouse.wheel(0, 5000);
}

const listScenarios: Scenario[] = [
  {
    name: 'list-no-matches',
    runSteps: async ({ page }) => {
      await page.getByRole('searchbox').fill('Zebulon');
      await page.getByText('No matches').waitFor();
    },
  },
  {
    name: 'list-next-page-loading',
    faults: [{ kind: 'hold', route: '/orders', skipCount: 1 }],
    runSteps: scrollToEnd,
  },
  {
    name: 'list-next-page-error',
    faults: [{ kind: 'serverError', route: '/orders', skipCount: 1 }],
    runSteps: scrollToEnd,
  },
  {
    name: 'detail-loading-from-list',
    faults: [{ kind: 'hold', route: '/orders/:id' }],
    runSteps: ({ page }) => page.getByText('Mara Quill').first().click(),
  },
  { name: 'bulk-nothing-selected', runSteps: ({ page }) => pressButtons(page, 'Select') },
  {
    name: 'bulk-awkward',
    savedStoreNames: ['awkward'],
    runSteps: ({ page }) => pressButtons(page, 'Select', /^Select all/),
  },
  {
    name: 'bulk-confirmation',
    runSteps: ({ page }) => pressButtons(page, 'Select', /^Select all/, 'Mark completed'),
  },
  {
    name: 'bulk-progress',
    faults: [{ kind: 'hold', route: STATUS_ROUTE, skipCount: 4 }],
    runSteps: completeProcessingOrders,
  },
  { name: 'bulk-done', runSteps: completeProcessingOrders },
  {
    name: 'bulk-connection-lost',
    faults: [{ kind: 'dropConnection', skipCount: 7 }],
    runSteps: completeProcessingOrders,
  },
  {
    name: 'bulk-failed-rows',
    faults: [{ kind: 'serverError', route: STATUS_ROUTE, skipCount: 2, requestCount: 2 }],
    runSteps: async context => {
      await completeProcessingOrders(context);
      await context.page.getByRole('button', { name: 'Retry 2 orders' }).waitFor();
      await pressButtons(context.page, 'Close');
    },
  },
];

const detailScenarios: Scenario[] = [
  { name: 'detail-whole', height: FULL_PAGE_HEIGHT },
  { name: 'detail-whole-awkward', height: FULL_PAGE_HEIGHT, savedStoreNames: ['awkward'] },
  { name: 'detail-whole-completed', height: FULL_PAGE_HEIGHT, routes: completedRoutes },
  {
    name: 'detail-whole-cancelled',
    height: FULL_PAGE_HEIGHT,
    routes: createDetailRoutes(order => order.status === 'cancelled'),
  },
  {
    name: 'detail-whole-refund',
    height: FULL_PAGE_HEIGHT,
    routes: createDetailRoutes(order => order.customer.name === 'Sofia Marchetti'),
  },
  {
    name: 'detail-guest',
    savedStoreNames: ['awkward'],
    routes: createDetailRoutes(order => order.customer.name === ''),
  },
  {
    name: 'detail-fee-only',
    savedStoreNames: ['awkward'],
    routes: createDetailRoutes(order => order.lineItems.length === 0),
  },
  { name: 'detail-not-found', routes: [{ name: 'OrderDetail', params: { orderId: 9_999_999 } }] },
  { name: 'detail-menu', runSteps: ({ page }) => pressButtons(page, 'More actions') },
  { name: 'status-sheet', runSteps: ({ page }) => pressButtons(page, 'Change status') },
  { name: 'status-cancel-dialog', runSteps: ({ page }) => selectStatus(page, 'Cancelled') },
  {
    name: 'status-second-cancel-dialog',
    routes: completedRoutes,
    runSteps: async ({ page }) => {
      await selectStatus(page, 'Cancelled');
      await pressButtons(page, 'Cancel order');
      await page.getByText('This order is already completed').waitFor();
    },
  },
  ...(['hold', 'serverError'] as const).map<Scenario>(kind => ({
    name: kind === 'hold' ? 'status-saving' : 'status-error',
    faults: [{ kind, route: STATUS_ROUTE }],
    runSteps: async ({ page }) => {
      await selectStatus(page, 'On hold');
      await pressButtons(page, 'Put on hold');
      await page.getByText(/Saving…|Store error/).waitFor();
    },
  })),
  { name: 'tracking-sheet', runSteps: ({ page }) => pressButtons(page, 'Mark completed') },
  { name: 'tracking-invalid', runSteps: ({ page }) => enterTracking(page, 'see the label') },
  {
    name: 'tracking-key-rejected',
    faults: [{ kind: 'keyRejected', route: STATUS_ROUTE }],
    runSteps: ({ page }) => enterTracking(page, ''),
  },
  { name: 'tracking-saved', runSteps: ({ page }) => enterTracking(page, 'carrier.example/9400') },
  {
    name: 'tracking-edit',
    routes: completedRoutes,
    runSteps: ({ page }) => pressButtons(page, 'Edit tracking'),
  },
  { name: 'note-private', runSteps: ({ page }) => pressButtons(page, 'Add note') },
  { name: 'note-to-customer', runSteps: ({ page }) => writeCustomerNote(page) },
  {
    name: 'note-connection-lost',
    faults: [{ kind: 'dropConnection', route: NOTE_ROUTE }],
    runSteps: async ({ page }) => {
      await writeCustomerNote(page);
      await pressButtons(page, 'Send to customer');
    },
  },
  {
    name: 'note-discard-dialog',
    runSteps: async ({ page }) => {
      await writeCustomerNote(page);
      await pressButtons(page, 'Close');
    },
  },
];

export const scenarios: Scenario[] = [
  ...createListStateScenarios({ name: 'list', routes: listRoutes }),
  ...listScenarios.map(scenario => ({ routes: listRoutes, ...scenario })),
  ...createLoadStateScenarios({ name: 'detail', routes: detailRoutes }),
  ...detailScenarios.map(scenario => ({ routes: detailRoutes, ...scenario })),
  ...createListStateScenarios({ name: 'pick-list', routes: pickListRoutes }),
  {
    name: 'pick-list-in-progress',
    routes: pickListRoutes,
    runSteps: async ({ page }) => {
      await page.getByRole('checkbox').nth(0).click();
      await page.getByRole('checkbox').nth(1).click();
      await page
        .getByRole('button', { name: /^Show \d+ orders/ })
        .first()
        .click();
    },
  },
  {
    name: 'pick-list-over-limit',
    routes: pickListRoutes,
    prepareStore: store => {
      for (const order of listNewestOrders(store).slice(0, 240)) order.status = 'processing';
    },
  },
];
