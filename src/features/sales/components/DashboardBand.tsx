import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Period } from '../../../core/api/common.schema';
import type { Query } from '../../../core/cache/useCachedQuery';
import { periodOptions } from '../../../core/format/periodLabels';
import { useCurrentStore } from '../../../stores/connections.context';
import { AppText } from '../../../ui/components/AppText';
import { HeaderBand } from '../../../ui/components/HeaderBand';
import { Icon } from '../../../ui/components/Icon';
import { IconButton } from '../../../ui/components/IconButton';
import { MainAmount } from '../../../ui/components/MainAmount';
import { MenuChip } from '../../../ui/components/MenuChip';
import { SkeletonBlock } from '../../../ui/components/Skeleton';
import { Touchable } from '../../../ui/components/Touchable';
import { opacity, sizes, spacing } from '../../../ui/tokens';
import { getStoreTitle } from '../../connection/getStoreTitle';
import { useStoreFormat } from '../../connection/useStoreFormat';
import { describeChange, describePreviousPeriod } from '../sales.labels';
import type { Dashboard, SalesTotals } from '../sales.schema';
import { RevenueTrendChart, TREND_PLOT_HEIGHT } from './RevenueTrendChart';

const changeColors = { up: 'onHeaderSuccess', down: 'onHeaderDanger', flat: 'onHeader' } as const;

interface DashboardBandProps {
  query: Query<Dashboard>;
  period: Period;
  onChangePeriod: (period: Period) => void;
  onOpenStoreSwitcher: () => void;
  onOpenSettings: () => void;
}

export function DashboardBand({
  query,
  period,
  onChangePeriod,
  onOpenStoreSwitcher,
  onOpenSettings,
}: DashboardBandProps): ReactElement {
  const storeTitle = getStoreTitle(useCurrentStore());

  return (
    <HeaderBand>
      <View style={styles.row}>
        <Touchable
          aria-label={`${storeTitle}, switch store`}
          onPress={onOpenStoreSwitcher}
          style={styles.storeButton}
        >
          <AppText variant="brand" color="onHeader" numberOfLines={1} style={styles.storeTitle}>
            {storeTitle}
          </AppText>
          <Icon name="chevron-down" size="sm" color="onHeaderSecondary" />
        </Touchable>
        <IconButton
          icon="settings-outline"
          accessibilityLabel="Settings"
          color="onHeader"
          onPress={onOpenSettings}
          style={styles.settingsButton}
        />
      </View>
      <View style={styles.row}>
        <AppText variant="overline" color="onHeaderSecondary">
          Revenue
        </AppText>
        <MenuChip
          title="Period"
          variant="onHeader"
          options={periodOptions}
          value={period}
          onChange={onChangePeriod}
        />
      </View>
      {query.data && (
        <View style={query.isPreviousData && styles.outdated}>
          <Revenue sales={query.data.sales} />
        </View>
      )}
      {!query.data && !query.error && <RevenueSkeleton />}
      {!query.data && query.error && (
        <AppText variant="title" color="onHeaderSecondary">
          Not loaded
        </AppText>
      )}
    </HeaderBand>
  );
}

function Revenue({ sales }: { sales: SalesTotals }): ReactElement {
  const { formatMoney } = useStoreFormat();
  const previousPeriod = describePreviousPeriod(sales.period);
  const change = sales.changePercent === null ? null : describeChange(sales.changePercent);

  return (
    <>
      <MainAmount amount={formatMoney(sales.totalSales)} color="onHeader" />
      <AppText variant="secondary" color="onHeaderSecondary" style={styles.comparison}>
        {change && (
          <AppText variant="label" color={changeColors[change.direction]}>
            {change.label}
          </AppText>
        )}
        {change ? ` vs ${previousPeriod}` : `No sales to compare with ${previousPeriod}`}
      </AppText>
      <RevenueTrendChart sales={sales} />
    </>
  );
}

function RevenueSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      <SkeletonBlock width="55%" height={sizes.touchTarget} color="headerControl" />
      <SkeletonBlock width="45%" color="headerControl" />
      <SkeletonBlock height={TREND_PLOT_HEIGHT + spacing.xxl} color="headerControl" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  storeButton: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  storeTitle: { flexShrink: 1 },
  settingsButton: { marginRight: -spacing.sm },
  outdated: { opacity: opacity.loading },
  comparison: { marginBottom: spacing.md },
  skeleton: { gap: spacing.md, paddingTop: spacing.xs },
});
