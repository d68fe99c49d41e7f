import { act, screen } from '@testing-library/react-native';
import { AppState, BackHandler, type AppStateStatus } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const backListeners = new Set<BackListener>();
const appStateListeners = new Set<(state: AppStateStatus) => void>();

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

/** React Native's Jest mocks discard these listeners, so this records them for the functions below. */
export function installSystemEvents(): void {
  AppState.currentState = 'active';
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((type, listener) =>
      addListener(type === 'change' ? appStateListeners : new Set(), listener),
    );
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_type, listener) => addListener(backListeners, listener));
}

/** Presses Android's Back button, which closes the top sheet or dialog before it leaves a screen. */
export async function goBack(): Promise<void> {
  const topModal = screen.UNSAFE_root.findAll(({ type }) => String(type) === 'Modal').at(-1);
  await act(async () => {
    if (topModal) {
      topModal.props.onRequestClose();
    } else {
      const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
      [...backListeners].reverse().some(listener => listener(event));
    }
  });
}

async function setAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach(listener => listener(state)));
}

/** On iOS, a permission prompt or Control Centre makes the app inactive while it is shown. */
export async function interruptApp(): Promise<void> {
  await setAppState('inactive');
  await setAppState('active');
}

export function moveAppToBackground(): Promise<void> {
  return setAppState('background');
}

export function moveAppToForeground(): Promise<void> {
  return setAppState('active');
}
