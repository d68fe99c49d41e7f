import { useState, type ReactElement } from 'react';

import { useSummaryUntilLoaded } from '../../core/cache/useSummaryUntilLoaded';
import { QueryScrollView } from '../../features/connection/components/QueryScrollView';
import { useOfflineReason } from '../../features/connection/useOfflineReason';
import { CustomerCard } from '../../features/orders/components/CustomerCard';
import { NoteSheet } from '../../features/orders/components/NoteSheet';
import { OrderActionBar } from '../../features/orders/components/OrderActionBar';
import { OrderAddressesSection } from '../../features/orders/components/OrderAddressesSection';
import { OrderHeader } from '../../features/orders/components/OrderHeader';
import { OrderItemsSection } from '../../features/orders/components/OrderItemsSection';
import { OrderMenu } from '../../features/orders/components/OrderMenu';
import { OrderNotesSection } from '../../features/orders/components/OrderNotesSection';
import { OrderPaymentSection } from '../../features/orders/components/OrderPaymentSection';
import { OrderSkeleton } from '../../features/orders/components/OrderSkeleton';
import { OrderTrackingSection } from '../../features/orders/components/OrderTrackingSection';
import { TrackingSheet } from '../../features/orders/components/TrackingSheet';
import { getLockedReason } from '../../features/orders/orders.labels';
import { useOrder } from '../../features/orders/useOrder';
import { useOrderNotes } from '../../features/orders/useOrderNotes';
import { useOrderStatusChange } from '../../features/orders/useOrderStatusChange';
import type { RootScreenProps } from '../../navigation/root.routes';
import { Banner } from '../../ui/components/Banner';
import { IconButton } from '../../ui/components/IconButton';
import { useHeaderOptions } from '../../ui/components/useHeaderOptions';

export function OrderDetailScreen({
  navigation,
  route,
}: RootScreenProps<'OrderDetail'>): ReactElement {
  const { orderId } = route.params;
  const query = useOrder(orderId);
  const summary = useSummaryUntilLoaded(route.params.summary, query);
  const notesQuery = useOrderNotes(orderId);
  const statusFlow = useOrderStatusChange(orderId, query.data?.status);
  const offlineReason = useOfflineReason();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isNoteSheetVisible, setIsNoteSheetVisible] = useState(false);

  const knownOrder = query.data ?? summary;
  const disabledReason = (knownOrder && getLockedReason(knownOrder)) ?? offlineReason;
  const isEditable = disabledReason === null;
  const openNoteSheet = (): void => setIsNoteSheetVisible(true);

  useHeaderOptions({
    title: knownOrder ? `Order #${knownOrder.number}` : 'Order',
    action: query.data && (
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel="More actions"
        onPress={() => setIsMenuVisible(true)}
      />
    ),
  });

  function openPayment(paymentId: string): void {
    navigation.navigate('PaymentDetail', { paymentId }, { pop: true });
  }

  return (
    <>
      <QueryScrollView
        query={query}
        header={knownOrder && <OrderHeader order={knownOrder} />}
        skeleton={<OrderSkeleton summary={summary} />}
      >
        {order => (
          <>
            <CustomerCard customer={order.customer} />
            {order.customerNote !== null && (
              <Banner
                tone="warning"
                icon="chatbox-ellipses-outline"
                title={`“${order.customerNote}”`}
              />
            )}
            <OrderItemsSection order={order} />
            <OrderTrackingSection
              order={order}
              isEditable={isEditable}
              onEdit={() => statusFlow.trackingForm.open(order)}
            />
            <OrderPaymentSection order={order} onOpenPayment={openPayment} />
            <OrderAddressesSection order={order} />
            <OrderNotesSection
              order={order}
              query={notesQuery}
              isEditable={isEditable}
              onAddNote={openNoteSheet}
            />
            <OrderMenu
              order={order}
              isVisible={isMenuVisible}
              disabledReason={disabledReason}
              onAddNote={openNoteSheet}
              onClose={() => setIsMenuVisible(false)}
            />
          </>
        )}
      </QueryScrollView>
      {knownOrder && (
        <OrderActionBar order={knownOrder} flow={statusFlow} disabledReason={disabledReason} />
      )}
      {statusFlow.confirmationDialog}
      <TrackingSheet flow={statusFlow} />
      <NoteSheet
        orderId={orderId}
        customerEmail={query.data?.customer.email}
        isVisible={isNoteSheetVisible}
        onClose={() => setIsNoteSheetVisible(false)}
      />
    </>
  );
}
