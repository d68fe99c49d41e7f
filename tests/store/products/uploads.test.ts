import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ILLUSTRATION_DIRECTORY } from '../../../dev/fake-store/media/image.record';
import { endpoints } from '../../../src/core/api/endpoints';
import { storeInfoSchema } from '../../../src/core/api/storeInfo.schema';
import {
  createPhotoFile,
  createUniqueWord,
  getInvalidFields,
  PHOTO_BYTES,
  setUpCatalog,
} from '../../contract/products/support/setUpCatalog';
import { requestAsAdministrator } from '../support/testStore';

const { api, store } = setUpCatalog();

const PNG_BYTES = readFileSync(path.join(ILLUSTRATION_DIRECTORY, 'linen-tote.png'));
const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

function createPaddedPhoto(byteCount: number) {
  return new File([PHOTO_BYTES, Buffer.alloc(byteCount - PHOTO_BYTES.length)], 'photo.jpg');
}

describe('file type', () => {
  test('comes from the content instead of the name', async () => {
    const image = await api.uploadImage(new File([PNG_BYTES], 'photo.jpg', { type: 'image/jpeg' }));

    expect(image.url).toMatch(/\.png$/);
  });

  test.each(['photo.php', 'photo.php.jpg', '../../photo.jpg', '.htaccess', 'blob', '写真 🧸.HEIC'])(
    'a JPEG named %j is stored as a JPEG in the uploads directory',
    async name => {
      const image = await api.uploadImage(createPhotoFile(name));

      expect(image.url).toMatch(/\/uploads\/\d+\/\d+\/(?!.*\.php\.)[^/]+\.jpg$/);
    },
  );

  test.each([
    [
      'a JPEG signature followed by text',
      Buffer.concat([PHOTO_BYTES.subarray(0, 4), Buffer.from('text')]),
    ],
    ['a PNG header without pixels', PNG_BYTES.subarray(0, 100)],
    ['a GIF signature followed by text', Buffer.from('GIF89a\x01\x00\x01\x00 and some text')],
    ['a PDF', Buffer.from('%PDF-1.4\n%%EOF')],
  ])('refuses %s', async (_, bytes) => {
    const request = api.uploadImage(new File([bytes], 'photo.jpg'));

    expect(await getInvalidFields(request)).toEqual(['file']);
  });

  test('a refused file is not added to the media library', async () => {
    const name = createUniqueWord();
    await getInvalidFields(api.uploadImage(new File(['text'], `${name}.jpg`)));

    expect(await requestAsAdministrator('GET', `/wp/v2/media?search=${name}`)).toEqual([]);
  });
});

describe('limits', () => {
  let maxUploadBytes: number;

  beforeAll(async () => {
    const storeInfo = await store.client.get(endpoints.status, { schema: storeInfoSchema });
    maxUploadBytes = storeInfo.maxUploadBytes!;
  });

  test('accepts a file of exactly maxUploadBytes', async () => {
    expect((await api.uploadImage(createPaddedPhoto(maxUploadBytes))).id).toBeGreaterThan(0);
  });

  test.each([
    ['one byte over', () => maxUploadBytes + 1],
    ['five times', () => maxUploadBytes * 5],
  ])('refuses a file %s the limit, and names the limit', async (_, getByteCount) => {
    await expect(api.uploadImage(createPaddedPhoto(getByteCount()))).rejects.toMatchObject({
      kind: 'payloadTooLarge',
      details: { serverMessage: expect.stringContaining(`${maxUploadBytes / 1024 ** 2} MB`) },
    });
  });

  test('refuses 900 megapixels by the header, and names the limit', async () => {
    const bytes = Buffer.from(PNG_BYTES);
    bytes.writeUInt32BE(30_000, PNG_WIDTH_OFFSET);
    bytes.writeUInt32BE(30_000, PNG_HEIGHT_OFFSET);

    await expect(api.uploadImage(new File([bytes], 'photo.png'))).rejects.toMatchObject({
      details: { fieldErrors: { file: expect.stringContaining('25 megapixels') } },
    });
  });
});

test('the thumbnail is a resized file', async () => {
  expect((await api.uploadImage()).thumbnailUrl).toMatch(/-\d+x\d+\.jpg$/);
});
