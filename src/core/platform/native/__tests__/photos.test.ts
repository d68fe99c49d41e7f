import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { photos } from '../photos';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe('takePhoto', () => {
  test('returns the URI of the captured photo', async () => {
    jest.mocked(launchCamera).mockResolvedValue({ assets: [{ uri: 'file:///camera.jpg' }] });

    await expect(photos.takePhoto()).resolves.toEqual({
      status: 'picked',
      uris: ['file:///camera.jpg'],
    });
  });

  test.each([
    { response: { didCancel: true }, status: 'cancelled' },
    { response: { errorCode: 'permission' }, status: 'denied' },
    { response: { errorCode: 'camera_unavailable' }, status: 'unavailable' },
    { response: { errorCode: 'others' }, status: 'failed' },
  ] as const)('maps $response to $status', async ({ response, status }) => {
    jest.mocked(launchCamera).mockResolvedValue(response);

    await expect(photos.takePhoto()).resolves.toEqual({ status });
  });
});

describe('pickFromLibrary', () => {
  const assets = [{ uri: 'file:///1.jpg' }, { uri: 'file:///2.heic' }, { uri: 'file:///3.png' }];

  test('requests unconverted photos up to selectionLimit, with no option that needs a permission', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets });

    await photos.pickFromLibrary(7);

    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      selectionLimit: 7,
      assetRepresentationMode: 'current',
    });
  });

  test('keeps the first URIs when the picker exceeds selectionLimit', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets });

    await expect(photos.pickFromLibrary(2)).resolves.toEqual({
      status: 'picked',
      uris: ['file:///1.jpg', 'file:///2.heic'],
    });
  });

  test('maps a permission error to denied', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'permission' });

    await expect(photos.pickFromLibrary(10)).resolves.toEqual({ status: 'denied' });
  });

  test('fails when no asset has a URI', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{}] });

    await expect(photos.pickFromLibrary(10)).resolves.toEqual({ status: 'failed' });
  });
});

describe('resizePhoto', () => {
  const options = { maxDimension: 2048, jpegQuality: 0.8 };
  const createResizedImage = jest.mocked(ImageResizer.createResizedImage);

  async function captureResizerArguments(sourceUri: string) {
    await photos.resizePhoto(sourceUri, options);
    const [uri, width, height, format, quality, rotation, , keepMeta, resizeOptions] =
      createResizedImage.mock.lastCall ?? [];
    return { uri, width, height, format, quality, rotation, keepMeta, ...resizeOptions };
  }

  beforeEach(() => {
    createResizedImage.mockResolvedValue({
      uri: 'file:///cache/resized.jpg',
      path: '/cache/resized.jpg',
      name: 'resized.jpg',
      size: 412_000,
      width: 1536,
      height: 2048,
    });
  });

  test('converts a HEIC to JPEG at quality 80 of 100', async () => {
    expect(await captureResizerArguments('file:///photo.heic')).toMatchObject({
      uri: 'file:///photo.heic',
      format: 'JPEG',
      quality: 80,
    });
  });

  test('does not enlarge a 1200 × 900 photo', async () => {
    expect(await captureResizerArguments('file:///1200x900.heic')).toMatchObject({
      onlyScaleDown: true,
    });
  });

  test('fits a 4032 × 3024 photo into a 2048 px square, whichever side is longer', async () => {
    expect(await captureResizerArguments('file:///4032x3024.jpg')).toMatchObject({
      width: 2048,
      height: 2048,
      mode: 'contain',
    });
  });

  test('adds no rotation to a photo with EXIF orientation 6', async () => {
    expect(await captureResizerArguments('file:///orientation-6.jpg')).toMatchObject({
      rotation: 0,
    });
  });

  test('discards the metadata of a photo with GPS tags', async () => {
    expect(await captureResizerArguments('file:///gps.jpg')).toMatchObject({ keepMeta: false });
  });

  test('returns the URI and size of the resized file', async () => {
    await expect(photos.resizePhoto('file:///photo.jpg', options)).resolves.toEqual({
      uri: 'file:///cache/resized.jpg',
      byteCount: 412_000,
    });
  });

  test('rejects when the source is not a readable image', async () => {
    createResizedImage.mockRejectedValue(new Error('Unable to load source image from path'));

    await expect(photos.resizePhoto('file:///corrupt.jpg', options)).rejects.toThrow(
      'Unable to load',
    );
  });
});
