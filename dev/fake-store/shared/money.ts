import type { FakeStore } from '../FakeStore';

/** Rounds half away from zero to the store's decimals, as WooCommerce does. */
export function formatAmount(store: FakeStore, amount: number | string): string {
  const { decimals } = store.settings.currency;
  const scale = 10 ** decimals;
  // `toPrecision` removes binary floating-point error, so 1.005 rounds to 1.01.
  const minorUnits = Math.round(Number(Math.abs(Number(amount) * scale).toPrecision(15)));
  return ((Math.sign(Number(amount)) * minorUnits) / scale).toFixed(decimals);
}
