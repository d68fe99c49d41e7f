/**
 * The browser adapter posts each request to the preview server, with its `url` and `method` as
 * query parameters. The reply is always 200, because Chromium logs other statuses as console
 * errors; the store's status and final URL are in these headers, which a network failure omits.
 */
export const STORE_PROXY_PATH = '/store-proxy';
export const STORE_STATUS_HEADER = 'x-store-status';
export const STORE_URL_HEADER = 'x-store-url';
