import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCopyText } from '../../../core/platform/useCopyText';
import { AppText } from '../../../ui/components/AppText';
import { Divider } from '../../../ui/components/Divider';
import { IconButton } from '../../../ui/components/IconButton';
import { Section } from '../../../ui/components/Section';
import { spacing, typography } from '../../../ui/tokens';
import { useIsCompactLayout } from '../../../ui/useIsCompactLayout';
import type { Address, Order } from '../orders.schema';

const LABEL_COLUMN_WIDTH = 76;

export function OrderAddressesSection({ order }: { order: Order }): ReactElement {
  return (
    <Section title="Addresses">
      <AddressRow label="Shipping" address={order.shipping} />
      <Divider />
      <AddressRow label="Billing" address={order.billing} />
      <Divider />
    </Section>
  );
}

interface AddressRowProps {
  label: string;
  address: Address | null;
}

function AddressRow({ label, address }: AddressRowProps): ReactElement {
  const copyText = useCopyText();
  const isCompactLayout = useIsCompactLayout();
  const addressText = address?.formattedLines.join('\n');

  return (
    <View style={styles.row}>
      <View style={[styles.text, !isCompactLayout && styles.columns]}>
        <AppText variant="secondary" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        <AppText color={addressText ? 'text' : 'textSecondary'} selectable style={styles.address}>
          {addressText || 'None given'}
        </AppText>
      </View>
      {addressText ? (
        <IconButton
          icon="copy-outline"
          accessibilityLabel={`Copy ${label.toLowerCase()} address`}
          color="textSecondary"
          onPress={() => copyText(addressText, `${label} address`)}
          style={styles.copyButton}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: spacing.xxs },
  text: { flex: 1 },
  columns: { flexDirection: 'row', columnGap: spacing.xs },
  label: { minWidth: LABEL_COLUMN_WIDTH, lineHeight: typography.body.lineHeight },
  address: { flexShrink: 1 },
  copyButton: { marginTop: -spacing.sm, marginRight: -spacing.sm },
});
