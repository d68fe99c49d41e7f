import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Says why a nearby action is disabled. Renders nothing without a `reason`. */
export function DisabledReason({ reason }: { reason?: string | null }): ReactElement | null {
  if (!reason) return null;

  return (
    <View style={styles.row}>
      <Icon name="lock-closed" size="sm" color="textSecondary" />
      <AppText variant="secondary" color="textSecondary" style={styles.text}>
        {reason}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
