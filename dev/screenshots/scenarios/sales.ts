import type { Page } from '@playwright/test';

import { createListStateScenarios } from '../createStateScenarios';
import type { Scenario } from '../scenario';

const reportRoutes: Scenario['routes'] = [{ name: 'Reports' }];

function openPeriodSheet(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Period: Today' }).click();
}

function createReportPeriodScenario(name: string, periodLabel: string): Scenario {
  return {
    name,
    routes: reportRoutes,
    runSteps: ({ page }) => page.getByRole('tab', { name: periodLabel }).click(),
  };
}

export const scenarios: Scenario[] = [
  ...createListStateScenarios({ name: 'dashboard' }),
  { name: 'dashboard-key-rejected', faults: [{ kind: 'keyRejected' }] },
  { name: 'dashboard-period-sheet', runSteps: ({ page }) => openPeriodSheet(page) },
  {
    name: 'dashboard-30-days',
    savedStoreNames: ['second'],
    runSteps: async ({ page }) => {
      await openPeriodSheet(page);
      await page.getByRole('menuitem', { name: '30 days' }).click();
      await page.getByRole('button', { name: 'Period: 30 days' }).waitFor();
    },
  },
  ...createListStateScenarios({ name: 'reports', routes: reportRoutes }),
  createReportPeriodScenario('reports-today', 'Today'),
  createReportPeriodScenario('reports-30-days', '30 days'),
  createReportPeriodScenario('reports-90-days', '90 days'),
  {
    name: 'reports-counting-rules',
    routes: reportRoutes,
    runSteps: ({ page }) => page.getByRole('button', { name: 'How this is counted' }).click(),
  },
];
