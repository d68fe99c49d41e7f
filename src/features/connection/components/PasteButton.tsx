import type { ReactElement } from 'react';

import { usePlatformServices } from '../../../core/platform/platformServices.context';
import { TextButton } from '../../../ui/components/TextButton';

interface PasteButtonProps {
  /** Completes the accessible label: "Paste tracking number". */
  fieldLabel: string;
  isDisabled: boolean;
  onPaste: (text: string) => void;
}

export function PasteButton({ fieldLabel, isDisabled, onPaste }: PasteButtonProps): ReactElement {
  const { clipboard } = usePlatformServices();

  async function pasteText(): Promise<void> {
    // iOS also returns no text when the user refuses its paste prompt.
    const text = (await clipboard.getText()).trim();
    if (text !== '') onPaste(text);
  }

  return (
    <TextButton
      label="Paste"
      accessibilityLabel={`Paste ${fieldLabel}`}
      isDisabled={isDisabled}
      onPress={pasteText}
    />
  );
}
