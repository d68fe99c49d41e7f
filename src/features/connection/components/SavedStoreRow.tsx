import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatFetchTime } from '../../../core/format/formatStoreDate';
import type { SavedStore } from '../../../stores/connections.store';
import { Card } from '../../../ui/components/Card';
import { IconButton } from '../../../ui/components/IconButton';
import { IconTile } from '../../../ui/components/IconTile';
import { InfoRow } from '../../../ui/components/InfoRow';
import { Touchable } from '../../../ui/components/Touchable';
import { spacing } from '../../../ui/tokens';
import { getStoreTitle } from '../getStoreTitle';
import { getDisplayAddress } from '../storeAddress';

export function describeStoreSync({ baseUrl, isHttps, lastSyncAt }: SavedStore): string {
  const address = isHttps ? getDisplayAddress(baseUrl) : baseUrl;
  const syncText = lastSyncAt ? `Synced ${formatFetchTime(Date.parse(lastSyncAt))}` : 'Not synced';
  return `${address}\n${syncText}`;
}

interface SavedStoreRowProps {
  store: SavedStore;
  isCurrent: boolean;
  onSelect: () => void;
  onRemove: () => void;
}

export function SavedStoreRow({
  store,
  isCurrent,
  onSelect,
  onRemove,
}: SavedStoreRowProps): ReactElement {
  const title = getStoreTitle(store);

  return (
    <Card style={styles.card}>
      <View style={styles.store}>
        <Touchable aria-selected={isCurrent} onPress={onSelect}>
          <InfoRow
            title={title}
            subtitle={describeStoreSync(store)}
            leading={
              isCurrent ? (
                <IconTile icon="checkmark" color="onPrimary" background="primary" />
              ) : (
                <IconTile icon="storefront-outline" />
              )
            }
          />
        </Touchable>
      </View>
      <IconButton
        icon="trash-outline"
        accessibilityLabel={`Remove ${title}`}
        variant="onCard"
        color="danger"
        onPress={onRemove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  store: { flex: 1 },
});
