import { useState, type ReactElement } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export const discardChangesConfirmation: ConfirmationOptions = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

interface ConfirmationRequest extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
  /** Undefined while the dialog waits for the user. */
  isConfirmed?: boolean;
}

interface Confirmation {
  /** Resolves after the dialog is dismissed, so the caller can open another overlay. */
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
  /** Render this in the screen, or inside a Sheet to show it above that sheet. */
  confirmationDialog: ReactElement | null;
}

export function useConfirmation(): Confirmation {
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);

  function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
    return new Promise(resolve => setRequest({ ...options, resolve }));
  }

  if (request === null) return { requestConfirmation, confirmationDialog: null };

  const cancel = (): void => setRequest({ ...request, isConfirmed: false });

  const confirmationDialog = (
    <Dialog
      isVisible={request.isConfirmed === undefined}
      title={request.title}
      message={request.message}
      onRequestClose={cancel}
      onDismissed={() => {
        setRequest(null);
        request.resolve(request.isConfirmed === true);
      }}
    >
      <Button
        label={request.confirmLabel}
        variant={request.isDestructive ? 'destructive' : 'primary'}
        onPress={() => setRequest({ ...request, isConfirmed: true })}
      />
      <Button label={request.cancelLabel} variant="secondary" onPress={cancel} />
    </Dialog>
  );
  return { requestConfirmation, confirmationDialog };
}
