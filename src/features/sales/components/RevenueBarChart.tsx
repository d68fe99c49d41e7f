import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Bar, CartesianChart, useChartPressState } from 'victory-native';

import { useCurrentStore } from '../../../stores/connections.context';
import { AppText } from '../../../ui/components/AppText';
import { radius, spacing, typography } from '../../../ui/tokens';
import { createThemedStyles, useTheme } from '../../../ui/useTheme';
import { useStoreFormat } from '../../connection/useStoreFormat';
import {
  findBestBucket,
  formatAxisAmount,
  getAxisMaximum,
  getRevenueBuckets,
  getSlotCount,
  getTimeAxisLabels,
} from '../sales.chart';
import { describeChart } from '../sales.labels';
import type { SalesTotals } from '../sales.schema';
import { AxisLabel, GridLines, TimeAxis } from './ChartAxes';

const PLOT_HEIGHT = 132;
const BAR_WIDTH_RATIO = 0.68;
const BAR_CORNERS = { topLeft: 3, topRight: 3 };

/** A horizontal drag moves the selection, and a vertical one scrolls the page. */
const PRESS_CONFIG = {
  tap: true,
  selectOnRelease: true,
  pan: { activeOffsetX: [-8, 8], failOffsetY: [-8, 8] },
} as const;

/** Revenue by day or hour. It shows the exact value of the touched bar, or else of the best. */
export function RevenueBarChart({ sales }: { sales: SalesTotals }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { currency } = useCurrentStore();
  const { formatMoney } = useStoreFormat();
  const { state: pressState } = useChartPressState({ x: 0, y: { revenue: 0 } });
  const [touchedIndex, setTouchedIndex] = useState(-1);

  useAnimatedReaction(
    () => pressState.matchedIndex.get(),
    (index, previousIndex) => {
      if (previousIndex !== null && index !== previousIndex) scheduleOnRN(setTouchedIndex, index);
    },
  );

  const buckets = getRevenueBuckets(sales);
  const data = buckets.map((bucket, index) => ({ x: index, revenue: Number(bucket.revenue) }));
  const slotCount = getSlotCount(sales);
  const axisMaximum = getAxisMaximum(data.map(point => point.revenue));
  const selectedBucket = buckets[touchedIndex] ?? findBestBucket(buckets);
  const selectedIndex = selectedBucket ? buckets.indexOf(selectedBucket) : -1;
  const selectedText = selectedBucket
    ? `${selectedBucket.label} · ${formatMoney(selectedBucket.revenue)}`
    : undefined;

  function moveSelection(step: number): void {
    setTouchedIndex(Math.min(buckets.length - 1, Math.max(0, selectedIndex + step)));
  }

  return (
    <View
      accessible
      // iOS gives `role="slider"` no adjustable trait, so VoiceOver would not send the actions.
      accessibilityRole="adjustable"
      aria-label={describeChart(sales, formatMoney)}
      aria-valuetext={selectedText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={event =>
        moveSelection(event.nativeEvent.actionName === 'increment' ? 1 : -1)
      }
    >
      <View style={styles.tooltipRow}>
        <View style={{ flexGrow: selectedIndex + 1 }} />
        {selectedText !== undefined && (
          <View style={styles.tooltip}>
            <AppText variant="badge" color="onPrimary" isAmount>
              {selectedText}
            </AppText>
          </View>
        )}
        <View style={{ flexGrow: slotCount - selectedIndex - 1 }} />
      </View>
      <View style={styles.chartRow}>
        <View style={styles.valueAxis}>
          {[axisMaximum, axisMaximum / 2, 0].map(value => (
            <AxisLabel
              key={value}
              label={formatAxisAmount(value, currency)}
              color="textSecondary"
            />
          ))}
        </View>
        <View style={styles.plotColumn}>
          <View style={styles.plot}>
            <GridLines color="divider" />
            <CartesianChart
              data={data}
              xKey="x"
              yKeys={['revenue']}
              domain={{ x: [-0.5, slotCount - 0.5], y: [0, axisMaximum] }}
              xAxis={{ lineWidth: 0 }}
              yAxis={[{ lineWidth: 0 }]}
              chartPressState={pressState}
              chartPressConfig={PRESS_CONFIG}
            >
              {({ points, chartBounds }) => {
                const barProps = {
                  chartBounds,
                  barWidth: ((chartBounds.right - chartBounds.left) / slotCount) * BAR_WIDTH_RATIO,
                  roundedCorners: BAR_CORNERS,
                };
                const selectedPoints = points.revenue.filter((_, index) => index === selectedIndex);
                const otherPoints = points.revenue.filter((_, index) => index !== selectedIndex);
                return (
                  <>
                    <Bar {...barProps} points={otherPoints} color={colors.primary} />
                    <Bar
                      {...barProps}
                      points={selectedPoints}
                      color={colors.accentStrong}
                      minBarLength={2}
                    />
                  </>
                );
              }}
            </CartesianChart>
          </View>
          <TimeAxis labels={getTimeAxisLabels(sales)} color="textSecondary" />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tooltipRow: { flexDirection: 'row', marginBottom: spacing.sm },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
    backgroundColor: colors.primary,
  },
  chartRow: { flexDirection: 'row', gap: spacing.sm },
  // Half a line taller at each end, which centres each label on its grid line.
  valueAxis: {
    height: PLOT_HEIGHT + typography.caption.lineHeight,
    marginTop: -typography.caption.lineHeight / 2,
    justifyContent: 'space-between',
  },
  plotColumn: { flex: 1 },
  plot: { height: PLOT_HEIGHT },
}));
