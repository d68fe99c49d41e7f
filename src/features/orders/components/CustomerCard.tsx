import type { ReactElement } from 'react';

import { useOpenUrl } from '../../../core/platform/useOpenUrl';
import { IconButton } from '../../../ui/components/IconButton';
import { buildEmailUrl, buildPhoneUrl } from '../contactUrls';
import { getCustomerDisplayName } from '../orders.rules';
import type { Order } from '../orders.schema';
import { DetailCard } from './DetailCard';

export function CustomerCard({ customer }: Pick<Order, 'customer'>): ReactElement {
  const openUrl = useOpenUrl();
  const { name, email, phone } = customer;
  const contactLines = [email, phone].filter(line => line !== null);

  return (
    <DetailCard
      title={getCustomerDisplayName(name)}
      lines={contactLines.length > 0 ? contactLines : ['No email or phone number']}
    >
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
    </DetailCard>
  );
}
