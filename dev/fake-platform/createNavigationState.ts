import type { InitialState } from '@react-navigation/native';

import type { RootStackParamList } from '../../src/navigation/root.routes';

/** A screen's name, with its `params` unless they are optional. */
export type StackRoute = {
  [Name in keyof RootStackParamList]: undefined extends RootStackParamList[Name]
    ? { name: Name; params?: RootStackParamList[Name] }
    : { name: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];

/** Returns a stack with `routes` above the Dashboard, or undefined for the app's own first screen. */
export function createNavigationState(routes?: StackRoute[]): InitialState | undefined {
  return routes && { routes: [{ name: 'Dashboard' }, ...routes] };
}
