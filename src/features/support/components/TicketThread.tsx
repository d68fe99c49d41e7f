import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Query } from '../../../core/cache/useCachedQuery';
import { useIsOffline } from '../../../core/session/storeSession.context';
import { Banner } from '../../../ui/components/Banner';
import { spacing } from '../../../ui/tokens';
import { ConnectionBanners } from '../../connection/components/ConnectionBanners';
import { ErrorBanner } from '../../connection/components/ErrorBanner';
import type { OrderSummary } from '../../orders/orders.schema';
import type { Ticket } from '../support.schema';
import { useMarkTicketRead } from '../useMarkTicketRead';
import { useTicketReplies } from '../useTicketReplies';
import type { TicketStatusChange } from '../useTicketStatusChange';
import { MessageList } from './MessageList';
import { ReplyBox } from './ReplyBox';

interface TicketThreadProps {
  ticket: Ticket;
  query: Query<Ticket>;
  statusChange: TicketStatusChange;
  onOpenOrder: (order: OrderSummary) => void;
}

export function TicketThread({
  ticket,
  query,
  statusChange,
  onOpenOrder,
}: TicketThreadProps): ReactElement {
  const insets = useSafeAreaInsets();
  const replies = useTicketReplies(ticket);
  useMarkTicketRead(ticket);

  // While the store is offline or failing, the connection banner already names the cause.
  const isCauseShown = useIsOffline() || query.error !== null;
  const statusError = isCauseShown ? null : statusChange.error;
  const replyError = isCauseShown ? null : replies.error;

  return (
    // The negative offset lets the keyboard cover the reply box's safe-area padding.
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-insets.bottom}
      style={styles.page}
    >
      {/* Outside the list, because a long thread opens with its top scrolled out of view. */}
      <View style={styles.banners}>
        <ConnectionBanners query={query} />
        <ErrorBanner error={statusError} onRetry={statusChange.toggleStatus} />
        {ticket.status === 'closed' && (
          <Banner
            tone="neutral"
            icon="checkmark-done-outline"
            title="Closed. It reopens if the customer writes again."
          />
        )}
        {/* An empty last child turns the gap into a bottom margin that exists only under a banner. */}
        <View />
      </View>
      <MessageList ticket={ticket} query={query} replies={replies} onOpenOrder={onOpenOrder} />
      <ReplyBox
        ticketId={ticket.id}
        canSend={replies.canSend}
        onSend={replies.sendReply}
        notice={<ErrorBanner error={replyError} />}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  banners: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
