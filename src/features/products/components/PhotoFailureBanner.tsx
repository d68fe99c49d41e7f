import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Banner } from '../../../ui/components/Banner';
import { useErrorPresentation } from '../../connection/useErrorPresentation';
import { describeLocalFailure } from '../photos.messages';
import { removePhoto } from '../photos.rules';
import type { ProductFormValues } from '../productForm.schema';
import type { PhotoUploads } from '../usePhotoUploads';

/** Explains the first failed upload among the `photos` of the surrounding FormProvider. */
export function PhotoFailureBanner({
  uploadByKey,
}: Pick<PhotoUploads, 'uploadByKey'>): ReactElement | null {
  const presentError = useErrorPresentation();
  const { control, setValue } = useFormContext<ProductFormValues>();
  const photos = useWatch({ control, name: 'photos' });
  const photo = photos.find(({ key }) => uploadByKey[key]?.status === 'failed');
  const upload = photo && uploadByKey[photo.key];
  if (photo === undefined || upload?.status !== 'failed') return null;

  const removeFailedPhoto = (): void =>
    setValue('photos', removePhoto(photos, photo), { shouldDirty: true });
  const { failure } = upload;
  const { title, detail, action } =
    failure.reason === 'request'
      ? presentError(failure.error)
      : { ...describeLocalFailure(failure), action: undefined };

  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={`Photo ${photos.indexOf(photo) + 1}: ${title}`}
      detail={detail}
      action={action ?? { label: 'Remove', onPress: removeFailedPhoto }}
    />
  );
}
