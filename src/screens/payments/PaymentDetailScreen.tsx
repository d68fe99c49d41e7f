import type { ReactElement } from 'react';

import { QueryScrollView } from '../../features/connection/components/QueryScrollView';
import { PaymentDetails } from '../../features/payments/components/PaymentDetails';
import type { Payment } from '../../features/payments/payments.schema';
import { usePayment } from '../../features/payments/usePayment';
import type { RootScreenProps } from '../../navigation/root.routes';
import { useHeaderOptions } from '../../ui/components/useHeaderOptions';

export function PaymentDetailScreen({
  navigation,
  route,
}: RootScreenProps<'PaymentDetail'>): ReactElement {
  const { paymentId, summary } = route.params;
  const query = usePayment(paymentId, summary);
  useHeaderOptions({ title: 'Payment' });

  function openOrder({ orderId }: Payment): void {
    // `pop` returns to the order that opened this payment instead of stacking another copy.
    navigation.navigate('OrderDetail', { orderId }, { pop: true });
  }

  return (
    <QueryScrollView query={query}>
      {payment => <PaymentDetails payment={payment} onOpenOrder={() => openOrder(payment)} />}
    </QueryScrollView>
  );
}
