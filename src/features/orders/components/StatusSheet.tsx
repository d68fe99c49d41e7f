import type { ReactElement } from 'react';

import { OptionSheet } from '../../../ui/components/OptionSheet';
import { statusOptions } from '../orders.labels';
import type { SelectableOrderStatus } from '../orders.schema';

interface StatusSheetProps {
  isVisible: boolean;
  currentStatus?: string;
  onSelect: (status: SelectableOrderStatus) => void;
  onClose: () => void;
}

export function StatusSheet({ currentStatus, ...sheetProps }: StatusSheetProps): ReactElement {
  return (
    <OptionSheet
      title="Change status"
      options={statusOptions}
      value={statusOptions.find(option => option.value === currentStatus)?.value}
      {...sheetProps}
    />
  );
}
