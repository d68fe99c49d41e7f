import axios, { type AxiosAdapter, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import type { UploadPart } from '../platform/platformServices';
import { ApiError } from './ApiError';
import { parseResponse } from './parseResponse';
import { buildRequestUrl, type QueryParameters } from './requestUrl';

export const REQUEST_TIMEOUT_MS = 15_000;

interface RequestOptions<Result> {
  schema: z.ZodType<Result>;
  signal?: AbortSignal;
  query?: QueryParameters;
  body?: object;
  idempotencyKey?: string;
  /** Receives the uploaded fraction of the body, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

type GetOptions<Result> = Pick<RequestOptions<Result>, 'schema' | 'signal' | 'query'>;
type PostOptions<Result> = Omit<RequestOptions<Result>, 'query' | 'onProgress'>;
type UploadOptions<Result> = Omit<RequestOptions<Result>, 'query' | 'body'> & { file: UploadPart };

/** Every method rejects with an ApiError. */
export interface ApiClient {
  get<Result>(path: string, options: GetOptions<Result>): Promise<Result>;
  post<Result>(path: string, options: PostOptions<Result>): Promise<Result>;
  upload<Result>(path: string, options: UploadOptions<Result>): Promise<Result>;
}

interface ApiClientOptions {
  baseUrl: string;
  /** Called until it returns a key, which the client then keeps. */
  getConnectionKey: () => Promise<string | null>;
  httpAdapter: AxiosAdapter;
  onReachabilityChange?: (isReachable: boolean) => void;
}

export function createApiClient({
  baseUrl,
  getConnectionKey,
  httpAdapter,
  onReachabilityChange,
}: ApiClientOptions): ApiClient {
  const http = axios.create({ adapter: httpAdapter, withCredentials: false, validateStatus: null });
  let connectionKey: string | null = null;

  async function loadConnectionKey(): Promise<string> {
    connectionKey ??= await getConnectionKey().catch(() => null);
    if (connectionKey === null) throw new ApiError('keyUnavailable');
    return connectionKey;
  }

  async function sendRequest(
    method: 'GET' | 'POST',
    url: string,
    { body, idempotencyKey, onProgress, signal }: RequestOptions<unknown>,
  ): Promise<AxiosResponse<unknown>> {
    const headers = {
      'X-Tillside-Key': await loadConnectionKey(),
      'Idempotency-Key': idempotencyKey,
    };
    if (signal?.aborted) throw new ApiError('cancelled');

    // OkHttp reports axios's `timeout` as a network error, so a timer aborts the request instead.
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    let timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);

    function handleProgress({ progress = 0 }: { progress?: number }): void {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
      onProgress?.(progress);
    }

    try {
      return await http.request({
        method,
        url,
        headers,
        data: body,
        signal: controller.signal,
        onUploadProgress: body instanceof FormData ? handleProgress : undefined,
      });
    } catch {
      if (signal?.aborted) throw new ApiError('cancelled');
      if (controller.signal.aborted) throw new ApiError('timeout');
      onReachabilityChange?.(false);
      throw new ApiError('unreachable');
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  async function callRoute<Result>(
    method: 'GET' | 'POST',
    path: string,
    options: RequestOptions<Result>,
  ): Promise<Result> {
    const url = buildRequestUrl(baseUrl, path, options.query);
    const response = await sendRequest(method, url, options);
    onReachabilityChange?.(true);

    // Checked before the status: a redirect can drop the key, and turns a POST into a GET.
    const { responseURL } = response.request as { responseURL?: string };
    if (responseURL && responseURL !== url) {
      throw new ApiError('redirected', { redirectUrl: responseURL });
    }
    return parseResponse(response.status, response.data, options.schema);
  }

  return {
    get: (path, options) => callRoute('GET', path, options),
    post: (path, options) => callRoute('POST', path, { body: {}, ...options }),
    upload: (path, { file, ...options }) => {
      const body = new FormData();
      body.append('file', file as Blob);
      return callRoute('POST', path, { ...options, body });
    },
  };
}
