import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Query } from '../../../core/cache/useCachedQuery';
import { getStoreDate } from '../../../core/format/formatStoreDate';
import { AppText } from '../../../ui/components/AppText';
import { spacing } from '../../../ui/tokens';
import { useStoreFormat } from '../../connection/useStoreFormat';
import type { OrderSummary } from '../../orders/orders.schema';
import type { PendingReply } from '../replies.store';
import type { Ticket, TicketMessage } from '../support.schema';
import type { TicketReplies } from '../useTicketReplies';
import { PendingMessage, SavedMessage } from './MessageBubble';
import { CollapsedThreadHeader, ThreadHeader } from './ThreadHeader';

type ThreadItem = TicketMessage | PendingReply;

/** New messages scroll into view when the end is within this fraction of the viewport. */
const AUTOSCROLL_THRESHOLD = 0.3;

interface MessageListProps {
  ticket: Ticket;
  query: Query<Ticket>;
  replies: TicketReplies;
  onOpenOrder: (order: OrderSummary) => void;
}

/** The thread, oldest first. It opens at its last message. */
export function MessageList({
  ticket,
  query,
  replies,
  onOpenOrder,
}: MessageListProps): ReactElement {
  const { formatDay } = useStoreFormat();
  const isAnimated = !useReducedMotion();
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [isHeaderCollapsed, setIsHeaderCollapsed] = useState(false);
  const { messages } = ticket;
  const { pendingReplies } = replies;
  const items = useMemo(() => [...messages, ...pendingReplies], [messages, pendingReplies]);

  // The owner can send a reply while scrolled back in the thread.
  const lastReplyId = pendingReplies.at(-1)?.id;
  useEffect(() => {
    if (lastReplyId !== undefined) listRef.current?.scrollToEnd({ animated: isAnimated });
  }, [lastReplyId, isAnimated]);

  function renderItem({ item, index }: { item: ThreadItem; index: number }): ReactElement {
    if (!('author' in item)) return <PendingMessage reply={item} replies={replies} />;

    const previousDate = getStoreDate(messages[index - 1]?.createdAt ?? '');
    const startsDay = getStoreDate(item.createdAt) !== previousDate;
    return (
      <SavedMessage message={item} dayLabel={startsDay ? formatDay(item.createdAt) : undefined} />
    );
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={item => String(item.id)}
        renderItem={renderItem}
        initialScrollIndex={items.length - 1}
        maintainVisibleContentPosition={{
          autoscrollToBottomThreshold: AUTOSCROLL_THRESHOLD,
          animateAutoScrollToBottom: isAnimated,
        }}
        ListHeaderComponent={
          <View onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}>
            <ThreadHeader ticket={ticket} onOpenOrder={onOpenOrder} />
          </View>
        }
        ListFooterComponent={ticket.status === 'closed' ? <ClosedNotice /> : null}
        onScroll={event => setIsHeaderCollapsed(event.nativeEvent.contentOffset.y > headerHeight)}
        refreshing={query.isRefreshing}
        onRefresh={query.refresh}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {isHeaderCollapsed && <CollapsedThreadHeader ticket={ticket} onOpenOrder={onOpenOrder} />}
    </View>
  );
}

function ClosedNotice(): ReactElement {
  return (
    <AppText variant="secondary" color="textSecondary" isCentered style={styles.closedNotice}>
      This ticket is closed. It reopens if the customer writes again.
    </AppText>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter },
  closedNotice: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
