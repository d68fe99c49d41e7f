import { act, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { serializeImage } from '../../../../dev/fake-store/media/image.serializer';
import { fillFields, pressButton, waitForRemoval } from '../../../../tests/support/productSteps';
import {
  FakeStore,
  renderApp,
  scrollToListEnd,
  waitForRequests,
} from '../../../../tests/support/renderApp';
import * as stockBadges from '../stockBadges';

function renderList(store: FakeStore) {
  return renderApp({ store, routes: [{ name: 'ProductsList' }] });
}

function createStore(...names: string[]) {
  const store = new FakeStore();
  names.forEach(name => store.addProduct({ name }));
  return store;
}

test.each<[string, Parameters<FakeStore['addProduct']>[0]]>([
  ['6 in stock', { stockQuantity: 6 }],
  ['5 left', { stockQuantity: 5 }],
  ['Out of stock', { stockQuantity: -2 }],
  ['On backorder', { stockQuantity: 0, allowsBackorders: true }],
  ['Draft', { status: 'draft' }],
  ['Private', { status: 'private' }],
  ['No price', { regularPrice: null }],
  ['External', { type: 'external' }],
  ['Untitled product', { name: '' }],
])('shows %j on a row with %j', async (text, fields) => {
  const store = new FakeStore();
  store.addProduct(fields);

  await renderList(store);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('shows the price range and the low variations of a variable product', async () => {
  const store = new FakeStore();
  const shirt = store.addProduct({ name: 'Linen Shirt' });
  store.addVariation(shirt, { regularPrice: '68.00', stockQuantity: 2 });
  store.addVariation(shirt, { regularPrice: '74.00', stockQuantity: 20 });

  await renderList(store);

  expect(await screen.findByRole('button', { name: 'Linen Shirt' })).toHaveTextContent(
    /1 of 2 low.*\$68\.00.*to \$74\.00/,
  );
});

test.each(['Salt & Pepper Mill', 'Collar for dogs <5 kg', 'Kids’ Room 🧸'])(
  'finds %j by its name',
  async name => {
    await renderList(createStore(name, 'Oak Board'));
    await screen.findByText('Oak Board');

    await fillFields({ 'Name or SKU': name });

    await waitForRemoval('Oak Board');
    expect(screen.getByText(name)).toBeOnTheScreen();
  },
);

test('sends one search for a burst of keystrokes', async () => {
  const { store } = await renderList(createStore('Linen Tote', 'Oak Board'));
  await screen.findByText('Oak Board');
  const { onChangeText } = screen.getByRole('searchbox').props;

  for (const text of ['t', 'to', 'tot', 'tote']) await act(async () => onChangeText(text));

  await waitForRemoval('Oak Board');
  expect(store.requests.flatMap(({ query }) => query.search ?? [])).toEqual(['tote']);
});

test('renders no row again for a keystroke', async () => {
  await renderList(createStore('Linen Tote', 'Oak Board'));
  await screen.findByText('Oak Board');
  await waitForRequests();
  const getBadges = jest.spyOn(stockBadges, 'getProductStockBadges');

  await fillFields({ 'Name or SKU': 't' });

  expect(getBadges).not.toHaveBeenCalled();
});

test('clears a search without matches', async () => {
  await renderList(createStore('Linen Tote'));
  await fillFields({ 'Name or SKU': 'teapot' });

  await pressButton('Clear filters');

  expect(await screen.findByText('Linen Tote')).toBeOnTheScreen();
});

test('filters by a category that the sheet’s search finds', async () => {
  const store = createStore('Linen Tote');
  const home = store.addCategory({ name: 'Home' });
  const kitchen = store.addCategory({ name: 'Kitchen', parentId: home.id });
  store.addProduct({ name: 'Oak Board', categoryIds: [kitchen.id] });
  const { user } = await renderList(store);
  await screen.findByText('Linen Tote');

  await pressButton('Category: All');
  await fillFields({ 'Search categories': 'kit' });
  await user.press(await screen.findByRole('radio', { name: 'Kitchen' }));

  await waitForRemoval('Linen Tote');
  expect(screen.getByText('Oak Board')).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  await renderList(createStore(...Array.from({ length: 21 }, (_, index) => `Item ${index}`)));
  await screen.findByText('Item 20');

  await scrollToListEnd();
  await waitForRequests();
  await scrollToListEnd();

  expect(await screen.findByText('Item 0')).toBeOnTheScreen();
});

test('loads thumbnails and no full image', async () => {
  const store = new FakeStore();
  const imageIds = [store.addImage().id, store.addImage().id];
  store.addProduct({ imageIds });

  await renderList(store);

  await screen.findByTestId('thumbnail');
  expect(screen.UNSAFE_getAllByType(Image).map(image => image.props.source.uri)).toEqual([
    serializeImage(store, imageIds[0]!).thumbnailUrl,
  ]);
});

test('shows the name, price and photo of an opened row before the response', async () => {
  const store = new FakeStore();
  store.addProduct({ name: 'Linen Tote', imageIds: [store.addImage().id] });
  store.faults.add({ kind: 'hold', route: '/products/:id' });
  await renderList(store);

  await pressButton(/Linen Tote/);

  expect(screen.getByRole('heading', { name: 'Linen Tote' })).toBeOnTheScreen();
  expect(screen.getByText('$24.00')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

test('disables Add product while offline, and says why', async () => {
  const { setOffline } = await renderList(createStore('Linen Tote'));
  await screen.findByText('Linen Tote');

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'Add product' })).toBeDisabled();
  expect(screen.getByText('You can’t make changes while offline')).toBeOnTheScreen();
});
