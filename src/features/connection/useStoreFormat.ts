import { formatMoney } from '../../core/format/formatMoney';
import { formatStoreDay, formatStoreTime, getStoreToday } from '../../core/format/formatStoreDate';
import { useStoreInfo } from '../../core/session/storeSession.context';
import { useCurrentStore } from '../../stores/connections.context';

export interface StoreFormat {
  /** Pass an order's or a payment's `currencyCode`, which can differ from the store's. */
  formatMoney: (amount: string, currencyCode?: string) => string;
  /** "Today", "Yesterday", "Friday", "Jan 3" or "Dec 12, 2026", on the store's calendar. */
  formatDay: (timestamp: string) => string;
  /** "Today at 2:06 PM" */
  formatDayAndTime: (timestamp: string) => string;
}

/** Formatters bound to the current store's currency and calendar. */
export function useStoreFormat(): StoreFormat {
  const { currency } = useCurrentStore();
  const serverTime = useStoreInfo()?.serverTime;

  function formatDay(timestamp: string): string {
    return formatStoreDay(timestamp, getStoreToday(serverTime ?? timestamp));
  }

  return {
    formatMoney: (amount, currencyCode) => formatMoney(amount, currency, currencyCode),
    formatDay,
    formatDayAndTime: timestamp => `${formatDay(timestamp)} at ${formatStoreTime(timestamp)}`,
  };
}
