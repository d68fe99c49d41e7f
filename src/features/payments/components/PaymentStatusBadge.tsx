import type { ReactElement } from 'react';

import { Badge } from '../../../ui/components/Badge';
import { paymentStatusBadges } from '../payments.labels';
import type { PaymentStatus } from '../payments.schema';

export function PaymentStatusBadge({ status }: { status: PaymentStatus }): ReactElement {
  return <Badge {...paymentStatusBadges[status]} />;
}
