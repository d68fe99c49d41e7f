import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DashPathEffect, LinearGradient, vec } from 'react-native-skia';
import { Area, CartesianChart, Line, Scatter } from 'victory-native';

import { useCurrentStore } from '../../../stores/connections.context';
import { spacing } from '../../../ui/tokens';
import { useTheme } from '../../../ui/useTheme';
import { useStoreFormat } from '../../connection/useStoreFormat';
import {
  formatAxisAmount,
  getAxisMaximum,
  getTimeAxisLabels,
  getTrendPoints,
} from '../sales.chart';
import { describeChart } from '../sales.labels';
import type { SalesTotals } from '../sales.schema';
import { AxisLabel, GridLines, TimeAxis } from './ChartAxes';

export const TREND_PLOT_HEIGHT = 104;
const END_POINT_RADIUS = 4.5;

/** The Dashboard's line, with the previous period dashed. */
export function RevenueTrendChart({ sales }: { sales: SalesTotals }): ReactElement {
  const { colors } = useTheme();
  const { currency } = useCurrentStore();
  const { formatMoney } = useStoreFormat();
  const data = getTrendPoints(sales);
  const axisMaximum = getAxisMaximum(data.flatMap(point => [point.current, point.previous]));
  const axisUnit = sales.hourly ? 'running total' : 'a day';

  return (
    <View accessible role="img" aria-label={describeChart(sales, formatMoney)}>
      <AxisLabel
        label={`${formatAxisAmount(axisMaximum, currency)} ${axisUnit}`}
        color="onHeaderSecondary"
      />
      <View style={styles.plot}>
        <View style={styles.grid}>
          <GridLines color="headerControl" />
        </View>
        <CartesianChart
          data={data}
          xKey="x"
          yKeys={['current', 'previous']}
          domain={{ y: [0, axisMaximum] }}
          domainPadding={END_POINT_RADIUS}
          xAxis={{ lineWidth: 0 }}
          yAxis={[{ lineWidth: 0 }]}
        >
          {({ points, yScale }) => (
            <>
              <Line
                points={points.previous}
                color={colors.onHeaderSecondary}
                strokeWidth={1.5}
                curveType="monotoneX"
                opacity={0.6}
              >
                <DashPathEffect intervals={[3, 4]} />
              </Line>
              <Area points={points.current} y0={yScale(0)} curveType="monotoneX" opacity={0.4}>
                <LinearGradient
                  start={vec(0, 0)}
                  end={vec(0, yScale(0))}
                  colors={[colors.accent, colors.header]}
                />
              </Area>
              <Line
                points={points.current}
                color={colors.accent}
                strokeWidth={2.5}
                strokeCap="round"
                strokeJoin="round"
                curveType="monotoneX"
              />
              <Scatter
                points={points.current.filter(point => typeof point.yValue === 'number').slice(-1)}
                radius={END_POINT_RADIUS}
                color={colors.accent}
              />
            </>
          )}
        </CartesianChart>
      </View>
      <TimeAxis labels={getTimeAxisLabels(sales)} color="onHeaderSecondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: TREND_PLOT_HEIGHT, marginBottom: spacing.xxs },
  grid: { ...StyleSheet.absoluteFill, marginVertical: END_POINT_RADIUS },
});
