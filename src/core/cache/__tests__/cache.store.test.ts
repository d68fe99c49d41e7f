import { createCacheStore, MAX_ENTRY_AGE_MS, MAX_ENTRY_COUNT } from '../cache.store';

afterEach(() => jest.restoreAllMocks());

test('evicts the oldest entry past the entry limit', () => {
  const { getState } = createCacheStore();

  for (let index = 0; index <= MAX_ENTRY_COUNT; index += 1) getState().writeData(`key${index}`, 1);

  expect(getState().entries.size).toBe(MAX_ENTRY_COUNT);
  expect(getState().entries.has('key0')).toBe(false);
});

test('invalidate marks every entry stale except the one that it writes', () => {
  const { getState } = createCacheStore();
  getState().writeData('list', []);
  getState().writeData('detail', 'old');

  getState().invalidate(cache => cache.writeData('detail', 'new'));

  expect(Object.fromEntries(getState().entries)).toMatchObject({
    list: { isStale: true },
    detail: { isStale: false, data: 'new' },
  });
});

test('updateData does not create an entry', () => {
  const { getState } = createCacheStore();

  getState().updateData('missing', () => 'data');

  expect(getState().entries.size).toBe(0);
});

test('removeExpiredEntries removes only entries older than the age limit', () => {
  const { getState } = createCacheStore();
  const now = jest.spyOn(Date, 'now').mockReturnValue(0);
  getState().writeData('expired', 1);
  now.mockReturnValue(MAX_ENTRY_AGE_MS + 1);
  getState().writeData('recent', 2);

  getState().removeExpiredEntries();

  expect([...getState().entries.keys()]).toEqual(['recent']);
});
