import type { Period } from '../../core/api/common.schema';
import type { PaymentStatus } from './payments.schema';

export const paymentsCacheKeys = {
  list: (status?: PaymentStatus, period?: Period): string =>
    `payments/list/${status ?? 'all'}/${period ?? 'all'}`,
  detail: (paymentId: string): string => `payments/detail/${paymentId}`,
};
