import { matchesSearch, splitSearchTerms } from '../shared/search';
import type { OrderRecord } from './order.record';

type OrderPredicate = (order: OrderRecord) => boolean;

/** Returns a predicate for each reading of the search, the most likely first. */
function createPredicates(orders: OrderRecord[], text: string): OrderPredicate[] {
  const getEmail = (order: OrderRecord): string => order.customer.email?.toLowerCase() ?? '';
  const email = /[^\s<>:"(]*@[^\s<>")]*/.exec(text)?.[0];
  if (email) {
    return [order => getEmail(order).startsWith(email), order => getEmail(order).includes(email)];
  }

  const hasNumber: OrderPredicate = order =>
    [order.number.toLowerCase(), String(order.id)].includes(text);
  if (orders.some(hasNumber)) return [hasNumber];

  const predicates: OrderPredicate[] = [
    ({ customer, shipping }) =>
      matchesSearch(text, [customer.name]) || matchesSearch(text, [shipping?.name ?? null]),
    order => getEmail(order).includes(text),
  ];
  return /\d/.test(text) ? predicates.reverse() : predicates;
}

/** The first reading of `search` that has a result with `status` is the answer. */
export function findOrders(
  orders: OrderRecord[],
  { status, search }: { status?: string; search: string },
): OrderRecord[] {
  const candidates = orders.filter(order => !status || order.status === status);
  const text = splitSearchTerms(search)
    .join(' ')
    .replace(/^[# ]+/, '');
  if (text === '') return candidates;

  const predicate = createPredicates(orders, text).find(isMatch => candidates.some(isMatch));
  return predicate ? candidates.filter(predicate) : [];
}
