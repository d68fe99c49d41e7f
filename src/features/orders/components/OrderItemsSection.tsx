import type { ReactElement } from 'react';

import { formatCount } from '../../../core/format/formatCount';
import { Divider } from '../../../ui/components/Divider';
import { LabelValueRow } from '../../../ui/components/LabelValueRow';
import { Section } from '../../../ui/components/Section';
import { useStoreFormat } from '../../connection/useStoreFormat';
import type { Order } from '../orders.schema';
import { listTotalRows } from '../orderTotals';
import { LineItemRow } from './LineItemRow';

export function OrderItemsSection({ order }: { order: Order }): ReactElement {
  const { formatMoney } = useStoreFormat();
  const { lineItems, itemCount, currency } = order;

  return (
    <Section title={lineItems.length > 0 ? formatCount(itemCount, 'item') : 'No items'}>
      {lineItems.map(lineItem => (
        <LineItemRow key={lineItem.id} lineItem={lineItem} currency={currency} />
      ))}
      <Divider />
      {listTotalRows(order).map(({ amount, ...row }, index) => (
        <LabelValueRow key={index} {...row} value={formatMoney(amount, currency)} isAmount />
      ))}
    </Section>
  );
}
