import type { ReactElement } from 'react';

import { usePlatformServices } from '../../core/platform/platformServices.context';
import { useConnections } from '../../stores/connections.context';
import type { SavedStore } from '../../stores/connections.store';
import { useToast } from '../../ui/components/Toast';
import { useConfirmation } from '../../ui/components/useConfirmation';
import { getStoreTitle } from './getStoreTitle';

interface RemoveStore {
  /** `verb` is the word on the control that the owner pressed. */
  removeStore: (store: SavedStore, verb: 'Remove' | 'Disconnect') => Promise<void>;
  confirmationDialog: ReactElement | null;
}

export function useRemoveStore(): RemoveStore {
  const { secureStorage } = usePlatformServices();
  const removeSavedStore = useConnections(state => state.removeStore);
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  const showToast = useToast();

  const removeStore: RemoveStore['removeStore'] = async (store, verb) => {
    const isConfirmed = await requestConfirmation({
      title: `${verb} ${getStoreTitle(store)}?`,
      message: 'Its key is deleted from this phone. Nothing changes in your store.',
      confirmLabel: verb,
      cancelLabel: 'Keep store',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    try {
      await secureStorage.deleteConnectionKey(store.id);
      removeSavedStore(store.id);
    } catch {
      showToast('Couldn’t delete the key. Try again.', 'alert-circle');
    }
  };

  return { removeStore, confirmationDialog };
}
