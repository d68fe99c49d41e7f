const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** Exact for a store in UTC, the fake store's default. */
export function getDateDaysAgo(dayCount: number): Date {
  return new Date(Date.now() - dayCount * MS_PER_DAY);
}
