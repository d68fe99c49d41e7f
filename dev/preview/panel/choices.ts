import type { Fault } from '../../fake-store/faults/fault.schema';
import type { DemoStoreName } from '../phoneLaunchOptions';
import type { PhoneWidth } from '../phoneSizes';

/** The first choice is the default. */
type Choices<Fields> = [Fields & { label: string }, ...(Fields & { label: string })[]];

export const INSTALL_CHOICES: Choices<{ savedStoreNames: DemoStoreName[] }> = [
  { label: 'Demo store', savedStoreNames: ['main'] },
  { label: 'Fresh install', savedStoreNames: [] },
  { label: 'Second store', savedStoreNames: ['main', 'second'] },
  { label: 'Empty store', savedStoreNames: ['empty'] },
  { label: 'Awkward store', savedStoreNames: ['awkward'] },
];

export const FAULT_CHOICES: Choices<{ faults: Fault[] }> = [
  { label: 'None', faults: [] },
  { label: '2 s delay', faults: [{ kind: 'delay', durationMs: 2_000 }] },
  { label: 'Delay past 15 s', faults: [{ kind: 'delay', durationMs: 16_000 }] },
  { label: '401', faults: [{ kind: 'keyRejected' }] },
  { label: '404', faults: [{ kind: 'pluginMissing' }] },
  { label: '500', faults: [{ kind: 'serverError' }] },
  { label: 'Duplicate SKU', faults: [{ kind: 'duplicateSku' }] },
];

export const THEME_CHOICES: Choices<{ colorScheme: string }> = [
  { label: 'System', colorScheme: 'light dark' },
  { label: 'Light', colorScheme: 'light' },
  { label: 'Dark', colorScheme: 'dark' },
];

export const WIDTH_CHOICES: Choices<{ width: PhoneWidth }> = [
  { label: 'Regular 390', width: 390 },
  { label: 'Small 320', width: 320 },
  { label: 'Large 430', width: 430 },
];
