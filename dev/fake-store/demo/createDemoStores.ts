import { FakeStore } from '../FakeStore';
import { addOversizedRecords } from './addOversizedRecords';
import { getDemoTimeZone } from './demoClock';
import { DEMO_STORES } from './demoStores';
import { loadStoreFixture } from './loadStoreFixture';

export function createDemoStores(): FakeStore[] {
  const timeZone = getDemoTimeZone();
  const mainStore = new FakeStore({
    ...DEMO_STORES.main,
    timeZone,
    customOrderStatuses: [{ slug: 'awaiting-pickup', label: 'Ready to collect' }],
  });
  const secondStore = new FakeStore({
    ...DEMO_STORES.second,
    timeZone,
    currency: {
      code: 'EUR',
      symbol: '€',
      position: 'right_space',
      decimals: 2,
      decimalSeparator: ',',
      thousandSeparator: '.',
    },
  });
  const awkwardStore = new FakeStore({
    ...DEMO_STORES.awkward,
    timeZone,
    customOrderStatuses: [
      { slug: 'awaiting-customs', label: 'Awaiting customs clearance documents' },
    ],
  });

  return [
    loadStoreFixture(mainStore, 'fern-and-flax'),
    loadStoreFixture(secondStore, 'atelier-lumen'),
    new FakeStore({ ...DEMO_STORES.empty, timeZone }),
    addOversizedRecords(loadStoreFixture(awkwardStore, 'awkward')),
  ];
}
