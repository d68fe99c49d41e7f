import type { SessionStore } from './session.store';
import { useStoreSession } from './storeSession.context';

/**
 * Returns a hook for a value that outlives screens but not the current store, such as a zustand
 * store of reply drafts. `createValue` runs once a session.
 */
export function createSessionValue<Value>(createValue: () => Value): () => Value {
  const valueBySession = new WeakMap<SessionStore, Value>();

  function getValue(sessionStore: SessionStore): Value {
    const value = valueBySession.get(sessionStore) ?? createValue();
    valueBySession.set(sessionStore, value);
    return value;
  }

  return function useSessionValue() {
    return getValue(useStoreSession().sessionStore);
  };
}
