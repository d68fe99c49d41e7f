import { isZeroAmount } from '../../core/format/formatMoney';
import type { Order } from './orders.schema';

export interface TotalRow {
  label: string;
  amount: string;
  isEmphasized?: boolean;
}

function negateAmount(amount: string): string {
  return amount.startsWith('-') ? amount.slice(1) : `-${amount}`;
}

function addDetail(label: string, detail: string | null): string {
  return detail ? `${label} (${detail})` : label;
}

function omitIfZero(row: TotalRow): TotalRow[] {
  return isZeroAmount(row.amount) ? [] : [row];
}

/** The rows above Total add up to it. A refund follows it, as WooCommerce's total ignores refunds. */
export function listTotalRows(order: Order): TotalRow[] {
  return [
    { label: 'Subtotal', amount: order.subtotal },
    {
      label: addDetail('Discount', order.couponCodes.join(', ')),
      amount: negateAmount(order.discountTotal),
    },
    ...order.fees.map(fee => ({ label: fee.name || 'Fee', amount: fee.total })),
    { label: addDetail('Shipping', order.shippingMethod), amount: order.shippingTotal },
    { label: 'Tax', amount: order.taxTotal },
    ...omitIfZero({ label: 'Rounding', amount: order.roundingAdjustment }),
    { label: 'Total', amount: order.total, isEmphasized: true },
    ...omitIfZero({ label: 'Refunded', amount: negateAmount(order.refundedTotal) }),
  ];
}
