import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Query } from '../../../core/cache/useCachedQuery';
import { formatInteger } from '../../../core/format/formatCount';
import { SkeletonBlock } from '../../../ui/components/Skeleton';
import { StatTiles } from '../../../ui/components/StatTiles';
import { opacity } from '../../../ui/tokens';
import { useStoreFormat } from '../../connection/useStoreFormat';
import type { Dashboard } from '../sales.schema';

const TILE_HEIGHT = 70;

export function DashboardStats({ query }: { query: Query<Dashboard> }): ReactElement | null {
  const { formatMoney } = useStoreFormat();
  if (query.data === undefined) return query.error ? null : <SkeletonBlock height={TILE_HEIGHT} />;

  const { sales, openTicketCount } = query.data;
  return (
    <View style={query.isPreviousData && { opacity: opacity.loading }}>
      <StatTiles
        variant="outlined"
        stats={[
          { label: 'Orders', value: formatInteger(sales.orderCount) },
          { label: 'Avg. order', value: formatMoney(sales.averageOrderValue) },
          { label: 'Open tickets', value: formatInteger(openTicketCount) },
        ]}
      />
    </View>
  );
}
