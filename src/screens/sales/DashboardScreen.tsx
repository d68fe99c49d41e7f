import { useState, type ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Period } from '../../core/api/common.schema';
import { formatFetchTime } from '../../core/format/formatStoreDate';
import { ConnectionBanners } from '../../features/connection/components/ConnectionBanners';
import { ErrorBanner } from '../../features/connection/components/ErrorBanner';
import { DashboardBand } from '../../features/sales/components/DashboardBand';
import { DashboardShortcuts } from '../../features/sales/components/DashboardShortcuts';
import { DashboardStats } from '../../features/sales/components/DashboardStats';
import { useDashboard } from '../../features/sales/useDashboard';
import type { RootScreenProps } from '../../navigation/root.routes';
import { AppText } from '../../ui/components/AppText';
import { HeaderBandStatusBar } from '../../ui/components/HeaderBand';
import { spacing } from '../../ui/tokens';
import { useTheme } from '../../ui/useTheme';

export function DashboardScreen({ navigation }: RootScreenProps<'Dashboard'>): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [period, setPeriod] = useState<Period>('today');
  const query = useDashboard(period);

  return (
    <>
      <HeaderBandStatusBar />
      <ScrollView
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        refreshControl={
          <RefreshControl
            refreshing={query.isRefreshing}
            onRefresh={query.refresh}
            tintColor={colors.onHeader}
            style={styles.refreshControl}
          />
        }
      >
        <DashboardBand
          query={query}
          period={period}
          onChangePeriod={setPeriod}
          onOpenStoreSwitcher={() => navigation.navigate('StoreSwitcher')}
          onOpenSettings={() => navigation.navigate('Settings')}
        />
        <View style={styles.content}>
          <ConnectionBanners query={query} />
          {query.data === undefined && <ErrorBanner error={query.error} onRetry={query.retry} />}
          <DashboardStats query={query} />
          <DashboardShortcuts dashboard={query.data} />
          {query.fetchedAt !== undefined && (
            <AppText variant="secondary" color="textSecondary" isCentered style={styles.updateTime}>
              {`Updated ${formatFetchTime(query.fetchedAt)}`}
            </AppText>
          )}
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  // iOS draws the indicator behind the content, where the band's overscroll area would hide it.
  refreshControl: { zIndex: 1 },
  content: { gap: spacing.sm, padding: spacing.gutter },
  updateTime: { marginTop: spacing.sm },
});
