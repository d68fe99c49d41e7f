import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { formatStoreTime } from '../../../core/format/formatStoreDate';
import { AppText } from '../../../ui/components/AppText';
import { Touchable } from '../../../ui/components/Touchable';
import { radius, sizes, spacing } from '../../../ui/tokens';
import { useIsCompactLayout } from '../../../ui/useIsCompactLayout';
import { createThemedStyles } from '../../../ui/useTheme';
import { useStoreFormat } from '../../connection/useStoreFormat';
import { useRepliesStore } from '../replies.store';
import { getCustomerLabel, getInitials } from '../support.rules';
import type { TicketSummary } from '../support.schema';

interface TicketRowProps {
  ticket: TicketSummary;
  onPress: (ticket: TicketSummary) => void;
}

export const TicketRow = memo(function TicketRow({
  ticket,
  onPress,
}: TicketRowProps): ReactElement {
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  const day = useStoreFormat().formatDay(ticket.updatedAt);
  const time = day === 'Today' ? formatStoreTime(ticket.updatedAt) : day;
  const customer = getCustomerLabel(ticket);
  const preview = usePreview(ticket);
  const spokenParts = [ticket.unread && 'Unread', ticket.subject, customer, time, preview.text];

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => onPress(ticket)}
      style={styles.row}
    >
      {!isCompactLayout && (
        <View style={styles.avatar}>
          <AppText variant="rowTitle">{getInitials(customer)}</AppText>
        </View>
      )}
      <View style={styles.text}>
        <View style={!isCompactLayout && styles.line}>
          <AppText
            variant={ticket.unread ? 'rowTitle' : 'bodyMedium'}
            numberOfLines={isCompactLayout ? 2 : 1}
            style={!isCompactLayout && styles.truncatedText}
          >
            {ticket.subject}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {time}
          </AppText>
        </View>
        <AppText variant="secondary" numberOfLines={1}>
          {customer}
        </AppText>
        <View style={styles.line}>
          <AppText
            variant="secondary"
            color={preview.isFailure ? 'danger' : 'textSecondary'}
            numberOfLines={1}
            style={styles.truncatedText}
          >
            {preview.text}
          </AppText>
          {ticket.unread && <View style={styles.unreadDot} />}
        </View>
      </View>
    </Touchable>
  );
});

/** Text that has not reached the customer takes precedence over the last message. */
function usePreview(ticket: TicketSummary): { text: string; isFailure: boolean } {
  const repliesStore = useRepliesStore();
  const draft = useStore(repliesStore, state => state.draftByTicketId[ticket.id]?.trim());
  const failedReply = useStore(repliesStore, state =>
    state.pendingReplies.find(reply => reply.ticketId === ticket.id && reply.status === 'failed'),
  );

  if (failedReply) return { text: `Not sent: ${failedReply.body}`, isFailure: true };
  if (draft) return { text: `Draft: ${draft}`, isFailure: false };
  const prefix = ticket.lastMessageAuthor === 'store' ? 'You: ' : '';
  return { text: prefix + ticket.lastMessagePreview, isFailure: false };
}

const UNREAD_DOT_SIZE = 10;

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  avatar: {
    width: sizes.thumbnailSmall,
    height: sizes.thumbnailSmall,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  truncatedText: { flex: 1 },
  unreadDot: {
    width: UNREAD_DOT_SIZE,
    height: UNREAD_DOT_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.info,
  },
}));
