import { FakeStore } from '../../../../dev/fake-store';
import { serializeProduct } from '../../../../dev/fake-store/products/product.serializer';
import {
  createProductFormSchema,
  getProductFormValues,
  type ProductFormValues,
} from '../productForm.schema';

type StoredFields = Parameters<FakeStore['addProduct']>[0];

/** `storedFields` is null for a new product. */
function parseEdits(storedFields: StoredFields | null, edits: Partial<ProductFormValues>) {
  const store = new FakeStore();
  const { currency } = store.settings;
  const product =
    storedFields === null ? null : serializeProduct(store, store.addProduct(storedFields));
  const values = { ...getProductFormValues(product, currency), ...edits };
  const { data, error } = createProductFormSchema(product, currency).safeParse(values);
  const errorEntries = error?.issues.map(issue => [issue.path.join('.'), issue.message]) ?? [];
  return { update: data, errors: Object.fromEntries(errorEntries) };
}

test('has an empty update without edits', () => {
  expect(parseEdits({ stockQuantity: 8 }, {}).update).toEqual({});
});

test('requires the name and the price of a new product', () => {
  expect(parseEdits(null, {}).errors).toEqual({
    name: 'Enter a name',
    regularPrice: 'Enter a price',
  });
});

test('reports the price pair together with other errors', () => {
  const edits = { regularPrice: '10', salePrice: '12', manageStock: true };
  expect(Object.keys(parseEdits(null, edits).errors).sort()).toEqual([
    'name',
    'salePrice',
    'stockQuantity',
  ]);
});

test.each<[string, Partial<ProductFormValues>, string]>([
  ['a blank name', { name: '  ' }, 'name'],
  ['a name of 201 characters', { name: 'a'.repeat(201) }, 'name'],
  ['a cleared regular price', { regularPrice: '' }, 'regularPrice'],
  ['a negative price', { regularPrice: '-1' }, 'regularPrice'],
  ['three decimals', { regularPrice: '0.125' }, 'regularPrice'],
  ['a sale price equal to the regular price', { salePrice: '24' }, 'salePrice'],
  ['a regular price below the stored sale price', { regularPrice: '9' }, 'salePrice'],
  ['a SKU of 101 characters', { sku: 'A'.repeat(101) }, 'sku'],
  ['a blank quantity', { stockQuantity: '' }, 'stockQuantity'],
  ['a negative quantity', { stockQuantity: '-1' }, 'stockQuantity'],
  ['a fractional quantity', { stockQuantity: '1.5' }, 'stockQuantity'],
  ['a quantity of a billion', { stockQuantity: '1000000000' }, 'stockQuantity'],
])('refuses %s', (_description, edits, fieldName) => {
  const { errors } = parseEdits({ salePrice: '18.00', stockQuantity: 8 }, edits);
  expect(Object.keys(errors)).toEqual([fieldName]);
});

test('counts an emoji in the name as one character', () => {
  expect(parseEdits({}, { name: '🧸'.repeat(200) }).errors).toEqual({});
});

test('accepts a price of 0', () => {
  expect(parseEdits({}, { regularPrice: '0' }).update).toEqual({ regularPrice: '0.00' });
});

test('refuses a sale price on a product without a regular price', () => {
  expect(parseEdits({ regularPrice: null }, { salePrice: '5' }).errors).toHaveProperty('salePrice');
});

test('clears the SKU with null', () => {
  expect(parseEdits({ sku: 'TOTE' }, { sku: ' ' }).update).toEqual({ sku: null });
});

test('sends the stored quantity as the precondition of a new one', () => {
  expect(parseEdits({ stockQuantity: 8 }, { stockQuantity: ' 12 ' }).update).toEqual({
    stockQuantity: 12,
    expectedStockQuantity: 8,
  });
});

test('keeps a product buyable when tracking is turned off at 0', () => {
  expect(parseEdits({ stockQuantity: 0 }, { manageStock: false }).update).toEqual({
    manageStock: false,
    stockStatus: 'instock',
  });
});

test('sends no stock status for a variable product', () => {
  const { update } = parseEdits({ type: 'variable', stockQuantity: 9 }, { manageStock: false });
  expect(update).toEqual({ manageStock: false });
});

test('ignores the hidden quantity while tracking is off', () => {
  expect(parseEdits({}, { stockQuantity: 'abc' }).update).toEqual({});
});
