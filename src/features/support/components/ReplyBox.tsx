import type { ReactElement, ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { formatCount, formatInteger } from '../../../core/format/formatCount';
import { countCharacters } from '../../../core/format/text';
import { ActionBar } from '../../../ui/components/ActionBar';
import { AppText } from '../../../ui/components/AppText';
import { ErrorText } from '../../../ui/components/ErrorText';
import { IconButton } from '../../../ui/components/IconButton';
import { radius, sizes, spacing, typography } from '../../../ui/tokens';
import { createThemedStyles, useTheme } from '../../../ui/useTheme';
import { useOfflineReason } from '../../connection/useOfflineReason';
import { useRepliesStore } from '../replies.store';
import { isValidReply, MAX_REPLY_LENGTH } from '../support.rules';

const COUNTER_START_LENGTH = MAX_REPLY_LENGTH - 500;

interface ReplyBoxProps {
  ticketId: number;
  canSend: boolean;
  onSend: (draft: string) => void;
  notice: ReactNode;
}

/** The only part of the thread that subscribes to the draft, so a keystroke renders no message. */
export function ReplyBox({ ticketId, canSend, onSend, notice }: ReplyBoxProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const repliesStore = useRepliesStore();
  const draft = useStore(repliesStore, state => state.draftByTicketId[ticketId] ?? '');

  return (
    <ActionBar
      notice={
        <>
          {notice}
          <LengthCounter length={countCharacters(draft)} />
        </>
      }
      disabledReason={useOfflineReason()}
      primaryAction={
        <View style={styles.row}>
          {/* No maxLength: it would cut pasted text without a message. */}
          <TextInput
            aria-label="Reply"
            placeholder="Write a reply"
            placeholderTextColor={colors.textSecondary}
            multiline
            value={draft}
            onChangeText={text => repliesStore.getState().setDraft(ticketId, text)}
            style={styles.input}
          />
          <IconButton
            icon="arrow-up"
            accessibilityLabel="Send"
            variant="primary"
            isDisabled={!canSend || !isValidReply(draft)}
            onPress={() => onSend(draft)}
          />
        </View>
      }
    />
  );
}

function LengthCounter({ length }: { length: number }): ReactElement | null {
  if (length < COUNTER_START_LENGTH) return null;
  if (length <= MAX_REPLY_LENGTH) {
    return (
      <AppText variant="secondary" color="textSecondary">
        {formatCount(MAX_REPLY_LENGTH - length, 'character')} left
      </AppText>
    );
  }

  return (
    <ErrorText
      message={`A reply can have ${formatInteger(MAX_REPLY_LENGTH)} characters. Remove ${formatInteger(length - MAX_REPLY_LENGTH)} to send it.`}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    ...typography.input,
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 3 * sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    // iOS gives a multiline input its own top padding unless `paddingTop` is set.
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radius.image,
    backgroundColor: colors.surface,
    color: colors.text,
  },
}));
