import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatInteger } from '../../../core/format/formatCount';
import { AppText } from '../../../ui/components/AppText';
import { TextButton } from '../../../ui/components/TextButton';
import { spacing } from '../../../ui/tokens';
import { useOfflineReason } from '../../connection/useOfflineReason';
import type { SelectableOrderStatus } from '../orders.schema';
import type { OrderSelection } from '../useOrderSelection';
import { StatusActionBar } from './StatusActionBar';

interface BulkActionBarProps {
  selection: OrderSelection;
  onSelectStatus: (status: SelectableOrderStatus) => void;
}

export function BulkActionBar({ selection, onSelectStatus }: BulkActionBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const offlineReason = useOfflineReason();
  const selectedCount = selection.selectedOrders.length;
  const isAllSelected = selectedCount === selection.selectableCount;

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <StatusActionBar
        disabledReason={offlineReason}
        notice={
          <View style={styles.selectionRow}>
            <AppText variant="bodyMedium" color="textSecondary" aria-live="polite">
              {selectedCount === 0 ? 'Choose orders' : `${formatInteger(selectedCount)} selected`}
            </AppText>
            {selection.selectableCount > 0 && (
              <TextButton
                label={
                  isAllSelected
                    ? 'Deselect all'
                    : `Select all ${formatInteger(selection.selectableCount)}`
                }
                onPress={selection.toggleAll}
              />
            )}
          </View>
        }
        hasCompleteButton
        isDisabled={selectedCount === 0 || offlineReason !== null}
        onSelectStatus={onSelectStatus}
      />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  selectionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginVertical: -spacing.sm,
  },
});
