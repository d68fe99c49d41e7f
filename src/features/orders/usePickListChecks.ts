import { useCallback } from 'react';
import { createStore, useStore } from 'zustand';

import { createSessionValue } from '../../core/session/createSessionValue';
import { toggleValues } from '../../core/toggleValues';
import { isItemChecked, listCheckKeys, type IdentifiedPickListItem } from './pickList.rules';

interface PickListChecks {
  isChecked: (item: IdentifiedPickListItem) => boolean;
  toggleCheck: (item: IdentifiedPickListItem) => void;
  clearChecks: () => void;
}

const useChecksStore = createSessionValue(() =>
  createStore<{ checkedKeys: ReadonlySet<string> }>(() => ({ checkedKeys: new Set() })),
);

/** The pick list's check marks, which stay in memory until the app quits or the store changes. */
export function usePickListChecks(): PickListChecks {
  const checksStore = useChecksStore();
  const checkedKeys = useStore(checksStore, state => state.checkedKeys);

  const toggleCheck = useCallback(
    (item: IdentifiedPickListItem) =>
      checksStore.setState(state => ({
        checkedKeys: toggleValues(state.checkedKeys, listCheckKeys(item)),
      })),
    [checksStore],
  );

  return {
    isChecked: item => isItemChecked(item, checkedKeys),
    toggleCheck,
    clearChecks: () => checksStore.setState({ checkedKeys: new Set() }),
  };
}
