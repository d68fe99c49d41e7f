import { FakeKeyValueStorage } from '../../../dev/fake-platform/fakeStorage';
import { CONNECTIONS_STORAGE_KEY, createConnectionsStore } from '../connections.store';
import formatVersion1 from './connections.v1.json';

function createStorage(storedText: string) {
  const storage = new FakeKeyValueStorage();
  storage.entries.set(CONNECTIONS_STORAGE_KEY, storedText);
  return storage;
}

test('opens data of format version 1 whole', async () => {
  const { getState } = await createConnectionsStore(createStorage(JSON.stringify(formatVersion1)));

  expect(getState()).toMatchObject(formatVersion1.state);
});

test('writes the format that the newest fixture has', async () => {
  const storage = createStorage(JSON.stringify(formatVersion1));
  const { getState } = await createConnectionsStore(storage);

  getState().selectStore(formatVersion1.state.currentStoreId);

  expect(JSON.parse(storage.entries.get(CONNECTIONS_STORAGE_KEY)!)).toEqual(formatVersion1);
});

test.each([
  ['truncated JSON', '{"state":{"sto'],
  ['an invalid store', '{"state":{"stores":[{}],"currentStoreId":null},"version":1}'],
])('rejects %s and leaves it unchanged', async (_description, storedText) => {
  const storage = createStorage(storedText);

  await expect(createConnectionsStore(storage)).rejects.toThrow();
  expect(storage.entries.get(CONNECTIONS_STORAGE_KEY)).toBe(storedText);
});
