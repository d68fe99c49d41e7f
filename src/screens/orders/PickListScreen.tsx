import { useCallback, useState, type ReactElement } from 'react';

import { toggleValues } from '../../core/toggleValues';
import { QueryList } from '../../features/connection/components/QueryList';
import { PickListRow } from '../../features/orders/components/PickListRow';
import { PickListSummary } from '../../features/orders/components/PickListSummary';
import type { IdentifiedPickListItem } from '../../features/orders/pickList.rules';
import { usePickList } from '../../features/orders/usePickList';
import { usePickListChecks } from '../../features/orders/usePickListChecks';
import type { RootScreenProps } from '../../navigation/root.routes';
import { PageTitle } from '../../ui/components/PageTitle';
import { TextButton } from '../../ui/components/TextButton';
import { useHeaderOptions } from '../../ui/components/useHeaderOptions';

export function PickListScreen({ navigation }: RootScreenProps<'PickList'>): ReactElement {
  const query = usePickList();
  const { isChecked, toggleCheck, clearChecks } = usePickListChecks();
  // FlashList recycles rows, so a row cannot hold this state.
  const [expandedIds, setExpandedIds] = useState<ReadonlySet<string>>(new Set());
  const pickList = query.data;
  const checkedItems = pickList?.items.filter(isChecked) ?? [];

  useHeaderOptions({
    action: checkedItems.length > 0 && <TextButton label="Uncheck all" onPress={clearChecks} />,
  });

  const toggleExpansion = useCallback(
    (item: IdentifiedPickListItem) => setExpandedIds(itemIds => toggleValues(itemIds, [item.id])),
    [],
  );
  const openOrder = useCallback(
    (orderId: number) => navigation.navigate('OrderDetail', { orderId }),
    [navigation],
  );

  return (
    <QueryList
      query={{ ...query, data: pickList?.items }}
      title={<PageTitle title="Pick list" />}
      filters={pickList && <PickListSummary pickList={pickList} checkedItems={checkedItems} />}
      renderRow={item => (
        <PickListRow
          item={item}
          isChecked={isChecked(item)}
          isExpanded={expandedIds.has(item.id)}
          onToggleCheck={toggleCheck}
          onToggleExpansion={toggleExpansion}
          onOpenOrder={openOrder}
        />
      )}
      emptyState={{
        icon: 'cube-outline',
        title: 'Nothing to pick',
        detail: 'The items to ship for your processing orders appear here.',
        action: { label: 'Back to orders', onPress: navigation.goBack },
      }}
    />
  );
}
