import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { usePlatformServices } from '../../../core/platform/platformServices.context';
import { useIsOffline } from '../../../core/session/storeSession.context';
import { AppText } from '../../../ui/components/AppText';
import { Banner } from '../../../ui/components/Banner';
import { OptionSheet, type SheetOption } from '../../../ui/components/OptionSheet';
import { Section } from '../../../ui/components/Section';
import { describePickFailure } from '../photos.messages';
import { MAX_PHOTO_COUNT, type EditorPhoto } from '../photos.rules';
import type { ProductFormValues } from '../productForm.schema';
import { usePhotoPicker, type PhotoSource } from '../usePhotoPicker';
import type { PhotoUploads } from '../usePhotoUploads';
import { PhotoMenu } from './PhotoMenu';
import { PhotoStrip } from './PhotoStrip';

const SOURCE_OPTIONS: SheetOption<PhotoSource>[] = [
  { value: 'camera', label: 'Take photo', icon: 'camera-outline' },
  { value: 'library', label: 'Choose from library', icon: 'images-outline' },
];

function describePhotoCount(count: number): string {
  if (count === 0) return `Up to ${MAX_PHOTO_COUNT}`;
  if (count > MAX_PHOTO_COUNT) return `${count} photos · hold to reorder`;
  return `${count} of ${MAX_PHOTO_COUNT}${count > 1 ? ' · hold to reorder' : ''}`;
}

interface PhotoSectionProps {
  uploads: PhotoUploads;
  isLocked: boolean;
}

/** The `photos` field of the surrounding FormProvider. */
export function PhotoSection({ uploads, isLocked }: PhotoSectionProps): ReactElement {
  const { permissions } = usePlatformServices();
  const isOffline = useIsOffline();
  const { getValues } = useFormContext<ProductFormValues>();
  const { value: photos, onChange } = useController<ProductFormValues, 'photos'>({
    name: 'photos',
  }).field;
  const { pickPhotos, failure } = usePhotoPicker();
  const [visibleSheet, setVisibleSheet] = useState<'source' | 'menu' | null>(null);
  const [menuPhoto, setMenuPhoto] = useState<EditorPhoto | null>(null);

  function openSheet(sheet: 'source' | 'menu'): void {
    Keyboard.dismiss();
    setVisibleSheet(sheet);
  }

  function openMenu(photo: EditorPhoto): void {
    setMenuPhoto(photo);
    openSheet('menu');
  }

  async function addPhotos(source: PhotoSource): Promise<void> {
    const pickedPhotos = await pickPhotos(source, MAX_PHOTO_COUNT - photos.length);
    onChange([...getValues('photos'), ...pickedPhotos]);
  }

  return (
    <Section
      title="Photos"
      action={
        <AppText variant="secondary" color="textSecondary">
          {describePhotoCount(photos.length)}
        </AppText>
      }
    >
      <PhotoStrip
        photos={photos}
        uploadByKey={uploads.uploadByKey}
        isLocked={isLocked}
        onReorder={onChange}
        onOpenMenu={openMenu}
        onRetry={photo => (isOffline ? openMenu(photo) : uploads.uploadPhotos([photo]))}
        onAdd={() => openSheet('source')}
      />
      {failure && (
        <Banner
          tone="warning"
          isAnnounced
          icon={failure.source === 'camera' ? 'camera-outline' : 'images-outline'}
          {...describePickFailure(failure)}
          action={
            failure.reason === 'denied'
              ? { label: 'Settings', onPress: () => permissions.openSystemSettings() }
              : undefined
          }
        />
      )}
      <OptionSheet
        isVisible={visibleSheet === 'source'}
        title="Add photos"
        options={SOURCE_OPTIONS}
        onSelect={addPhotos}
        onClose={() => setVisibleSheet(null)}
      />
      {menuPhoto && (
        <PhotoMenu
          isVisible={visibleSheet === 'menu'}
          photo={menuPhoto}
          photos={photos}
          onChange={onChange}
          onClose={() => setVisibleSheet(null)}
        />
      )}
    </Section>
  );
}
