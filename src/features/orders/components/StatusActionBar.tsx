import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionBar } from '../../../ui/components/ActionBar';
import { Button } from '../../../ui/components/Button';
import { OptionSheet } from '../../../ui/components/OptionSheet';
import { spacing } from '../../../ui/tokens';
import { statusOptions } from '../orders.labels';
import type { SelectableOrderStatus } from '../orders.schema';

interface StatusActionBarProps {
  notice: ReactNode;
  currentStatus?: string;
  hasCompleteButton: boolean;
  isDisabled: boolean;
  disabledReason: string | null;
  isSaving?: boolean;
  onSelectStatus: (status: SelectableOrderStatus) => void;
}

/** The status selector of one order or of a selection. */
export function StatusActionBar({
  notice,
  currentStatus,
  hasCompleteButton,
  isDisabled,
  disabledReason,
  isSaving = false,
  onSelectStatus,
}: StatusActionBarProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasTwoButtons = hasCompleteButton && !isSaving;

  const selectorButton = (
    <Button
      label={isSaving ? 'Saving…' : 'Change status'}
      variant={hasTwoButtons || isDisabled ? 'secondary' : 'primary'}
      isDisabled={isDisabled}
      isLoading={isSaving}
      onPress={() => setIsSheetVisible(true)}
      style={styles.button}
    />
  );
  const completeButton = (
    <Button
      label="Mark completed"
      isDisabled={isDisabled}
      onPress={() => onSelectStatus('completed')}
      style={styles.button}
    />
  );

  return (
    <>
      <ActionBar
        notice={notice}
        disabledReason={disabledReason}
        secondaryAction={hasTwoButtons && selectorButton}
        primaryAction={hasTwoButtons ? completeButton : selectorButton}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title="Change status"
        options={statusOptions}
        value={statusOptions.find(option => option.value === currentStatus)?.value}
        onSelect={onSelectStatus}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps both labels on one line at 320 points.
  button: { paddingHorizontal: spacing.sm },
});
