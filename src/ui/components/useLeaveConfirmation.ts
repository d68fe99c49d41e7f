import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';

import { discardChangesConfirmation, useConfirmation } from './useConfirmation';

interface LeaveConfirmation {
  /** Lets the next navigation pass without a question, such as the one that follows a save. */
  allowLeaving: () => void;
  confirmationDialog: ReactElement | null;
}

/** Asks before a button, a back gesture or Android's Back removes a screen with unsaved changes. */
export function useLeaveConfirmation(hasUnsavedChanges: boolean): LeaveConfirmation {
  const navigation = useNavigation();
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowed.current || (await requestConfirmation(discardChangesConfirmation))) {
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
