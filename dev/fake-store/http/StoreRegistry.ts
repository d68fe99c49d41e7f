import type { FakeStore } from '../FakeStore';

/** The stores that one server hosts. */
export class StoreRegistry {
  private stores: FakeStore[];

  constructor(private readonly createStores: () => FakeStore[]) {
    this.stores = createStores();
  }

  add(store: FakeStore): FakeStore {
    if (this.find(store.host)) {
      throw new Error(`A store with host "${store.host}" is already registered.`);
    }
    this.stores.push(store);
    return store;
  }

  /** Returns the first store when `host` is undefined. */
  find(host: string | undefined): FakeStore | undefined {
    return host === undefined ? this.stores[0] : this.stores.find(store => store.host === host);
  }

  clearFaults(): void {
    this.stores.forEach(store => store.faults.clear());
  }

  reset(): void {
    this.clearFaults();
    this.stores = this.createStores();
  }
}
