import { getAdapter, type AxiosAdapter } from 'axios';
import type { UploadPart } from '../platformServices';

// XMLHttpRequest reports upload progress and responseURL; React Native's fetch has no upload progress.
export const httpAdapter: AxiosAdapter = getAdapter('xhr');

export function createJpegUploadPart(uri: string, fileName: string): Promise<UploadPart> {
  return Promise.resolve({ uri, name: fileName, type: 'image/jpeg' });
}
