import { useCallback, useState, type ReactElement } from 'react';

import { QueryList } from '../../features/connection/components/QueryList';
import { TicketRow } from '../../features/support/components/TicketRow';
import type { TicketStatus, TicketSummary } from '../../features/support/support.schema';
import { useTicketList } from '../../features/support/useTicketList';
import type { RootScreenProps } from '../../navigation/root.routes';
import { PageTitle } from '../../ui/components/PageTitle';
import { SegmentedControl } from '../../ui/components/SegmentedControl';
import type { SelectionOption } from '../../ui/selection';

const statusOptions: SelectionOption<TicketStatus>[] = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
];

const emptyDetailByStatus: Record<TicketStatus, string> = {
  open: 'Customers write from your support page. You can create it in WordPress, under WooCommerce → Tillside.',
  closed: 'Close a ticket when it is settled, and it moves here.',
};

export function SupportListScreen({ navigation }: RootScreenProps<'SupportList'>): ReactElement {
  const [status, setStatus] = useState<TicketStatus>('open');
  const query = useTicketList(status);

  const openTicket = useCallback(
    (summary: TicketSummary) =>
      navigation.navigate('TicketThread', { ticketId: summary.id, summary }),
    [navigation],
  );

  return (
    <QueryList
      query={query}
      title={<PageTitle title="Support" />}
      filters={<SegmentedControl options={statusOptions} value={status} onChange={setStatus} />}
      renderRow={ticket => <TicketRow ticket={ticket} onPress={openTicket} />}
      emptyState={{
        icon: 'chatbubbles-outline',
        title: 'No support requests',
        detail: emptyDetailByStatus[status],
      }}
    />
  );
}
