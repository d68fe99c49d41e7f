import { appendPage, replaceFirstPage, reuseUnchangedItems } from '../mergePages';

function createPage(ids: number[], nextCursor: string | null) {
  return { items: ids.map(id => ({ id })), nextCursor };
}

test('appendPage skips items that are already loaded', () => {
  const list = appendPage(createPage([5, 4], 'a'), createPage([4, 3], 'b'));

  expect(list).toEqual(createPage([5, 4, 3], 'b'));
});

test('replaceFirstPage keeps the later items and their cursor', () => {
  const list = replaceFirstPage(createPage([5, 4, 3, 2], 'late'), createPage([6, 5], 'early'));

  expect(list).toEqual(createPage([6, 5, 4, 3, 2], 'late'));
});

test('replaceFirstPage drops an item that left the first page', () => {
  const list = replaceFirstPage(createPage([5, 4, 3, 2], 'late'), createPage([5, 3], 'early'));

  expect(list).toEqual(createPage([5, 3, 2], 'late'));
});

test('replaceFirstPage drops the later items when the pages do not overlap', () => {
  const list = replaceFirstPage(createPage([5, 4, 3], 'late'), createPage([9, 8], 'early'));

  expect(list).toEqual(createPage([9, 8], 'early'));
});

test('replaceFirstPage drops the later items when the first page is the last', () => {
  const list = replaceFirstPage(createPage([5, 4, 3], 'late'), createPage([5], null));

  expect(list).toEqual(createPage([5], null));
});

test('reuseUnchangedItems keeps the identity of an equal item', () => {
  const previousItem = { id: 1, total: '5.00' };

  const list = reuseUnchangedItems([previousItem], {
    items: [{ ...previousItem }],
    nextCursor: null,
  });

  expect(list.items[0]).toBe(previousItem);
});

test('reuseUnchangedItems takes the new copy of a changed item', () => {
  const changedItem = { id: 1, total: '6.00' };

  const list = reuseUnchangedItems([{ id: 1, total: '5.00' }], {
    items: [changedItem],
    nextCursor: null,
  });

  expect(list.items[0]).toBe(changedItem);
});
