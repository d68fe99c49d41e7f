import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatInteger } from '../../../core/format/formatCount';
import { AppText } from '../../../ui/components/AppText';
import { Badge, type BadgeProps } from '../../../ui/components/Badge';
import type { IconName } from '../../../ui/components/Icon';
import { IconTile } from '../../../ui/components/IconTile';
import { InfoRow } from '../../../ui/components/InfoRow';
import { Touchable } from '../../../ui/components/Touchable';
import { radius, spacing } from '../../../ui/tokens';
import { useIsCompactLayout } from '../../../ui/useIsCompactLayout';
import { createThemedStyles } from '../../../ui/useTheme';
import type { Dashboard } from '../sales.schema';

/** The shortcuts work without `dashboard`, so a slow sales query does not block the other screens. */
export function DashboardShortcuts({ dashboard }: { dashboard?: Dashboard }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <View style={styles.grid}>
      <Shortcut
        title="Orders"
        icon="receipt-outline"
        count={dashboard?.processingOrderCount}
        countBadge={{ label: 'to process', tone: 'info' }}
        zeroText="None to process"
        onPress={() => navigation.navigate('OrdersList')}
      />
      <Shortcut
        title="Products"
        icon="pricetags-outline"
        count={dashboard?.lowStockProductCount}
        countBadge={{ label: 'low in stock', tone: 'warning' }}
        zeroText="None low in stock"
        onPress={() => navigation.navigate('ProductsList')}
      />
      <Shortcut
        title="Payments"
        icon="card-outline"
        count={dashboard?.pendingPaymentCount}
        countBadge={{ label: 'pending', tone: 'neutral' }}
        zeroText="None pending"
        onPress={() => navigation.navigate('PaymentsList')}
      />
      <Shortcut
        title="Support"
        icon="chatbubbles-outline"
        count={dashboard?.unreadTicketCount}
        countBadge={{ label: 'unread', tone: 'danger' }}
        zeroText="None unread"
        onPress={() => navigation.navigate('SupportList')}
      />
      <InfoRow
        title="Reports"
        subtitle="Sales by day and best sellers"
        leading={<IconTile icon="stats-chart-outline" />}
        onPress={() => navigation.navigate('Reports')}
        style={[styles.card, styles.fullWidth]}
      />
    </View>
  );
}

interface ShortcutProps {
  title: string;
  icon: IconName;
  count: number | undefined;
  /** Its label follows the count. */
  countBadge: BadgeProps;
  zeroText: string;
  onPress: () => void;
}

function Shortcut({
  title,
  icon,
  count,
  countBadge,
  zeroText,
  onPress,
}: ShortcutProps): ReactElement {
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();

  return (
    <Touchable onPress={onPress} style={[styles.card, isCompactLayout && styles.fullWidth]}>
      <View style={styles.titleRow}>
        <IconTile icon={icon} />
        <AppText variant="rowTitle">{title}</AppText>
      </View>
      <View style={styles.countRow}>
        {count === 0 && (
          <AppText variant="caption" color="textSecondary">
            {zeroText}
          </AppText>
        )}
        {count !== undefined && count > 0 && (
          <Badge label={`${formatInteger(count)} ${countBadge.label}`} tone={countBadge.tone} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: {
    flexGrow: 1,
    flexBasis: '45%',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  fullWidth: { flexBasis: '100%' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  countRow: { minHeight: spacing.xl, flexDirection: 'row', alignItems: 'center' },
}));
