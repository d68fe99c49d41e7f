import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatStoreTime } from '../../../core/format/formatStoreDate';
import { AppText } from '../../../ui/components/AppText';
import { ErrorText } from '../../../ui/components/ErrorText';
import { TextButton } from '../../../ui/components/TextButton';
import { radius, spacing } from '../../../ui/tokens';
import { createThemedStyles } from '../../../ui/useTheme';
import type { PendingReply } from '../replies.store';
import type { TicketMessage } from '../support.schema';
import type { TicketReplies } from '../useTicketReplies';

interface SavedMessageProps {
  message: TicketMessage;
  /** Set on the first message of a day. */
  dayLabel: string | undefined;
}

export const SavedMessage = memo(function SavedMessage({
  message,
  dayLabel,
}: SavedMessageProps): ReactElement {
  const styles = useStyles();

  return (
    <View>
      {dayLabel !== undefined && (
        <AppText variant="label" color="textSecondary" isCentered style={styles.dayLabel}>
          {dayLabel}
        </AppText>
      )}
      <MessageBubble variant={message.author} body={message.body}>
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {formatStoreTime(message.createdAt)}
        </AppText>
      </MessageBubble>
    </View>
  );
});

interface PendingMessageProps {
  reply: PendingReply;
  replies: TicketReplies;
}

export function PendingMessage({ reply, replies }: PendingMessageProps): ReactElement {
  const styles = useStyles();

  return (
    <MessageBubble variant="pending" body={reply.body}>
      {reply.status === 'sending' ? (
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          Sending…
        </AppText>
      ) : (
        <View style={styles.failure}>
          <ErrorText message="Not sent" />
          <TextButton
            label="Retry"
            accessibilityLabel="Retry reply"
            color="danger"
            isLink
            isDisabled={!replies.canSend}
            onPress={() => replies.retryReply(reply)}
          />
          <TextButton
            label="Edit"
            accessibilityLabel="Edit reply"
            color="textSecondary"
            isLink
            onPress={() => replies.editReply(reply)}
          />
        </View>
      )}
    </MessageBubble>
  );
}

interface MessageBubbleProps {
  variant: TicketMessage['author'] | 'pending';
  body: string;
  /** The time or the delivery state. */
  children: ReactNode;
}

function MessageBubble({ variant, body, children }: MessageBubbleProps): ReactElement {
  const styles = useStyles();
  const isCustomer = variant === 'customer';

  return (
    <View style={isCustomer ? styles.customerSide : styles.storeSide}>
      <View style={[styles.bubble, styles[variant]]}>
        <AppText
          selectable
          aria-label={`${isCustomer ? 'Customer' : 'You'}: ${body}`}
          color={isCustomer ? 'text' : 'onPrimary'}
        >
          {body}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  dayLabel: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  customerSide: { alignItems: 'flex-start' },
  storeSide: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  customer: { backgroundColor: colors.surface, borderBottomLeftRadius: spacing.xs },
  store: { backgroundColor: colors.primary, borderBottomRightRadius: spacing.xs },
  pending: { backgroundColor: colors.textSecondary, borderBottomRightRadius: spacing.xs },
  caption: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  failure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
