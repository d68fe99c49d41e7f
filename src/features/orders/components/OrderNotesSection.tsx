import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PagedQuery } from '../../../core/cache/usePagedQuery';
import { AppText } from '../../../ui/components/AppText';
import { Badge } from '../../../ui/components/Badge';
import { Divider } from '../../../ui/components/Divider';
import { Section } from '../../../ui/components/Section';
import { TextButton } from '../../../ui/components/TextButton';
import { spacing } from '../../../ui/tokens';
import { QueryRows } from '../../connection/components/QueryRows';
import { useStoreFormat } from '../../connection/useStoreFormat';
import { isOrderLocked } from '../orders.rules';
import type { Order, OrderNote } from '../orders.schema';

interface OrderNotesSectionProps {
  order: Order;
  query: PagedQuery<OrderNote>;
  isEditable: boolean;
  onAddNote: () => void;
}

export function OrderNotesSection({
  order,
  query,
  isEditable,
  onAddNote,
}: OrderNotesSectionProps): ReactElement {
  return (
    <Section
      title="Notes"
      action={
        !isOrderLocked(order) && (
          <TextButton label="Add note" isLink isDisabled={!isEditable} onPress={onAddNote} />
        )
      }
    >
      <QueryRows
        query={query}
        renderRow={note => <NoteRow note={note} />}
        emptyText="No notes yet."
        nextPageLabel="Show older notes"
      />
    </Section>
  );
}

function NoteRow({ note }: { note: OrderNote }): ReactElement {
  const { formatDayAndTime } = useStoreFormat();

  return (
    <>
      <View style={styles.note}>
        <AppText selectable>{note.body}</AppText>
        <View style={styles.details}>
          {note.isCustomerNote && <Badge label="To customer" tone="info" />}
          <AppText variant="secondary" color="textSecondary" style={styles.author}>
            {[formatDayAndTime(note.createdAt), note.authorName].filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </View>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.xs, paddingVertical: spacing.sm },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  author: { flexShrink: 1 },
});
