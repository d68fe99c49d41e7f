import type { ReactElement } from 'react';

import { Badge } from '../../../ui/components/Badge';
import type { Tone } from '../../../ui/tokens';

const toneByStatus = new Map<string, Tone>([
  ['processing', 'info'],
  ['completed', 'success'],
  ['on-hold', 'warning'],
  ['cancelled', 'danger'],
  ['failed', 'danger'],
]);

interface OrderStatusBadgeProps {
  status: string;
  label: string;
}

export function OrderStatusBadge({ status, label }: OrderStatusBadgeProps): ReactElement {
  return <Badge label={label} tone={toneByStatus.get(status) ?? 'neutral'} />;
}
