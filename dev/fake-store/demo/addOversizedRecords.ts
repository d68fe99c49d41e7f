import type { FakeStore } from '../FakeStore';
import { HOUR_MS } from '../shared/time';
import { findByName } from './fixture.schema';

const COLORS = 'Navy Sage Rust Flax Chalk Ink Moss Plum Sand Slate'.split(' ');
const SIZES = 'XXS XS S M L XL 2XL 3XL 4XL 5XL'.split(' ');
const MESSAGE_COUNT = 500;

/** Adds the records of the awkward store that are too repetitive for a JSON fixture. */
export function addOversizedRecords(store: FakeStore): FakeStore {
  const shirt = findByName(store.products, 'Shirt with 100 variations');
  for (const color of COLORS) {
    SIZES.forEach((size, sizeIndex) => {
      store.addVariation(shirt, {
        attributes: [
          { label: 'Color', value: color },
          { label: 'Size', value: size },
        ],
        sku: `SHIRT-${color}-${size}`.toUpperCase(),
        regularPrice: String(60 + 2 * sizeIndex),
        stockQuantity: (shirt.variations.length * 7) % 23,
      });
    });
  }

  store.addTicket({
    subject: `A conversation of ${MESSAGE_COUNT} messages`,
    customerName: '',
    customerEmail: 'guest@example.com',
    unread: false,
    messages: Array.from({ length: MESSAGE_COUNT }, (_, index) => ({
      author: index % 2 === 0 ? 'customer' : 'store',
      body: `Message ${index + 1}.${' There is one more thing to add.'.repeat(index % 4)}`,
      createdAt: new Date(Date.now() - (MESSAGE_COUNT - index) * HOUR_MS),
    })),
  });
  return store;
}
