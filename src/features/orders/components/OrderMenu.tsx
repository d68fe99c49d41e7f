import type { ReactElement } from 'react';

import { useCopyText } from '../../../core/platform/useCopyText';
import { useOpenUrl } from '../../../core/platform/useOpenUrl';
import { OptionSheet, type SheetOption } from '../../../ui/components/OptionSheet';
import type { Order } from '../orders.schema';

type MenuAction = 'addNote' | 'copyNumber' | 'openAdmin';

interface OrderMenuProps {
  order: Order;
  isVisible: boolean;
  disabledReason: string | null;
  onAddNote: () => void;
  onClose: () => void;
}

export function OrderMenu({
  order,
  isVisible,
  disabledReason,
  onAddNote,
  onClose,
}: OrderMenuProps): ReactElement {
  const copyText = useCopyText();
  const openUrl = useOpenUrl();

  const options: SheetOption<MenuAction>[] = [
    {
      value: 'addNote',
      label: 'Add note',
      description: disabledReason ?? 'Private, or to the customer',
      icon: 'create-outline',
      isDisabled: disabledReason !== null,
    },
    { value: 'copyNumber', label: 'Copy order number', icon: 'copy-outline' },
    {
      value: 'openAdmin',
      label: 'Open in WordPress',
      description: 'Refund, or edit items and addresses',
      icon: 'open-outline',
    },
  ];
  const handlers: Record<MenuAction, () => void> = {
    addNote: onAddNote,
    copyNumber: () => copyText(order.number, 'Order number'),
    openAdmin: () => openUrl(order.adminUrl),
  };

  return (
    <OptionSheet
      isVisible={isVisible}
      title={`Order #${order.number}`}
      options={options}
      onSelect={action => handlers[action]()}
      onClose={onClose}
    />
  );
}
