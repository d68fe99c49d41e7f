import { startFakeServer, type FakeServer, type FakeStore } from '../../../dev/fake-store';
import { CUSTOM_ORDER_STATUS, type ContractTarget } from './contractTarget';

export function createFakeTarget(store: FakeStore): ContractTarget {
  let server: FakeServer;

  return {
    async start() {
      server = await startFakeServer({ createStores: () => [store] });
      store.settings.baseUrl = server.origin;
      return store.settings;
    },
    stop: () => server.close(),
    listMail: async () => [...store.mails],
    async clearMail() {
      store.mails.length = 0;
    },
    async applySettings({ timeZone, currency, hasCustomOrderStatus }) {
      const { settings } = store;
      const previousSettings = { ...settings };
      settings.timeZone = timeZone ?? settings.timeZone;
      settings.currency = { ...settings.currency, ...currency };
      if (hasCustomOrderStatus !== undefined) {
        settings.customOrderStatuses = hasCustomOrderStatus ? [CUSTOM_ORDER_STATUS] : [];
      }
      return async () => {
        Object.assign(settings, previousSettings);
      };
    },
  };
}
