import type { ReactElement } from 'react';

import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { SkeletonBlock, SkeletonRows } from '../../../ui/components/Skeleton';
import { typography } from '../../../ui/tokens';
import { getCustomerDisplayName } from '../orders.rules';
import type { OrderSummary } from '../orders.schema';

/** Shows the part of the order that its list row, `summary`, already holds. */
export function OrderSkeleton({ summary }: { summary?: OrderSummary }): ReactElement {
  return (
    <>
      {!summary && <SkeletonBlock width="45%" height={typography.pageTitle.lineHeight} />}
      <Card>
        {summary ? (
          <AppText variant="rowTitle">{getCustomerDisplayName(summary.customerName)}</AppText>
        ) : (
          <SkeletonBlock width="40%" height={typography.rowTitle.lineHeight} color="divider" />
        )}
        <SkeletonBlock width="55%" height={typography.rowTitle.lineHeight} color="divider" />
      </Card>
      <SkeletonRows rowCount={4} />
    </>
  );
}
