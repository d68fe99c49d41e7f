import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatInteger } from '../../../core/format/formatCount';
import { ActionBar } from '../../../ui/components/ActionBar';
import { AppText } from '../../../ui/components/AppText';
import { Button } from '../../../ui/components/Button';
import { TextButton } from '../../../ui/components/TextButton';
import { spacing } from '../../../ui/tokens';
import { useOfflineReason } from '../../connection/useOfflineReason';
import type { SelectableOrderStatus } from '../orders.schema';
import type { OrderSelection } from '../useOrderSelection';
import { StatusSheet } from './StatusSheet';

interface BulkActionBarProps {
  selection: OrderSelection;
  onSelectStatus: (status: SelectableOrderStatus) => void;
}

export function BulkActionBar({ selection, onSelectStatus }: BulkActionBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const offlineReason = useOfflineReason();
  const [isStatusSheetVisible, setIsStatusSheetVisible] = useState(false);
  const selectedCount = selection.selectedOrders.length;
  const isAllSelected = selectedCount === selection.selectableCount;
  const isDisabled = selectedCount === 0 || offlineReason !== null;

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <ActionBar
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
        secondaryAction={
          <Button
            label="Change status"
            variant="secondary"
            isDisabled={isDisabled}
            onPress={() => setIsStatusSheetVisible(true)}
          />
        }
        primaryAction={
          <Button
            label="Mark completed"
            isDisabled={isDisabled}
            onPress={() => onSelectStatus('completed')}
          />
        }
      />
      <StatusSheet
        isVisible={isStatusSheetVisible}
        onSelect={onSelectStatus}
        onClose={() => setIsStatusSheetVisible(false)}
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
