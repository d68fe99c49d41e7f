import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ConnectForm } from '../../features/connection/components/ConnectForm';
import { SetupSteps } from '../../features/connection/components/SetupSteps';
import type { RootScreenProps } from '../../navigation/root.routes';
import { PageTitle } from '../../ui/components/PageTitle';

export function AddStoreScreen({ navigation }: RootScreenProps<'AddStore'>): ReactElement {
  return (
    <ConnectForm
      introduction={
        <View>
          <PageTitle title="Add a store" />
          <SetupSteps />
        </View>
      }
      // Reached when the address is the current store's; another store replaces the stack.
      onConnected={() => navigation.popToTop()}
    />
  );
}
