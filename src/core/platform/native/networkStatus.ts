import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkStatus } from '../platformServices';

// The reachability check polls a Google server, and the app may contact only the store.
// configure() removes existing listeners, so it runs once, before the first subscription.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkStatus: NetworkStatus = {
  subscribe(listener): () => void {
    // isConnected is null while the state is unknown, which must not disable edits.
    const unsubscribeFromNetInfo = NetInfo.addEventListener(state =>
      listener(state.isConnected !== false),
    );

    // iOS sends no connectivity events to an app in the background.
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        void NetInfo.refresh();
      }
    });

    return () => {
      unsubscribeFromNetInfo();
      appStateSubscription.remove();
    };
  },
};
