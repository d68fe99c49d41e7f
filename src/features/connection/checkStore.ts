import type { AxiosAdapter } from 'axios';

import { ApiError, toApiError } from '../../core/api/ApiError';
import { createApiClient } from '../../core/api/createApiClient';
import type { StoreInfo } from '../../core/api/storeInfo.schema';
import { getStoreInfo } from './connection.service';
import { isTrustedRedirect, parseStoreAddress } from './storeAddress';

const MAX_REDIRECT_COUNT = 3;

export type StoreCheck =
  | { status: 'verified'; baseUrl: string; storeInfo: StoreInfo }
  /** The store redirects to `baseUrl`, where the key may go only with the owner's consent. */
  | { status: 'moved'; baseUrl: string }
  | { status: 'failed'; error: ApiError };

interface StoreCheckOptions {
  baseUrl: string;
  connectionKey: string;
  httpAdapter: AxiosAdapter;
  signal: AbortSignal;
}

/** Calls the status route, and repeats it at the final address after a trusted redirect. */
export async function checkStore(
  options: StoreCheckOptions,
  redirectCount = 0,
): Promise<StoreCheck> {
  const { baseUrl, connectionKey, httpAdapter, signal } = options;
  const client = createApiClient({
    baseUrl,
    httpAdapter,
    getConnectionKey: () => Promise.resolve(connectionKey),
  });

  try {
    return { status: 'verified', baseUrl, storeInfo: await getStoreInfo(client, signal) };
  } catch (thrownError) {
    const error = toApiError(thrownError);
    if (error.kind !== 'redirected' && error.kind !== 'unreadableResponse') {
      return { status: 'failed', error };
    }

    // An HTML page, a redirect to a login page and a redirect loop all mean that no plugin answered.
    const finalUrl = parseStoreAddress(error.details.redirectUrl ?? baseUrl);
    if (finalUrl === null || finalUrl === baseUrl || redirectCount === MAX_REDIRECT_COUNT) {
      return { status: 'failed', error: new ApiError('pluginMissing') };
    }
    return isTrustedRedirect(baseUrl, finalUrl)
      ? checkStore({ ...options, baseUrl: finalUrl }, redirectCount + 1)
      : { status: 'moved', baseUrl: finalUrl };
  }
}
