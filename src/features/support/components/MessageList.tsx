import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Query } from '../../../core/cache/useCachedQuery';
import { getStoreDate } from '../../../core/format/formatStoreDate';
import { sizes, spacing } from '../../../ui/tokens';
import { useStoreFormat } from '../../connection/useStoreFormat';
import type { OrderSummary } from '../../orders/orders.schema';
import type { PendingReply } from '../replies.store';
import type { Ticket, TicketMessage } from '../support.schema';
import type { TicketReplies } from '../useTicketReplies';
import { PendingMessage, SavedMessage } from './MessageBubble';
import { CollapsedThreadHeader, ThreadHeader } from './ThreadHeader';

type ThreadItem = TicketMessage | PendingReply;

/** The list stays at its end while the end is within this fraction of the viewport. */
const AUTOSCROLL_THRESHOLD = 0.3;

/**
 * With `initialScrollIndex`, FlashList omits the earlier items from its first frame. A thread that
 * can fit on the screen therefore renders from its start and then scrolls to its end.
 */
const MAX_SHORT_THREAD_LENGTH = 12;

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
  const isNearEnd = useRef(true);
  const [isHeaderCollapsed, setIsHeaderCollapsed] = useState(false);
  const { messages } = ticket;
  const { pendingReplies } = replies;
  const items = useMemo(() => [...messages, ...pendingReplies], [messages, pendingReplies]);

  // The owner can send a reply while scrolled back in the thread.
  const lastReplyId = pendingReplies.at(-1)?.id;
  useEffect(() => {
    if (lastReplyId !== undefined) listRef.current?.scrollToEnd({ animated: isAnimated });
  }, [lastReplyId, isAnimated]);

  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    isNearEnd.current = distanceToEnd <= AUTOSCROLL_THRESHOLD * layoutMeasurement.height;
    setIsHeaderCollapsed(contentOffset.y > sizes.touchTarget);
  }

  // FlashList follows new items, but not a viewport that the keyboard or a banner shrinks.
  function keepEndInView(): void {
    if (isNearEnd.current) listRef.current?.scrollToEnd({ animated: false });
  }

  function renderItem({ item, index }: { item: ThreadItem; index: number }): ReactElement {
    if (!('author' in item)) return <PendingMessage reply={item} replies={replies} />;

    const previousDate = getStoreDate(messages[index - 1]?.createdAt ?? '');
    const startsDay = getStoreDate(item.createdAt) !== previousDate;
    return (
      <SavedMessage message={item} dayLabel={startsDay ? formatDay(item.createdAt) : undefined} />
    );
  }

  return (
    <View onLayout={keepEndInView} style={styles.container}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={item => String(item.id)}
        renderItem={renderItem}
        initialScrollIndex={items.length > MAX_SHORT_THREAD_LENGTH ? items.length - 1 : undefined}
        onLoad={keepEndInView}
        maintainVisibleContentPosition={{
          autoscrollToBottomThreshold: AUTOSCROLL_THRESHOLD,
          animateAutoScrollToBottom: isAnimated,
        }}
        ListHeaderComponent={<ThreadHeader ticket={ticket} onOpenOrder={onOpenOrder} />}
        onScroll={event => handleScroll(event.nativeEvent)}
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

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter },
});
