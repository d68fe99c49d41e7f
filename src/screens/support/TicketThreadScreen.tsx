import type { ReactElement } from 'react';

import { useSummaryUntilLoaded } from '../../core/cache/useSummaryUntilLoaded';
import { QueryScrollView } from '../../features/connection/components/QueryScrollView';
import type { OrderSummary } from '../../features/orders/orders.schema';
import { TicketHeading } from '../../features/support/components/ThreadHeader';
import { ThreadSkeleton } from '../../features/support/components/ThreadSkeleton';
import { TicketStatusButton } from '../../features/support/components/TicketStatusButton';
import { TicketThread } from '../../features/support/components/TicketThread';
import { getCustomerLabel } from '../../features/support/support.rules';
import { useTicket } from '../../features/support/useTicket';
import { useTicketStatusChange } from '../../features/support/useTicketStatusChange';
import type { RootScreenProps } from '../../navigation/root.routes';
import { useHeaderOptions } from '../../ui/components/useHeaderOptions';

export function TicketThreadScreen({
  navigation,
  route,
}: RootScreenProps<'TicketThread'>): ReactElement {
  const { ticketId } = route.params;
  const query = useTicket(ticketId);
  const summary = useSummaryUntilLoaded(route.params.summary, query);
  const ticket = query.data;
  const statusChange = useTicketStatusChange(ticketId, ticket?.status);
  const knownSummary = ticket ?? summary;

  useHeaderOptions({
    title: knownSummary && getCustomerLabel(knownSummary),
    action: ticket && <TicketStatusButton status={ticket.status} statusChange={statusChange} />,
  });

  function openOrder(order: OrderSummary): void {
    navigation.navigate('OrderDetail', { orderId: order.id, summary: order });
  }

  if (ticket === undefined) {
    return (
      <QueryScrollView
        query={query}
        header={summary && <TicketHeading ticket={summary} />}
        skeleton={<ThreadSkeleton />}
      >
        {() => null}
      </QueryScrollView>
    );
  }

  return (
    <TicketThread
      ticket={ticket}
      query={query}
      statusChange={statusChange}
      onOpenOrder={openOrder}
    />
  );
}
