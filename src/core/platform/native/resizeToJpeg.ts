// Metro's inline requires defer named imports only, so this default import has a module of its own.
import ImageResizer from '@bam.tech/react-native-image-resizer';
import type { PhotoResizeOptions } from '../platformServices';

export async function resizeToJpeg(
  uri: string,
  { maxDimension, jpegQuality }: PhotoResizeOptions,
): Promise<{ uri: string; byteCount: number }> {
  const qualityPercent = Math.round(jpegQuality * 100);
  // The resizer applies the EXIF orientation itself; this rotation would be added to it.
  const rotationDegrees = 0;
  // Null selects the cache directory.
  const outputDirectory = null;
  // Metadata includes the GPS position, and product photos are public.
  const shouldKeepMetadata = false;

  const image = await ImageResizer.createResizedImage(
    uri,
    maxDimension,
    maxDimension,
    'JPEG',
    qualityPercent,
    rotationDegrees,
    outputDirectory,
    shouldKeepMetadata,
    { mode: 'contain', onlyScaleDown: true },
  );
  return { uri: image.uri, byteCount: image.size };
}
