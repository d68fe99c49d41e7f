import axios, { AxiosError, type AxiosAdapter } from 'axios';

import { STORE_PROXY_PATH, STORE_STATUS_HEADER, STORE_URL_HEADER } from './storeProxy.protocol';

const sendXmlHttpRequest = axios.getAdapter('xhr');

/** Sends requests through the preview server, because CORS keeps a browser from calling a store. */
export const browserHttpAdapter: AxiosAdapter = async config => {
  const response = await sendXmlHttpRequest({
    ...config,
    method: 'post',
    baseURL: undefined,
    url: STORE_PROXY_PATH,
    params: { url: axios.getUri(config), method: config.method },
  });

  const status = response.headers[STORE_STATUS_HEADER];
  if (!status) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  return {
    ...response,
    config,
    status: Number(status),
    request: { responseURL: response.headers[STORE_URL_HEADER] },
  };
};
