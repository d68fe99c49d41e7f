import type { Scenario } from './scenario';

type ScreenScenario = Pick<Scenario, 'name' | 'routes'>;

/** The states of any screen that loads data. */
export function createLoadStateScenarios({ name, routes }: ScreenScenario): Scenario[] {
  return [
    { name, routes },
    { name: `${name}-awkward`, routes, savedStoreNames: ['awkward'] },
    { name: `${name}-loading`, routes, faults: [{ kind: 'hold' }] },
    { name: `${name}-error`, routes, faults: [{ kind: 'serverError' }] },
    { name: `${name}-offline`, routes, runSteps: ({ setOffline }) => setOffline(true) },
    { name: `${name}-offline-without-data`, routes, isOffline: true },
  ];
}

/** The load states, and the screen in a store that has no records. */
export function createListStateScenarios({ name, routes }: ScreenScenario): Scenario[] {
  return [
    ...createLoadStateScenarios({ name, routes }),
    { name: `${name}-empty`, routes, savedStoreNames: ['empty'] },
  ];
}
