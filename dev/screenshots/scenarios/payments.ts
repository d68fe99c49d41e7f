import { createListStateScenarios, createLoadStateScenarios } from '../createStateScenarios';
import type { Scenario } from '../scenario';

const listRoutes: Scenario['routes'] = [{ name: 'PaymentsList' }];

export const scenarios: Scenario[] = [
  ...createListStateScenarios({ name: 'list', routes: listRoutes }),
  {
    name: 'list-no-matches',
    routes: listRoutes,
    savedStoreNames: ['empty'],
    runSteps: ({ page }) => page.getByRole('button', { name: 'Failed' }).click(),
  },
  {
    name: 'list-period-sheet',
    routes: listRoutes,
    runSteps: ({ page }) => page.getByRole('button', { name: 'Period: All time' }).click(),
  },
  ...createLoadStateScenarios({
    name: 'detail',
    routes: store => {
      const order = store.orders.findLast(({ status }) => status === 'processing');
      return [{ name: 'PaymentDetail', params: { paymentId: String(order?.id) } }];
    },
  }),
];
