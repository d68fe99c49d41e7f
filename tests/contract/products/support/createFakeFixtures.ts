import type { FakeStore } from '../../../../dev/fake-store';
import { changeStockQuantity } from '../../../../dev/fake-store/products/stock';
import type { CatalogFixtures, SellableFixture } from './catalogFixtures';

function withTracking<Fixture extends SellableFixture>(fixture: Fixture) {
  return { ...fixture, manageStock: fixture.stockQuantity !== undefined };
}

export function createFakeFixtures(store: FakeStore): CatalogFixtures {
  return {
    async addProduct({ variations = [], ...fixture } = {}) {
      const product = store.addProduct(withTracking(fixture));
      const variationIds = variations.map(
        ({ size, ...variation }) =>
          store.addVariation(product, {
            ...withTracking(variation),
            attributes: [{ label: 'Size', value: size }],
          }).id,
      );
      return { id: product.id, variationIds };
    },
    addCategory: async (name, parentId) =>
      store.addCategory({ name, parentId: parentId ?? null }).id,
    async sellProduct(productId, quantity) {
      changeStockQuantity(
        store.products.find(product => product.id === productId)!,
        -quantity,
      );
    },
    async setStockManagement(isEnabled) {
      store.settings.isStockManagementEnabled = isEnabled;
    },
  };
}
