import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCopyText } from '../../../core/platform/useCopyText';
import { useOpenUrl } from '../../../core/platform/useOpenUrl';
import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { IconButton } from '../../../ui/components/IconButton';
import { InfoRow } from '../../../ui/components/InfoRow';
import { Section } from '../../../ui/components/Section';
import { TextButton } from '../../../ui/components/TextButton';
import { spacing } from '../../../ui/tokens';
import type { Order, Tracking } from '../orders.schema';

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
    <Card>
      <InfoRow
        title={carrier || 'Shipment'}
        subtitle={number || url}
        trailing={
          <View style={styles.actions}>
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
          </View>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
});
