import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { submitConnectForm } from '../support/connectSteps';
import { FakeStore, goBack, renderApp, waitForRequests } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

/** Connects a store, then opens every list and its first row. */
async function browseStore() {
  const store = new FakeStore();
  const product = store.addProduct({ name: 'Oak Board', imageIds: [store.addImage().id] });
  store.addOrder({ lineItems: [{ product }], customer: { name: 'Mara Quill' } });
  store.addTicket({ subject: 'Where is my parcel?' });

  const logSpies = (['log', 'info', 'debug'] as const).map(method => jest.spyOn(console, method));
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const requestUrls: string[] = [];
  const imageUrls: string[] = [];
  const { platform, user } = await renderApp({
    store,
    savedStores: [],
    preparePlatform: services => {
      const { httpAdapter } = services;
      services.httpAdapter = config => {
        requestUrls.push(String(config.url));
        return httpAdapter(config);
      };
    },
  });
  await submitConnectForm(store.settings);

  const rowByShortcut = {
    Orders: 'Mara Quill',
    Products: 'Oak Board',
    Payments: 'Mara Quill',
    Support: 'Where is my parcel?',
    Reports: 'Oak Board',
  };
  for (const [shortcut, row] of Object.entries(rowByShortcut)) {
    await user.press(await screen.findByRole('button', { name: shortcut }));
    await user.press(await screen.findByText(row));
    await waitForRequests();
    imageUrls.push(...screen.UNSAFE_queryAllByType(Image).map(image => image.props.source.uri));
    await goBack();
    await goBack();
  }
  return { store, platform, requestUrls, imageUrls, logSpies, fetchSpy };
}

test('requests only the routes of the store', async () => {
  const { requestUrls, fetchSpy } = await browseStore();

  const prefixes = requestUrls.map(url => url.split('/tillside/v1/')[0]);
  expect(new Set(prefixes)).toEqual(new Set(['https://shop.example/index.php?rest_route=']));
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('loads only images that the store lists', async () => {
  const { store, imageUrls } = await browseStore();

  const origins = imageUrls.map(url => new URL(url).origin);
  expect(new Set(origins)).toEqual(new Set([store.serverOrigin]));
});

test('puts the key in the keychain, and in no other storage, URL or log', async () => {
  const { store, platform, requestUrls, logSpies } = await browseStore();

  const { connectionKey } = store.settings;
  const logCalls = logSpies.map(spy => spy.mock.calls);
  expect([...platform.secureStorage.entries.values()]).toEqual([connectionKey]);
  expect(
    JSON.stringify([...platform.keyValueStorage.entries, requestUrls, logCalls]),
  ).not.toContain(connectionKey);
});

test('writes no order or customer to disk', async () => {
  const { platform } = await browseStore();

  expect([...platform.keyValueStorage.entries.keys()]).toEqual(['tillside.connections']);
});
