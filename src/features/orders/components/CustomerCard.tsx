import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenUrl } from '../../../core/platform/useOpenUrl';
import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { IconButton } from '../../../ui/components/IconButton';
import { spacing } from '../../../ui/tokens';
import { useIsCompactLayout } from '../../../ui/useIsCompactLayout';
import { buildEmailUrl, buildPhoneUrl } from '../contactUrls';
import { getCustomerDisplayName } from '../orders.rules';
import type { Order } from '../orders.schema';

export function CustomerCard({ customer }: Pick<Order, 'customer'>): ReactElement {
  const openUrl = useOpenUrl();
  const isCompactLayout = useIsCompactLayout();
  const { name, email, phone } = customer;
  const contactLines = [email, phone].filter(line => line !== null);

  return (
    <Card style={isCompactLayout ? undefined : styles.row}>
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={4} selectable>
          {getCustomerDisplayName(name)}
        </AppText>
        {(contactLines.length > 0 ? contactLines : ['No email or phone number']).map(line => (
          <AppText key={line} variant="secondary" color="textSecondary" selectable>
            {line}
          </AppText>
        ))}
      </View>
      <View style={styles.actions}>
        {phone !== null && (
          <IconButton
            icon="call-outline"
            accessibilityLabel="Call customer"
            variant="onCard"
            onPress={() => openUrl(buildPhoneUrl(phone))}
          />
        )}
        {email !== null && (
          <IconButton
            icon="mail-outline"
            accessibilityLabel="Email customer"
            variant="onCard"
            onPress={() => openUrl(buildEmailUrl(email))}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
