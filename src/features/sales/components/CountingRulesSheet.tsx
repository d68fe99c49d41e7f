import type { ReactElement } from 'react';

import { formatCount } from '../../../core/format/formatCount';
import { useCurrentStore } from '../../../stores/connections.context';
import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { LabelValueRow } from '../../../ui/components/LabelValueRow';
import { Section } from '../../../ui/components/Section';
import { Sheet } from '../../../ui/components/Sheet';
import { useStoreFormat } from '../../connection/useStoreFormat';
import { describePreviousPeriod, formatDateRange } from '../sales.labels';
import type { SalesReport } from '../sales.schema';

interface CountingRulesSheetProps {
  report: SalesReport;
  isVisible: boolean;
  onClose: () => void;
}

export function CountingRulesSheet({
  report,
  isVisible,
  onClose,
}: CountingRulesSheetProps): ReactElement {
  const { currency } = useCurrentStore();
  const { formatMoney } = useStoreFormat();
  const excludedRows = [
    ...report.excludedStatuses.map(({ statusLabel, orderCount, total }) => ({
      label: `${statusLabel} · ${formatCount(orderCount, 'order')}`,
      value: formatMoney(total),
    })),
    ...report.otherCurrencies.map(({ currency: code, orderCount, total }) => ({
      label: `In ${code} · ${formatCount(orderCount, 'order')}`,
      value: formatMoney(total, code),
    })),
  ];

  return (
    <Sheet isVisible={isVisible} title="How this is counted" onRequestClose={onClose}>
      <AppText color="textSecondary">
        {`Sales are the totals of processing and completed orders in ${currency.code}, with shipping and tax, by the day each was placed in your store’s time zone.`}
      </AppText>
      <Card>
        <LabelValueRow
          label={`Sales, ${formatDateRange(report)}`}
          value={formatMoney(report.totalSales)}
          isAmount
          isEmphasized
        />
        <LabelValueRow
          label="Partial refunds, not deducted"
          value={formatMoney(report.refundedTotal)}
          isAmount
        />
        <LabelValueRow
          label={`Compared with ${describePreviousPeriod(report.period)}`}
          value={formatMoney(report.previousPeriod.totalSales)}
          isAmount
        />
      </Card>
      <Section title="Left out">
        {excludedRows.length > 0 && (
          <Card>
            {excludedRows.map(row => (
              <LabelValueRow key={row.label} {...row} isAmount />
            ))}
          </Card>
        )}
        <AppText color="textSecondary">
          Pending, on-hold, failed, cancelled and fully refunded orders never count. WooCommerce
          Analytics includes on-hold orders and deducts refunds, so its totals can differ.
        </AppText>
      </Section>
      <Section title="Top products">
        <AppText color="textSecondary">
          Ranked by revenue after discounts, without tax or shipping. Variations count toward their
          product.
        </AppText>
      </Section>
    </Sheet>
  );
}
