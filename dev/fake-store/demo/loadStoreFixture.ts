import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { FakeStore } from '../FakeStore';
import { addFixtureOrder } from './addFixtureOrder';
import { resolveRelativeTime } from './demoClock';
import { findByName, storeFixtureSchema, type StoreFixture } from './fixture.schema';
import { generateOrders } from './generateOrders';

/** Each top-level field of a fixture is a JSON file in the fixture's directory. */
function readFixture(directoryName: string): StoreFixture {
  const entries = Object.keys(storeFixtureSchema.shape).map(field => {
    const filePath = path.join(__dirname, 'fixtures', directoryName, `${field}.json`);
    return [field, JSON.parse(readFileSync(filePath, 'utf8'))];
  });
  return storeFixtureSchema.parse(Object.fromEntries(entries));
}

function addCatalog(store: FakeStore, { catalog }: StoreFixture): void {
  const getCategoryId = (name: string): number => findByName(store.categories, name).id;
  const addImages = (illustrations: string[]): number[] =>
    illustrations.map(illustration => store.addImage({ illustration }).id);

  for (const { name, parent } of catalog.categories) {
    store.addCategory({ name, parentId: parent ? getCategoryId(parent) : null });
  }
  for (const productFixture of catalog.products.toReversed()) {
    const { categories, illustrations, variations, popularity, ...fields } = productFixture;
    const product = store.addProduct({
      ...fields,
      categoryIds: categories.map(getCategoryId),
      imageIds: addImages(illustrations),
    });
    for (const { attributes, illustrations: variationImages, ...variationFields } of variations) {
      store.addVariation(product, {
        ...variationFields,
        attributes: Object.entries(attributes).map(([label, value]) => ({ label, value })),
        imageIds: addImages(variationImages),
      });
    }
  }
}

function addOrders(store: FakeStore, fixture: StoreFixture): void {
  [...generateOrders(fixture), ...fixture.orders]
    .sort((a, b) => b.daysAgo - a.daysAgo || a.time.localeCompare(b.time))
    .forEach(order => addFixtureOrder(store, fixture, order));
}

function addTickets(store: FakeStore, { tickets, customers }: StoreFixture): void {
  for (const { customer, hasOrder, messages, ...fields } of tickets) {
    const latestOrder = store.orders.findLast(order => order.customer.name === customer);
    store.addTicket({
      ...fields,
      customerName: customer,
      customerEmail: findByName(customers, customer).email ?? '',
      order: hasOrder && latestOrder ? latestOrder : null,
      messages: messages.map(({ author, body, ...relativeTime }) => ({
        author,
        body,
        createdAt: resolveRelativeTime(store, relativeTime),
      })),
    });
  }
}

export function loadStoreFixture(store: FakeStore, directoryName: string): FakeStore {
  const fixture = readFixture(directoryName);
  addCatalog(store, fixture);
  addOrders(store, fixture);
  addTickets(store, fixture);
  return store;
}
