import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount } from '../../../core/format/formatCount';
import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { Icon } from '../../../ui/components/Icon';
import { IconTile } from '../../../ui/components/IconTile';
import { Touchable } from '../../../ui/components/Touchable';
import { sizes, spacing } from '../../../ui/tokens';
import { createThemedStyles } from '../../../ui/useTheme';
import { useStoreFormat } from '../../connection/useStoreFormat';
import { OrderStatusBadge } from '../../orders/components/OrderStatusBadge';
import type { OrderSummary } from '../../orders/orders.schema';
import type { Ticket, TicketSummary } from '../support.schema';

export function TicketHeading({ ticket }: { ticket: TicketSummary }): ReactElement {
  return (
    <View>
      <AppText variant="heading" role="heading">
        {ticket.subject}
      </AppText>
      <AppText variant="secondary" color="textSecondary" selectable>
        {ticket.customerEmail}
      </AppText>
    </View>
  );
}

interface ThreadHeaderProps {
  ticket: Ticket;
  onOpenOrder: (order: OrderSummary) => void;
}

export function ThreadHeader({ ticket, onOpenOrder }: ThreadHeaderProps): ReactElement {
  const styles = useStyles();
  const { formatMoney } = useStoreFormat();
  const { order } = ticket;

  return (
    <View style={styles.header}>
      <TicketHeading ticket={ticket} />
      {order && (
        <Touchable onPress={() => onOpenOrder(order)}>
          <Card style={styles.orderCard}>
            <IconTile icon="receipt-outline" />
            <View style={styles.orderSummary}>
              <View style={styles.shrinkable}>
                <AppText variant="rowTitle">Order #{order.number}</AppText>
                <AppText variant="secondary" color="textSecondary">
                  {formatMoney(order.total, order.currency)} ·{' '}
                  {formatCount(order.itemCount, 'item')}
                </AppText>
              </View>
              <OrderStatusBadge status={order.status} label={order.statusLabel} />
            </View>
            <Icon name="chevron-forward" color="textSecondary" />
          </Card>
        </Touchable>
      )}
    </View>
  );
}

/** Keeps the subject and the order within reach while ThreadHeader is scrolled out of view. */
export function CollapsedThreadHeader({ ticket, onOpenOrder }: ThreadHeaderProps): ReactElement {
  const styles = useStyles();
  const { order } = ticket;

  return (
    <View style={styles.collapsedHeader}>
      <AppText variant="rowTitle" numberOfLines={1} style={styles.collapsedSubject}>
        {ticket.subject}
      </AppText>
      {order && (
        <Touchable onPress={() => onOpenOrder(order)} style={styles.orderLink}>
          <AppText
            variant="label"
            color="textSecondary"
            numberOfLines={1}
            style={styles.shrinkable}
          >
            Order #{order.number}
          </AppText>
          <Icon name="chevron-forward" size="sm" color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  orderCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  orderSummary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  shrinkable: { flexShrink: 1 },
  collapsedHeader: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
  },
  collapsedSubject: { flex: 1 },
  orderLink: {
    maxWidth: '50%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
  },
}));
