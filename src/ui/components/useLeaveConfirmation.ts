import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';

import {
  discardChangesConfirmation,
  useConfirmation,
  type ConfirmationOptions,
} from './useConfirmation';

const leaveWhileSavingConfirmation: ConfirmationOptions = {
  title: 'Leave while saving?',
  message: 'Your changes are on their way to the store. If saving fails, they are lost.',
  confirmLabel: 'Leave',
  cancelLabel: 'Wait',
  isDestructive: true,
};

interface LeaveConfirmation {
  /** Lets the next navigation pass without a question, such as the one that follows a save. */
  allowLeaving: () => void;
  confirmationDialog: ReactElement | null;
}

/** Asks before a button, a back gesture or Android's Back removes a screen with unsaved changes. */
export function useLeaveConfirmation(
  hasUnsavedChanges: boolean,
  isSaving = false,
): LeaveConfirmation {
  const navigation = useNavigation();
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const confirmation = isSaving ? leaveWhileSavingConfirmation : discardChangesConfirmation;
    if (isLeavingAllowed.current || (await requestConfirmation(confirmation))) {
      navigation.dispatch(data.action);
    }
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    confirmationDialog,
  };
}
