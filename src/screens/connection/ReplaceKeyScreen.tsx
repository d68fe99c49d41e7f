import type { ReactElement } from 'react';

import { ConnectForm } from '../../features/connection/components/ConnectForm';
import { getDisplayAddress } from '../../features/connection/storeAddress';
import type { RootScreenProps } from '../../navigation/root.routes';
import { useCurrentStore } from '../../stores/connections.context';
import { AppText } from '../../ui/components/AppText';
import { PageTitle } from '../../ui/components/PageTitle';
import { useToast } from '../../ui/components/Toast';

export function ReplaceKeyScreen({ navigation }: RootScreenProps<'ReplaceKey'>): ReactElement {
  const store = useCurrentStore();
  const showToast = useToast();

  return (
    <ConnectForm
      savedStore={store}
      introduction={
        <>
          <PageTitle title="Replace key" />
          <AppText color="textSecondary">
            {`Create a key under WooCommerce → Tillside on ${getDisplayAddress(store.baseUrl)} and paste it here. The saved key stays until the new one works.`}
          </AppText>
        </>
      }
      onConnected={() => {
        showToast('Key replaced');
        navigation.goBack();
      }}
    />
  );
}
