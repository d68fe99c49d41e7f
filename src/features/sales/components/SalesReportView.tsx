import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatInteger } from '../../../core/format/formatCount';
import { AppText } from '../../../ui/components/AppText';
import { Badge } from '../../../ui/components/Badge';
import { MainAmount } from '../../../ui/components/MainAmount';
import { MessageState } from '../../../ui/components/MessageState';
import { SkeletonBlock, SkeletonRows } from '../../../ui/components/Skeleton';
import { StatTiles } from '../../../ui/components/StatTiles';
import { TextButton } from '../../../ui/components/TextButton';
import { opacity, sizes, spacing } from '../../../ui/tokens';
import { useStoreFormat } from '../../connection/useStoreFormat';
import { describeChange, describePreviousPeriod, formatDateRange } from '../sales.labels';
import type { SalesReport } from '../sales.schema';
import { CountingRulesSheet } from './CountingRulesSheet';
import { RevenueBarChart } from './RevenueBarChart';
import { TopProducts } from './TopProducts';

const changeTones = { up: 'success', down: 'danger', flat: 'neutral' } as const;

interface SalesReportViewProps {
  report: SalesReport;
  /** True while another period loads. */
  isOutdated: boolean;
}

export function SalesReportView({ report, isOutdated }: SalesReportViewProps): ReactElement {
  const { formatMoney } = useStoreFormat();
  const hasSales = report.orderCount > 0;

  return (
    <View style={[styles.report, isOutdated && styles.outdated]}>
      <TotalSales report={report} />
      {hasSales && <RevenueBarChart key={report.period} sales={report} />}
      <StatTiles
        variant="filled"
        stats={[
          { label: 'Orders', value: formatInteger(report.orderCount) },
          { label: 'Average order', value: formatMoney(report.averageOrderValue) },
          { label: 'Items sold', value: formatInteger(report.itemsSold) },
        ]}
      />
      {report.topProducts.length > 0 && <TopProducts products={report.topProducts} />}
      {!hasSales && (
        <MessageState
          icon="stats-chart-outline"
          title={report.period === 'today' ? 'No sales yet today' : 'No sales in this period'}
          detail="An order counts here as soon as it is processing or completed."
        />
      )}
    </View>
  );
}

function TotalSales({ report }: { report: SalesReport }): ReactElement {
  const { formatMoney } = useStoreFormat();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const change = report.changePercent === null ? null : describeChange(report.changePercent);

  return (
    <View style={styles.totalSales}>
      <AppText variant="overline" color="textSecondary">
        Total sales
      </AppText>
      <View style={styles.row}>
        <MainAmount amount={formatMoney(report.totalSales)} />
        {change && (
          <View
            accessible
            aria-label={`${change.label} vs ${describePreviousPeriod(report.period)}`}
          >
            <Badge label={change.label} tone={changeTones[change.direction]} />
          </View>
        )}
      </View>
      <View style={[styles.row, styles.dateRow]}>
        <AppText variant="secondary" color="textSecondary">
          {`${formatDateRange(report)}  ·`}
        </AppText>
        <TextButton label="How this is counted" isLink onPress={() => setIsSheetVisible(true)} />
      </View>
      <CountingRulesSheet
        report={report}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

export function SalesReportSkeleton(): ReactElement {
  return (
    <View style={[styles.report, styles.totalSales]}>
      <SkeletonBlock width="25%" />
      <SkeletonBlock width="60%" height={sizes.touchTarget} color="divider" />
      <SkeletonBlock height={4 * sizes.touchTarget} />
      <SkeletonRows rowCount={5} />
    </View>
  );
}

const styles = StyleSheet.create({
  report: { gap: spacing.md },
  outdated: { opacity: opacity.loading },
  totalSales: { marginTop: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  // The link's touch target is taller than its text.
  dateRow: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});
