import type { CurrencyFormat, StoreInfo } from '../../../src/core/api/storeInfo.schema';

const TEST_CONNECTION_KEY = 'tsk_test_0000000000000000000000000000Ab12';

export interface StoreSettings {
  storeName: string;
  /** Without a trailing slash; can include a subdirectory. */
  baseUrl: string;
  connectionKey: string;
  /** An IANA name, or a fixed offset such as `+05:30`. */
  timeZone: string;
  currency: CurrencyFormat;
  maxUploadBytes: number | null;
  isStockManagementEnabled: boolean;
  customOrderStatuses: StoreInfo['orderStatuses'];
}

const USD_FORMAT: CurrencyFormat = {
  code: 'USD',
  symbol: '$',
  position: 'left',
  decimals: 2,
  decimalSeparator: '.',
  thousandSeparator: ',',
};

export function createStoreSettings(overrides: Partial<StoreSettings>): StoreSettings {
  return {
    storeName: 'Test Store',
    baseUrl: 'https://shop.example',
    connectionKey: TEST_CONNECTION_KEY,
    timeZone: 'UTC',
    currency: { ...USD_FORMAT },
    maxUploadBytes: 8 * 1024 * 1024,
    isStockManagementEnabled: true,
    customOrderStatuses: [],
    ...overrides,
  };
}
