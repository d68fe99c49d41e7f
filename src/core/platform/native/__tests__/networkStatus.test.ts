import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';
import { networkStatus } from '../networkStatus';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

// configure() runs on import, before any hook clears the mock.
const netInfoConfiguration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];

function subscribeListener() {
  const listener = jest.fn();
  const removeNetInfoListener = jest.fn();
  const removeAppStateListener = jest.fn();
  const addNetInfoListener = jest
    .mocked(NetInfo.addEventListener)
    .mockReturnValue(removeNetInfoListener);
  const addAppStateListener = jest
    .spyOn(AppState, 'addEventListener')
    .mockReturnValue({ remove: removeAppStateListener });

  return {
    listener,
    removeNetInfoListener,
    removeAppStateListener,
    unsubscribe: networkStatus.subscribe(listener),
    emitNetInfoState: (isConnected: boolean | null) =>
      addNetInfoListener.mock.lastCall?.[0]({
        isConnected,
        isInternetReachable: false,
      } as NetInfoState),
    emitAppState: (appState: AppStateStatus) => addAppStateListener.mock.lastCall?.[1](appState),
  };
}

beforeEach(() => jest.clearAllMocks());

test("disables netinfo's reachability requests", () => {
  expect(netInfoConfiguration?.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  { isConnected: true, expected: true },
  { isConnected: false, expected: false },
  { isConnected: null, expected: true },
])('reports isConnected $isConnected as $expected', ({ isConnected, expected }) => {
  const { listener, emitNetInfoState } = subscribeListener();

  emitNetInfoState(isConnected);

  expect(listener.mock.calls).toEqual([[expected]]);
});

test('refreshes the state only when the app returns to the foreground', () => {
  const { emitAppState } = subscribeListener();

  emitAppState('background');
  expect(NetInfo.refresh).not.toHaveBeenCalled();

  emitAppState('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('removes both native listeners on unsubscribe', () => {
  const { unsubscribe, removeNetInfoListener, removeAppStateListener } = subscribeListener();

  unsubscribe();

  expect(removeNetInfoListener).toHaveBeenCalledTimes(1);
  expect(removeAppStateListener).toHaveBeenCalledTimes(1);
});
