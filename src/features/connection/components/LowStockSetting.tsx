import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useConnections, useCurrentStore } from '../../../stores/connections.context';
import { Card } from '../../../ui/components/Card';
import { ErrorText } from '../../../ui/components/ErrorText';
import { IconTile } from '../../../ui/components/IconTile';
import { InfoRow } from '../../../ui/components/InfoRow';
import { TextField } from '../../../ui/components/TextField';
import { spacing } from '../../../ui/tokens';
import { lowStockThresholdSchema } from '../connection.schema';

/** Saves each valid value as it is typed, because the number pad has no return key on iOS. */
export function LowStockSetting(): ReactElement {
  const store = useCurrentStore();
  const updateStore = useConnections(state => state.updateStore);
  const [text, setText] = useState(String(store.lowStockThreshold));
  const error = lowStockThresholdSchema.safeParse(text).error?.issues[0]?.message;

  function handleChangeText(nextText: string): void {
    setText(nextText);
    const lowStockThreshold = lowStockThresholdSchema.safeParse(nextText).data;
    if (lowStockThreshold !== undefined) updateStore(store.id, { lowStockThreshold });
  }

  return (
    <Card style={styles.card}>
      <InfoRow
        title="Low stock"
        subtitle="At this number or fewer"
        leading={<IconTile icon="alert-circle-outline" />}
        value={
          <TextField
            label="Low stock threshold"
            isLabelHidden
            isCentered
            isInvalid={error !== undefined}
            inputMode="numeric"
            selectTextOnFocus
            value={text}
            onChangeText={handleChangeText}
            style={styles.field}
          />
        }
      />
      {error !== undefined && (
        <ErrorText message={`${error}. It stays at ${store.lowStockThreshold} until then.`} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  field: { width: 80 },
});
