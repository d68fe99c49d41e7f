export { FakeStore } from './FakeStore';
export type { Fault } from './faults/fault.schema';
export { startFakeServer, type FakeServer } from './startFakeServer';
