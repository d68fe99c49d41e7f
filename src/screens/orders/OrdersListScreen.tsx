import { useCallback, useState, type ReactElement } from 'react';

import { useIsOffline, useStoreInfo } from '../../core/session/storeSession.context';
import { useDebouncedValue } from '../../core/useDebouncedValue';
import { QueryList } from '../../features/connection/components/QueryList';
import { useStoreFormat } from '../../features/connection/useStoreFormat';
import { BulkActionBar } from '../../features/orders/components/BulkActionBar';
import { BulkResultsSheet } from '../../features/orders/components/BulkResultsSheet';
import { OrderRow } from '../../features/orders/components/OrderRow';
import { listStatusFilterOptions } from '../../features/orders/orders.labels';
import type { OrderSummary } from '../../features/orders/orders.schema';
import { useBulkStatusChange } from '../../features/orders/useBulkStatusChange';
import { useOrderList } from '../../features/orders/useOrderList';
import { useOrderSelection } from '../../features/orders/useOrderSelection';
import type { RootScreenProps } from '../../navigation/root.routes';
import { Chip } from '../../ui/components/Chip';
import { ChipRow } from '../../ui/components/ChipRow';
import { PageTitle } from '../../ui/components/PageTitle';
import { SearchField } from '../../ui/components/SearchField';
import { TextButton } from '../../ui/components/TextButton';
import { useHeaderOptions } from '../../ui/components/useHeaderOptions';

export function OrdersListScreen({ navigation }: RootScreenProps<'OrdersList'>): ReactElement {
  const { formatDay } = useStoreFormat();
  const isOffline = useIsOffline();
  const statusOptions = listStatusFilterOptions(useStoreInfo()?.orderStatuses);
  const [status, setStatus] = useState<string>();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useOrderList(status, search);
  // The rows of the previous filter stay on screen while loading, but must not be changed.
  const selection = useOrderSelection(query.isPreviousData ? [] : query.data);
  const bulkChange = useBulkStatusChange(selection);

  useHeaderOptions({
    action: selection.isActive ? (
      <TextButton label="Done" accessibilityLabel="Done selecting" onPress={selection.exit} />
    ) : (
      !isOffline &&
      Boolean(query.data?.length) && (
        <TextButton label="Select" onPress={() => selection.selectOrders([])} />
      )
    ),
  });

  const openOrder = useCallback(
    (summary: OrderSummary) => navigation.navigate('OrderDetail', { orderId: summary.id, summary }),
    [navigation],
  );

  function clearFilters(): void {
    setStatus(undefined);
    setSearchText('');
  }

  return (
    <>
      <QueryList
        query={query}
        title={
          <PageTitle
            title="Orders"
            action={
              <Chip
                label="Pick list"
                icon="cube-outline"
                onPress={() => navigation.navigate('PickList')}
              />
            }
          />
        }
        filters={
          <>
            <SearchField
              placeholder="Order number or customer"
              value={searchText}
              onChangeText={setSearchText}
            />
            <ChipRow options={statusOptions} value={status} onChange={setStatus} />
          </>
        }
        renderRow={order => (
          <OrderRow
            order={order}
            isSelecting={selection.isActive}
            isSelected={selection.isSelected(order)}
            failure={bulkChange.findFailure(order)}
            onOpen={openOrder}
            onToggle={selection.toggleOrder}
          />
        )}
        getGroupLabel={order => formatDay(order.createdAt)}
        emptyState={{
          icon: 'receipt-outline',
          title: 'No orders yet',
          detail: 'An order appears here as soon as a customer checks out.',
          action: { label: 'View products', onPress: () => navigation.navigate('ProductsList') },
        }}
        onClearFilters={status || search ? clearFilters : undefined}
      />
      {selection.isActive && (
        <BulkActionBar selection={selection} onSelectStatus={bulkChange.requestChange} />
      )}
      {bulkChange.confirmationDialog}
      {bulkChange.run && <BulkResultsSheet bulkChange={bulkChange} run={bulkChange.run} />}
    </>
  );
}
