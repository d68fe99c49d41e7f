import type { ReactElement } from 'react';

import { OptionSheet, type SheetOption } from '../../../ui/components/OptionSheet';
import { movePhoto, removePhoto, type EditorPhoto } from '../photos.rules';

type PhotoAction = 'setAsMain' | 'moveLeft' | 'moveRight' | 'remove';

interface PhotoMenuProps {
  isVisible: boolean;
  photo: EditorPhoto;
  photos: EditorPhoto[];
  onChange: (photos: EditorPhoto[]) => void;
  onClose: () => void;
}

/** Offers every gallery change without dragging. */
export function PhotoMenu({
  isVisible,
  photo,
  photos,
  onChange,
  onClose,
}: PhotoMenuProps): ReactElement {
  const index = photos.findIndex(({ key }) => key === photo.key);
  const options: SheetOption<PhotoAction>[] = [];
  if (index > 0) {
    options.push(
      { value: 'setAsMain', label: 'Set as main', icon: 'star-outline' },
      { value: 'moveLeft', label: 'Move left', icon: 'arrow-back' },
    );
  }
  if (index < photos.length - 1) {
    options.push({ value: 'moveRight', label: 'Move right', icon: 'arrow-forward' });
  }
  options.push({ value: 'remove', label: 'Remove', icon: 'trash-outline', tone: 'danger' });

  function applyAction(action: PhotoAction): void {
    if (action === 'remove') return onChange(removePhoto(photos, photo));
    const targetIndex = { setAsMain: 0, moveLeft: index - 1, moveRight: index + 1 }[action];
    onChange(movePhoto(photos, photo, targetIndex));
  }

  return (
    <OptionSheet
      isVisible={isVisible}
      title={index === 0 ? 'Main photo' : `Photo ${index + 1}`}
      options={options}
      onSelect={applyAction}
      onClose={onClose}
    />
  );
}
