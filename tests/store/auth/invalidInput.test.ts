import { requestPlugin } from '../support/pluginRequests';
import {
  listPluginRoutes,
  UNKNOWN_ID,
  type ArgumentSchema,
  type PluginRoute,
} from '../support/pluginRoutes';
import { clearNotices, createKey, listNotices } from '../support/testStore';

let key: string;
let routes: PluginRoute[];

beforeAll(async () => {
  ({ key } = await createKey());
  routes = await listPluginRoutes();
});

beforeEach(clearNotices);

afterEach(async () => {
  expect(await listNotices()).toEqual([]);
});

function hasType(schema: ArgumentSchema, type: string) {
  return [schema.type].flat().includes(type);
}

function createValidValue(schema: ArgumentSchema) {
  return schema.enum?.[0] ?? (hasType(schema, 'integer') ? 1 : '1');
}

/** Sends `values` together with a valid value for every other required argument. */
function sendArguments({ method, path, schemas }: PluginRoute, values: Record<string, unknown>) {
  const requiredValues = Object.entries(schemas)
    .filter(([, schema]) => schema.required)
    .map(([name, schema]) => [name, createValidValue(schema)]);
  const allValues = { ...Object.fromEntries(requiredValues), ...values };
  if (method === 'POST') {
    return requestPlugin({ method, path, key, body: JSON.stringify(allValues) });
  }

  const query = Object.entries(allValues).map(([name, value]) =>
    typeof value === 'object' ? [`${name}[nested]`, '1'] : [name, String(value)],
  );
  return requestPlugin({ path: `${path}?${new URLSearchParams(query)}`, key });
}

/** `createValue` returns undefined for an argument to which the case does not apply. */
async function expectFieldErrors(createValue: (schema: ArgumentSchema, name: string) => unknown) {
  const cases = routes
    .flatMap(route =>
      Object.entries(route.schemas).map(([name, schema]) => ({
        route,
        name,
        value: createValue(schema, name),
      })),
    )
    .filter(({ value }) => value !== undefined);
  expect(cases).not.toEqual([]);

  for (const { route, name, value } of cases) {
    expect({ path: route.path, ...(await sendArguments(route, { [name]: value })) }).toMatchObject({
      path: route.path,
      status: 400,
      body: {
        code: 'tillside_validation_failed',
        data: { fieldErrors: { [name]: expect.any(String) } },
      },
    });
  }
}

async function expectEveryPostToRefuse(body: string, status: number, code: string) {
  for (const { method, path } of routes.filter(route => route.method === 'POST')) {
    expect({ path, ...(await requestPlugin({ method, path, key, body })) }).toMatchObject({
      path,
      status,
      body: { code },
    });
  }
}

describe('every route names the argument that has', () => {
  test('the wrong structure', async () => {
    await expectFieldErrors(schema => (hasType(schema, 'object') ? 'text' : { nested: {} }));
  });

  test('text in place of an integer', async () => {
    await expectFieldErrors(schema => (hasType(schema, 'integer') ? 'twelve' : undefined));
  });

  test('a fraction in place of an integer', async () => {
    await expectFieldErrors(schema => (hasType(schema, 'integer') ? 1.5 : undefined));
  });

  test('a value outside its enumeration', async () => {
    await expectFieldErrors(schema => schema.enum && 'unknown');
  });

  test('a value below its minimum', async () => {
    await expectFieldErrors(({ minimum }) => (minimum === undefined ? undefined : minimum - 1));
  });

  test('a value above its maximum', async () => {
    await expectFieldErrors(({ maximum }) => (maximum === undefined ? undefined : maximum + 1));
  });

  test('null although it is required', async () => {
    await expectFieldErrors(schema => (schema.required ? null : undefined));
  });
});

describe('every POST route refuses', () => {
  test.each(['{"name":', '"text"', '5', '[1]'])('the body %s', async body => {
    await expectEveryPostToRefuse(body, 400, 'tillside_validation_failed');
  });

  test('a body over 1 MB', async () => {
    const body = JSON.stringify({ description: 'a'.repeat(1024 * 1024) });

    await expectEveryPostToRefuse(body, 413, 'tillside_payload_too_large');
  });
});

test('every list refuses a cursor that it did not issue', async () => {
  const lists = routes.filter(
    route => route.schemas.cursor && !route.path.includes(`${UNKNOWN_ID}`),
  );

  for (const route of lists) {
    const { body } = await sendArguments(route, { cursor: 'page-2' });

    expect(body.data.fieldErrors).toHaveProperty('cursor');
  }
});

test.each([`${UNKNOWN_ID}`, '0', '9'.repeat(30)])(
  'every record route reports the id %s as not found',
  async id => {
    for (const route of routes.filter(({ path }) => path.includes(`${UNKNOWN_ID}`))) {
      const path = route.path.replaceAll(`${UNKNOWN_ID}`, id);

      expect({ path, ...(await sendArguments({ ...route, path }, {})) }).toMatchObject({
        path,
        status: 404,
        body: { code: 'tillside_not_found' },
      });
    }
  },
);

test('a search that is not UTF-8 is refused', async () => {
  const { body } = await requestPlugin({ path: '/orders?search=%C3%28', key });

  expect(body.data.fieldErrors).toHaveProperty('search');
});

test.each([`O'Brien "100%" \\ _`, '🧸', '%s %d %1$s', '\0'])(
  'every search accepts %j as text',
  async search => {
    for (const route of routes.filter(({ schemas }) => schemas.search)) {
      expect((await sendArguments(route, { search })).status).toBe(200);
    }
  },
);
