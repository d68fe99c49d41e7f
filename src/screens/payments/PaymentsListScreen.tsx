import { useCallback, useState, type ReactElement } from 'react';

import type { Period } from '../../core/api/common.schema';
import { periodOptions } from '../../core/format/periodLabels';
import { QueryList } from '../../features/connection/components/QueryList';
import { useStoreFormat } from '../../features/connection/useStoreFormat';
import { PaymentRow } from '../../features/payments/components/PaymentRow';
import { paymentStatusBadges } from '../../features/payments/payments.labels';
import {
  paymentStatusSchema,
  type Payment,
  type PaymentStatus,
} from '../../features/payments/payments.schema';
import { usePaymentList } from '../../features/payments/usePaymentList';
import type { RootScreenProps } from '../../navigation/root.routes';
import { ChipRow } from '../../ui/components/ChipRow';
import { MenuChip } from '../../ui/components/MenuChip';
import { PageTitle } from '../../ui/components/PageTitle';

const statusOptions = [
  { value: undefined, label: 'All' },
  ...paymentStatusSchema.options.map(value => ({ value, label: paymentStatusBadges[value].label })),
];

const paymentPeriodOptions = [...periodOptions, { value: undefined, label: 'All time' }];

export function PaymentsListScreen({ navigation }: RootScreenProps<'PaymentsList'>): ReactElement {
  const { formatDay } = useStoreFormat();
  const [status, setStatus] = useState<PaymentStatus>();
  // All time at first, so that the list holds every payment that the Dashboard counts as pending.
  const [period, setPeriod] = useState<Period>();
  const query = usePaymentList(status, period);

  const openPayment = useCallback(
    (summary: Payment) => navigation.navigate('PaymentDetail', { paymentId: summary.id, summary }),
    [navigation],
  );

  function clearFilters(): void {
    setStatus(undefined);
    setPeriod(undefined);
  }

  return (
    <QueryList
      query={query}
      title={
        <PageTitle
          title="Payments"
          action={
            <MenuChip
              title="Period"
              options={paymentPeriodOptions}
              value={period}
              onChange={setPeriod}
            />
          }
        />
      }
      filters={<ChipRow options={statusOptions} value={status} onChange={setStatus} />}
      renderRow={payment => <PaymentRow payment={payment} onPress={openPayment} />}
      getGroupLabel={payment => formatDay(payment.createdAt)}
      emptyState={{
        icon: 'card-outline',
        title: 'No payments in this period',
        detail: 'A payment appears here when a customer checks out.',
        action: period && { label: 'Show all time', onPress: clearFilters },
      }}
      onClearFilters={status && clearFilters}
    />
  );
}
