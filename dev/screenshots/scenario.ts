import type { Page } from '@playwright/test';

import type { StackRoute } from '../fake-platform/createNavigationState';
import type { FakeStore, Fault } from '../fake-store';
import type { PhoneLaunchOptions } from '../preview/phoneLaunchOptions';

export interface ScenarioContext {
  page: Page;
  /** The current store, or the main demo store on a fresh install. */
  store: FakeStore;
  /** Waits until every request has finished, except those that a fault holds. */
  waitForRequests(): Promise<void>;
  setOffline(isOffline: boolean): Promise<void>;
}

/** One state of one screen. A file in scenarios/ exports an array of these as `scenarios`. */
export interface Scenario extends Partial<Omit<PhoneLaunchOptions, 'routes'>> {
  /** Unique within its file, in kebab case. */
  name: string;
  /** Runs before the app starts, on freshly reset demo data. */
  prepareStore?: (store: FakeStore) => void;
  /** The screens above the Dashboard when the app starts. */
  routes?: StackRoute[] | ((store: FakeStore) => StackRoute[]);
  faults?: Fault[];
  runSteps?: (context: ScenarioContext) => Promise<void>;
  /** Replaces the phone's height, to show a long screen whole. */
  height?: number;
}
