import type { Page } from '@playwright/test';

import { DEMO_STORES } from '../../fake-store/demo/demoStores';
import type { Scenario } from '../scenario';

const { baseUrl, connectionKey } = DEMO_STORES.main;

async function submitConnectForm(page: Page, address: string, key: string): Promise<void> {
  await page.getByLabel('Store address').fill(address);
  await page.getByLabel('Connection key').fill(key);
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
}

function createConnectScenario(
  name: string,
  { address = baseUrl, key = connectionKey, faults = [] as Scenario['faults'] },
): Scenario {
  return {
    name,
    savedStoreNames: [],
    faults,
    runSteps: ({ page }) => submitConnectForm(page, address, key),
  };
}

export const scenarios: Scenario[] = [
  { name: 'connect', savedStoreNames: [] },
  createConnectScenario('connect-invalid', { address: 'not an address', key: '' }),
  createConnectScenario('connect-loading', { faults: [{ kind: 'hold' }] }),
  createConnectScenario('connect-key-rejected', { faults: [{ kind: 'keyRejected' }] }),
  createConnectScenario('connect-plugin-missing', { faults: [{ kind: 'pluginMissing' }] }),
  createConnectScenario('connect-unreachable', { faults: [{ kind: 'dropConnection' }] }),
  createConnectScenario('connect-http-warning', { address: baseUrl.replace('https', 'http') }),
  createConnectScenario('connect-moved', {
    faults: [{ kind: 'redirect', baseUrl: DEMO_STORES.second.baseUrl }],
  }),
  { name: 'add-store', routes: [{ name: 'AddStore' }] },
  { name: 'replace-key', routes: [{ name: 'ReplaceKey' }] },
  {
    name: 'store-switcher',
    savedStoreNames: ['main', 'second', 'awkward'],
    routes: [{ name: 'StoreSwitcher' }],
  },
  { name: 'settings', routes: [{ name: 'Settings' }] },
  { name: 'settings-awkward', savedStoreNames: ['awkward'], routes: [{ name: 'Settings' }] },
  {
    name: 'settings-disconnect',
    routes: [{ name: 'Settings' }],
    runSteps: ({ page }) => page.getByRole('button', { name: 'Disconnect store' }).click(),
  },
];
