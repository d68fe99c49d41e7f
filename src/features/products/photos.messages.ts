import { formatByteCount } from '../../core/format/formatByteCount';
import type { PhotoPickFailure } from './usePhotoPicker';
import type { PhotoFailure } from './usePhotoUploads';

interface Message {
  title: string;
  detail: string;
}

const pickFailureMessages: Record<
  PhotoPickFailure['source'],
  Record<PhotoPickFailure['reason'], Message>
> = {
  camera: {
    denied: {
      title: 'Camera access is off',
      detail: 'Tillside needs it to take product photos. You can still choose from your library.',
    },
    unavailable: {
      title: 'No camera available',
      detail: 'Choose a photo from your library instead.',
    },
    failed: {
      title: 'The photo was not taken',
      detail: 'Try again, or choose from your library.',
    },
  },
  library: {
    denied: {
      title: 'Photo access is off',
      detail: 'Tillside needs it to add photos from your library. You can still take a photo.',
    },
    unavailable: { title: 'No photo library available', detail: 'Take a photo instead.' },
    failed: { title: 'Those photos did not open', detail: 'Try again, or take a photo.' },
  },
};

export function describePickFailure({ source, reason }: PhotoPickFailure): Message {
  return pickFailureMessages[source][reason];
}

/** Describes a photo that the app refused before any request. */
export function describeLocalFailure(
  failure: Exclude<PhotoFailure, { reason: 'request' }>,
): Message {
  if (failure.reason === 'unreadable') {
    return { title: 'Can’t read this image', detail: 'Remove it and add another.' };
  }
  return {
    title: 'Too large for the store',
    detail: `Your store’s limit is ${formatByteCount(failure.maxByteCount)}. Remove it, or ask your host to raise the upload limit.`,
  };
}

/** False when the same image would fail in the same way again. */
export function canRetryUpload(failure: PhotoFailure): boolean {
  return (
    failure.reason === 'request' && !['payloadTooLarge', 'validation'].includes(failure.error.kind)
  );
}
