import axios, {
  AxiosError,
  AxiosHeaders,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

const MAX_REDIRECT_COUNT = 20;
const METHOD_PRESERVING_REDIRECT_STATUSES = [307, 308];
const REDIRECT_STATUSES = [301, 302, 303, ...METHOD_PRESERVING_REDIRECT_STATUSES];
const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];

export interface NodeHttpAdapterOptions {
  /** Receives every request for a `*.example` host. */
  fakeServerOrigin?: string;
  /** Hostnames that can be reached besides loopback. Any other host is unreachable. */
  remoteHostnames?: string[] | 'all';
}

type Request = InternalAxiosRequestConfig & { url: string };

const sendHttpRequest = axios.getAdapter('http');

/** A phone drops the key when the origin changes, and turns a POST into a GET unless told not to. */
function createRedirectRequest(request: Request, status: number, location: string): Request {
  const url = new URL(location, request.url);
  const headers = new AxiosHeaders(request.headers);
  if (url.origin !== new URL(request.url).origin) {
    headers.delete('X-Tillside-Key');
  }
  if (METHOD_PRESERVING_REDIRECT_STATUSES.includes(status)) {
    return { ...request, url: url.href, headers };
  }
  headers.delete(['Content-Type', 'Content-Length']);
  return { ...request, url: url.href, headers, method: 'get', data: undefined };
}

/**
 * Sends requests from Node as a phone's HTTP stack does: it resolves with any status, follows
 * redirects, and reports the final URL as `response.request.responseURL`.
 */
export function createNodeHttpAdapter({
  fakeServerOrigin,
  remoteHostnames = [],
}: NodeHttpAdapterOptions): AxiosAdapter {
  function isReachable(hostname: string): boolean {
    return (
      remoteHostnames === 'all' || [...LOOPBACK_HOSTNAMES, ...remoteHostnames].includes(hostname)
    );
  }

  function sendWithoutRedirects(request: Request): Promise<AxiosResponse> {
    const { hostname, host, protocol, pathname, search } = new URL(request.url);
    const headers = new AxiosHeaders(request.headers);
    let { url } = request;

    if (fakeServerOrigin && hostname.endsWith('.example')) {
      url = fakeServerOrigin + pathname + search;
      headers.set({ 'X-Forwarded-Host': host, 'X-Forwarded-Proto': protocol.replace(':', '') });
    } else if (!isReachable(hostname)) {
      throw new AxiosError(
        `hostname=${hostname} is not in remoteHostnames`,
        AxiosError.ERR_NETWORK,
      );
    }
    return sendHttpRequest({
      ...request,
      url,
      headers,
      maxRedirects: 0,
      proxy: false,
      validateStatus: null,
    });
  }

  return async config => {
    let request: Request = {
      ...config,
      url: axios.getUri(config),
      baseURL: undefined,
      params: undefined,
    };

    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
      const response = await sendWithoutRedirects(request);
      const { location } = response.headers;
      if (!REDIRECT_STATUSES.includes(response.status) || typeof location !== 'string') {
        return { ...response, config, request: { responseURL: new URL(request.url).href } };
      }
      request = createRedirectRequest(request, response.status, location);
    }
    throw new AxiosError(`More than ${MAX_REDIRECT_COUNT} redirects`, AxiosError.ERR_NETWORK);
  };
}
