import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../tokens';

interface FieldGroupProps {
  /** Blocks touches: text typed during a save would be lost when the form closes. */
  isLocked: boolean;
  children: ReactNode;
}

export function FieldGroup({ isLocked, children }: FieldGroupProps): ReactElement {
  return (
    <View pointerEvents={isLocked ? 'box-only' : 'auto'} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.lg },
});
