import type { InitialState } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { PlatformServices } from '../core/platform/platformServices';
import { PlatformServicesContext } from '../core/platform/platformServices.context';
import { RootNavigator } from '../navigation/RootNavigator';
import { useConnections } from '../stores/connections.context';
import { ToastProvider } from '../ui/components/Toast';
import { useTheme } from '../ui/useTheme';
import { ConnectionsProvider } from './ConnectionsProvider';
import { RecoveryScreen } from './RecoveryScreen';
import { StoreSessionProvider } from './StoreSessionProvider';

interface AppProps {
  platformServices: PlatformServices;
  /** The stack that opens for the store that is current at launch. The default is the Dashboard. */
  initialNavigationState?: InitialState;
}

export function App({ platformServices, initialNavigationState }: AppProps): ReactElement {
  const { scheme, colors } = useTheme();

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <KeyboardProvider>
          <PlatformServicesContext value={platformServices}>
            <ErrorBoundary FallbackComponent={RecoveryScreen}>
              <ConnectionsProvider>
                <ToastProvider>
                  <CurrentStoreApp initialNavigationState={initialNavigationState} />
                </ToastProvider>
              </ConnectionsProvider>
            </ErrorBoundary>
          </PlatformServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** The `key` discards the previous store's client, cache and navigation stack on a switch. */
function CurrentStoreApp({
  initialNavigationState,
}: Pick<AppProps, 'initialNavigationState'>): ReactElement {
  const store = useConnections(state => state.stores.find(({ id }) => id === state.currentStoreId));
  const [launchStoreId] = useState(store?.id);

  if (store === undefined) return <RootNavigator hasStore={false} />;

  return (
    <StoreSessionProvider key={store.id} store={store}>
      <RootNavigator
        hasStore
        initialState={store.id === launchStoreId ? initialNavigationState : undefined}
      />
    </StoreSessionProvider>
  );
}
