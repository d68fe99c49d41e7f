import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStoreSession } from '../../../core/session/storeSession.context';
import { DisabledReason } from '../../../ui/components/DisabledReason';
import { TextButton } from '../../../ui/components/TextButton';
import { spacing } from '../../../ui/tokens';
import { useOfflineReason } from '../useOfflineReason';

/** Explains a disabled save where the offline banner and its Retry are not visible. */
export function OfflineNotice(): ReactElement | null {
  const offlineReason = useOfflineReason();
  const { cacheStore } = useStoreSession();
  if (offlineReason === null) return null;

  return (
    <View style={styles.row}>
      <DisabledReason reason={offlineReason} />
      <TextButton label="Check again" isLink onPress={() => cacheStore.getState().invalidate()} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.sm },
});
