import type { ReactElement } from 'react';

import { useCopyText } from '../../../core/platform/useCopyText';
import { useOpenUrl } from '../../../core/platform/useOpenUrl';
import { AppText } from '../../../ui/components/AppText';
import { IconButton } from '../../../ui/components/IconButton';
import { Section } from '../../../ui/components/Section';
import { TextButton } from '../../../ui/components/TextButton';
import type { Order, Tracking } from '../orders.schema';
import { DetailCard } from './DetailCard';

interface OrderTrackingSectionProps {
  order: Order;
  isEditable: boolean;
  onEdit: () => void;
}

export function OrderTrackingSection({
  order: { status, tracking },
  isEditable,
  onEdit,
}: OrderTrackingSectionProps): ReactElement | null {
  const isCompleted = status === 'completed';
  if (tracking === null && !isCompleted) return null;

  return (
    <Section
      title="Tracking"
      action={
        isCompleted && (
          <TextButton
            label={tracking ? 'Edit tracking' : 'Add tracking'}
            isLink
            isDisabled={!isEditable}
            onPress={onEdit}
          />
        )
      }
    >
      {tracking ? (
        <TrackingCard {...tracking} />
      ) : (
        <AppText color="textSecondary">No tracking number yet.</AppText>
      )}
    </Section>
  );
}

function TrackingCard({ carrier, number, url }: Tracking): ReactElement {
  const copyText = useCopyText();
  const openUrl = useOpenUrl();

  return (
    <DetailCard title={carrier || 'Shipment'} lines={[number || (url ?? 'No tracking number')]}>
      {number !== '' && (
        <IconButton
          icon="copy-outline"
          accessibilityLabel="Copy tracking number"
          variant="onCard"
          onPress={() => copyText(number, 'Tracking number')}
        />
      )}
      {url !== null && (
        <IconButton
          icon="open-outline"
          accessibilityLabel="Open tracking link"
          variant="onCard"
          onPress={() => openUrl(url)}
        />
      )}
    </DetailCard>
  );
}
