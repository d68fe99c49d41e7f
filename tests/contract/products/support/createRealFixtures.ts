import { writeStoredProduct } from '../../../store/products/support/storedProduct';
import { setOptions } from '../../../store/support/testStore';
import type { WooCommerceClient } from '../../support/wooCommerceClient';
import type { CatalogFixtures, SellableFixture, VariationFixture } from './catalogFixtures';

function toSellableFields({ regularPrice = '24.00', ...fixture }: SellableFixture) {
  return {
    sku: fixture.sku,
    regular_price: regularPrice ?? '',
    sale_price: fixture.salePrice,
    date_on_sale_from_gmt: fixture.saleStartsAt?.toISOString(),
    date_on_sale_to_gmt: fixture.saleEndsAt?.toISOString(),
    manage_stock: fixture.stockQuantity !== undefined,
    stock_quantity: fixture.stockQuantity ?? undefined,
    stock_status: fixture.stockStatus,
    backorders: fixture.allowsBackorders ? 'yes' : 'no',
  };
}

function toVariationFields(variation: VariationFixture, index: number) {
  return {
    ...toSellableFields(variation),
    attributes: [{ name: 'Size', option: variation.size }],
    status: variation.isEnabled === false ? 'private' : 'publish',
    menu_order: variation.menuOrder ?? index,
  };
}

export function createRealFixtures(wooCommerce: WooCommerceClient): CatalogFixtures {
  async function addVariations(productId: number, variations: VariationFixture[]) {
    const { create } = await wooCommerce.post<{ create: { id: number }[] }>(
      `/products/${productId}/variations/batch`,
      { create: variations.map(toVariationFields) },
    );
    return create.map(variation => variation.id);
  }

  return {
    async addProduct({ name = 'Linen Tote', description, variations, ...fixture } = {}) {
      const sizes = variations?.map(variation => variation.size);
      const { id } = await wooCommerce.post('/products', {
        ...toSellableFields(fixture),
        name,
        type: variations ? 'variable' : fixture.type,
        status: fixture.status,
        categories: fixture.categoryIds?.map(categoryId => ({ id: categoryId })),
        images: fixture.imageIds?.map(imageId => ({ id: imageId })),
        attributes: sizes && [{ name: 'Size', variation: true, options: sizes }],
      });
      if (description !== undefined) {
        await writeStoredProduct(id, { columns: { post_content: description } });
      }
      return { id, variationIds: variations ? await addVariations(id, variations) : [] };
    },
    async addCategory(name, parentId) {
      return (await wooCommerce.post('/products/categories', { name, parent: parentId })).id;
    },
    async sellProduct(productId, quantity) {
      await wooCommerce.post('/orders', {
        set_paid: true,
        line_items: [{ product_id: productId, quantity }],
      });
    },
    async setStockManagement(isEnabled) {
      await setOptions({ woocommerce_manage_stock: isEnabled ? 'yes' : 'no' });
    },
  };
}
