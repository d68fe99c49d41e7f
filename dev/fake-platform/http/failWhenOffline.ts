import { AxiosError, type AxiosAdapter } from 'axios';

import type { NetworkStatus } from '../../../src/core/platform/platformServices';

/** Rejects a request with a network error if the network is down when it starts or while it runs. */
export function failWhenOffline(adapter: AxiosAdapter, networkStatus: NetworkStatus): AxiosAdapter {
  return async config => {
    const connection = new AbortController();
    const unsubscribe = networkStatus.subscribe(isConnected => {
      if (!isConnected) connection.abort();
    });
    const signals = [connection.signal, config.signal as AbortSignal | undefined];

    try {
      connection.signal.throwIfAborted();
      return await adapter({
        ...config,
        signal: AbortSignal.any(signals.filter(signal => signal !== undefined)),
      });
    } catch (error) {
      throw connection.signal.aborted
        ? new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
        : error;
    } finally {
      unsubscribe();
    }
  };
}
