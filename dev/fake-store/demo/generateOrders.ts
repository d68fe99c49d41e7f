import { Random } from '../../benchmark/seeder/Random';
import { DEMO_HOUR } from './demoClock';
import type { OrderFixture, StoreFixture } from './fixture.schema';

/** The relative order volume of each hour from midnight. */
const HOUR_WEIGHTS = [1, 0, 0, 0, 0, 1, 2, 4, 6, 8, 9, 9, 9, 7, 6, 5, 5, 5, 6, 6, 5, 3, 0, 0];
/** The relative order volume of each day of a week that ends today. */
const DAY_FACTORS = [1.35, 1.15, 0.95, 0.8, 0.75, 0.9, 1.1];
const DAILY_GROWTH_RATE = 0.003;

const WEIGHTED_HOURS = HOUR_WEIGHTS.flatMap((weight, hour) => Array<number>(weight).fill(hour));

function generateTimes(random: Random, dailyOrderCount: number, daysAgo: number): string[] {
  const dayFactor = DAY_FACTORS[daysAgo % DAY_FACTORS.length] ?? 1;
  const trendFactor = (1 - DAILY_GROWTH_RATE) ** daysAgo;
  const noiseFactor = daysAgo < 2 ? 1 : 0.8 + 0.4 * random.getFraction();
  const orderCount = Math.round(dailyOrderCount * dayFactor * trendFactor * noiseFactor);

  return Array.from({ length: orderCount }, (_, index) => {
    // One order in each equal share of the day's volume keeps the hourly chart plausible.
    const position = ((index + random.getFraction()) / orderCount) * WEIGHTED_HOURS.length;
    const hour = WEIGHTED_HOURS[Math.floor(position)] ?? 0;
    return [hour, random.getInteger(0, 59)].map(part => String(part).padStart(2, '0')).join(':');
  });
}

function generateItems(random: Random, { catalog }: StoreFixture): OrderFixture['items'] {
  const weightedProducts = catalog.products.flatMap(product =>
    Array<typeof product>(product.popularity).fill(product),
  );
  const entries = Array.from({ length: random.pickValue([1, 1, 1, 2, 2, 3]) }, () => {
    const product = random.pickValue(weightedProducts);
    const { sku, regularPrice } = random.pickValue<Pick<typeof product, 'sku' | 'regularPrice'>>(
      product.variations.length > 0 ? product.variations : [product],
    );
    return [sku, Number(regularPrice) < 30 ? random.pickValue([1, 1, 1, 2, 2, 3]) : 1];
  });
  return Object.fromEntries(entries);
}

function generateStatus(random: Random, daysAgo: number, time: string): string {
  if (daysAgo === 0) return time < '08:00' ? 'completed' : 'processing';
  return random.pickWeightedKey({ completed: 93, cancelled: 3, refunded: 2, failed: 2 });
}

/** Returns the same order history for the same fixture, up to the demo hour of today. */
export function generateOrders(fixture: StoreFixture): OrderFixture[] {
  const { trade, customers, orders } = fixture;
  const random = new Random(trade.seed);
  // The customers of the fixture's own orders keep those as their latest, which tickets link to.
  const otherCustomers = customers.filter(({ name }) =>
    orders.every(order => order.customer !== name),
  );

  function generateOrder(daysAgo: number, time: string, index: number): OrderFixture {
    const recentCustomer = otherCustomers[(index + daysAgo * 11) % otherCustomers.length];
    return {
      daysAgo,
      time,
      customer: (daysAgo < 7 && recentCustomer ? recentCustomer : random.pickValue(customers)).name,
      status: generateStatus(random, daysAgo, time),
      items: generateItems(random, fixture),
      paymentMethodId: random.pickWeightedKey({ stripe: 4, paypal: 1 }),
      coupon: random.getBoolean(0.12)
        ? { code: random.pickValue(trade.couponCodes), amount: '5.00' }
        : undefined,
      fees: random.getBoolean(0.08) ? [trade.fee] : [],
      customerNote: random.getBoolean(0.1) ? random.pickValue(trade.customerNotes) : undefined,
    };
  }

  return Array.from({ length: trade.historyDayCount }, (_, daysAgo) =>
    generateTimes(random, trade.dailyOrderCount, daysAgo)
      // The last hours of today are left to the fixture's own orders, so that they head the list.
      .filter(time => daysAgo > 0 || Number.parseInt(time, 10) < DEMO_HOUR - 2)
      .map((time, index) => generateOrder(daysAgo, time, index)),
  ).flat();
}
