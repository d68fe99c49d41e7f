import type { ReactElement } from 'react';

import { SavedStoreRow } from '../../features/connection/components/SavedStoreRow';
import { useRemoveStore } from '../../features/connection/useRemoveStore';
import type { RootScreenProps } from '../../navigation/root.routes';
import { useConnections, useCurrentStore } from '../../stores/connections.context';
import { ActionBar } from '../../ui/components/ActionBar';
import { Button } from '../../ui/components/Button';
import { FormLayout } from '../../ui/components/FormLayout';
import { PageTitle } from '../../ui/components/PageTitle';

export function StoreSwitcherScreen({
  navigation,
}: RootScreenProps<'StoreSwitcher'>): ReactElement {
  const currentStoreId = useCurrentStore().id;
  const stores = useConnections(state => state.stores);
  const selectStore = useConnections(state => state.selectStore);
  const { removeStore, confirmationDialog } = useRemoveStore();

  return (
    <FormLayout
      footer={
        <ActionBar
          primaryAction={
            <Button
              label="Add a store"
              icon="add"
              onPress={() => navigation.navigate('AddStore')}
            />
          }
        />
      }
    >
      <PageTitle title="Your stores" />
      {stores.map(store => (
        <SavedStoreRow
          key={store.id}
          store={store}
          isCurrent={store.id === currentStoreId}
          onSelect={() =>
            store.id === currentStoreId ? navigation.popToTop() : selectStore(store.id)
          }
          onRemove={() => removeStore(store, 'Remove')}
        />
      ))}
      {confirmationDialog}
    </FormLayout>
  );
}
