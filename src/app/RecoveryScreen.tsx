import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';

import { MessageState } from '../ui/components/MessageState';

/** Shown after a render error, or when the saved stores cannot be read. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <MessageState
        icon="construct-outline"
        title="Tillside hit a problem"
        detail="Your store and everything that you saved are safe."
        action={{ label: 'Start again', onPress: resetErrorBoundary }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
