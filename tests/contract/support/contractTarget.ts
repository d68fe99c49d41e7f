import type { CurrencyFormat } from '../../../src/core/api/storeInfo.schema';

export const CUSTOM_ORDER_STATUS = { slug: 'awaiting-pickup', label: 'Ready to collect' };

export interface ContractSettings {
  /** An IANA name, or a fixed offset such as `+05:30`. */
  timeZone?: string;
  currency?: Pick<CurrencyFormat, 'code' | 'decimals'>;
  /** Registers `CUSTOM_ORDER_STATUS`. */
  hasCustomOrderStatus?: boolean;
}

interface ContractMail {
  to: string;
  subject: string;
  body: string;
}

/** What the harness needs from a server, whether the fake or a real store. */
export interface ContractTarget {
  start(): Promise<{ baseUrl: string; connectionKey: string }>;
  stop(): Promise<void>;
  listMail(): Promise<ContractMail[]>;
  clearMail(): Promise<void>;
  /** Returns a function that restores the previous settings. */
  applySettings(settings: ContractSettings): Promise<() => Promise<void>>;
}
