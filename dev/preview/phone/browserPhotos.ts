import type { PhotoPickResult, Photos } from '../../../src/core/platform/platformServices';

function chooseImageFiles(selectionLimit: number): Promise<PhotoPickResult> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = selectionLimit > 1;

  return new Promise(resolve => {
    input.addEventListener('cancel', () => resolve({ status: 'cancelled' }));
    input.addEventListener('change', () => {
      const files = [...(input.files ?? [])].slice(0, selectionLimit);
      resolve({ status: 'picked', uris: files.map(file => URL.createObjectURL(file)) });
    });
    input.click();
  });
}

/** The file chooser stands in for both the camera and the photo library. */
export const browserPhotos: Photos = {
  takePhoto: () => chooseImageFiles(1),
  pickFromLibrary: chooseImageFiles,

  async resizePhoto(uri, { maxDimension, jpegQuality }) {
    const response = await fetch(uri);
    const bitmap = await createImageBitmap(await response.blob());
    const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(
      Math.round(bitmap.width * scale),
      Math.round(bitmap.height * scale),
    );
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);

    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: jpegQuality });
    return { uri: URL.createObjectURL(jpeg), byteCount: jpeg.size };
  },
};
