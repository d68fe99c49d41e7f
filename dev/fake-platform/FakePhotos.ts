import type {
  PhotoPickResult,
  PhotoResizeOptions,
  Photos,
} from '../../src/core/platform/platformServices';

const JPEG_URI_PREFIX = 'data:image/jpeg;base64,';
const JPEG_SIGNATURE = '\xff\xd8\xff\xe0';

/** Returns a data URI of `byteCount` bytes: the JPEG signature, then `name`, then padding. */
export function createPhotoUri(name: string, byteCount = 1024): string {
  return JPEG_URI_PREFIX + btoa((JPEG_SIGNATURE + name).padEnd(byteCount));
}

export class FakePhotos implements Photos {
  readonly resizeCalls: { uri: string; options: PhotoResizeOptions }[] = [];
  private readonly queuedResults: PhotoPickResult[] = [];

  /** Sets the result of the next camera or library call. With an empty queue, the user cancels. */
  queueResult(result: PhotoPickResult): void {
    this.queuedResults.push(result);
  }

  queuePhotos(...names: string[]): void {
    this.queueResult({ status: 'picked', uris: names.map(name => createPhotoUri(name)) });
  }

  takePhoto = (): Promise<PhotoPickResult> => this.pickFromLibrary(1);

  pickFromLibrary = async (selectionLimit: number): Promise<PhotoPickResult> => {
    const result = this.queuedResults.shift() ?? { status: 'cancelled' };
    return result.status === 'picked'
      ? { status: 'picked', uris: result.uris.slice(0, selectionLimit) }
      : result;
  };

  resizePhoto: Photos['resizePhoto'] = async (uri, options) => {
    this.resizeCalls.push({ uri, options });
    if (!uri.startsWith(JPEG_URI_PREFIX)) throw new Error(`Unreadable image: uri=${uri}`);
    return { uri, byteCount: atob(uri.slice(JPEG_URI_PREFIX.length)).length };
  };
}
