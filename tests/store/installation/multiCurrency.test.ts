import { getBody, postFields } from '../support/pluginRequests';
import { createKey, requestAsAdministrator, setSimulations } from '../support/testStore';

let key: string;

function createOrder() {
  return requestAsAdministrator<{ id: number }>('POST', '/wc/v3/orders', {
    status: 'processing',
    fee_lines: [{ name: 'Gift wrap', total: '3.25' }],
  });
}

function selectYen() {
  return setSimulations({ multiCurrency: true });
}

beforeAll(async () => {
  ({ key } = await createKey());
});

afterEach(() => setSimulations({ multiCurrency: false }));

describe("when the key's user has chosen yen on the storefront", () => {
  test("the status has the store's currency", async () => {
    const { currency } = await getBody(key, '/status');

    await selectYen();

    expect((await getBody(key, '/status')).currency).toEqual(currency);
  });

  test('the sales are unchanged', async () => {
    await createOrder();
    const { totalSales, averageOrderValue } = await getBody(key, '/reports/sales?period=7d');

    await selectYen();

    expect(await getBody(key, '/reports/sales?period=7d')).toMatchObject({
      totalSales,
      averageOrderValue,
    });
  });

  test("an order's total keeps its cents", async () => {
    const order = await createOrder();

    await selectYen();

    expect((await getBody(key, `/orders/${order.id}`)).total).toBe('3.25');
  });

  test("a product's price has the store's decimals", async () => {
    await selectYen();

    const product = await postFields(key, '/products', { name: 'Mug', regularPrice: '19.90' });

    expect(product.regularPrice).toBe('19.90');
  });
});
