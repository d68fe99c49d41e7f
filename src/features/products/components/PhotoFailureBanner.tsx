import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner } from '../../../ui/components/Banner';
import { useErrorPresentation } from '../../connection/useErrorPresentation';
import { describeLocalFailure } from '../photos.messages';
import type { ProductFormValues } from '../productForm.schema';
import type { PhotoUploads } from '../usePhotoUploads';

/** Explains the first failed upload among the `photos` of the surrounding FormProvider. */
export function PhotoFailureBanner({
  uploadByKey,
}: Pick<PhotoUploads, 'uploadByKey'>): ReactElement | null {
  const presentError = useErrorPresentation();
  const photos = useWatch<ProductFormValues, 'photos'>({ name: 'photos' });
  const uploads = photos.map(photo => uploadByKey[photo.key]);
  const failedUpload = uploads.find(upload => upload?.status === 'failed');
  if (failedUpload === undefined) return null;

  const { failure } = failedUpload;
  const { title, ...presentation } =
    failure.reason === 'request' ? presentError(failure.error) : describeLocalFailure(failure);

  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={`Photo ${uploads.indexOf(failedUpload) + 1}: ${title}`}
      {...presentation}
    />
  );
}
