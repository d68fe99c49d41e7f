import { useEffect, useRef, useState, type ReactElement } from 'react';

import type { ApiError } from '../../core/api/ApiError';
import { describeApiError } from '../../core/api/describeApiError';
import { usePlatformServices } from '../../core/platform/platformServices.context';
import { useConnectionsStore } from '../../stores/connections.context';
import { useConfirmation } from '../../ui/components/useConfirmation';
import { checkStore } from './checkStore';
import {
  createHttpWarning,
  createMovedFailure,
  createMovedQuestion,
  notHttpsFailure,
  secureStorageFailure,
  type ConnectFailure,
} from './connection.messages';
import type { ConnectFormValues } from './connection.schema';
import { saveConnection } from './saveConnection';
import { getDisplayAddress, isHttpsUrl } from './storeAddress';

interface ConnectStoreOptions {
  /** The saved store whose key or address is replaced. */
  storeId?: string;
  onConnected?: () => void;
}

interface ConnectStore {
  connect: (values: ConnectFormValues) => Promise<void>;
  isConnecting: boolean;
  failure: ConnectFailure | null;
  confirmationDialog: ReactElement | null;
}

function describeCheckError(error: ApiError, baseUrl: string): ConnectFailure {
  const { title, detail } = describeApiError(error, getDisplayAddress(baseUrl));
  if (error.kind === 'keyRejected') return { title, detail, field: 'connectionKey' };
  const isAddressSuspect = error.kind === 'unreachable' || error.kind === 'pluginMissing';
  return { title, detail, field: isAddressSuspect ? 'baseUrl' : undefined };
}

export function useConnectStore({ storeId, onConnected }: ConnectStoreOptions): ConnectStore {
  const platformServices = usePlatformServices();
  const connectionsStore = useConnectionsStore();
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  const [isConnecting, setIsConnecting] = useState(false);
  const [failure, setFailure] = useState<ConnectFailure | null>(null);
  const activeController = useRef<AbortController | null>(null);

  useEffect(() => () => activeController.current?.abort(), []);

  /** Returns null when the store has been saved. */
  async function verifyAndSave(
    { baseUrl, connectionKey }: ConnectFormValues,
    signal: AbortSignal,
  ): Promise<ConnectFailure | null> {
    if (!isHttpsUrl(baseUrl) && !(await requestConfirmation(createHttpWarning(baseUrl)))) {
      return notHttpsFailure;
    }

    const { httpAdapter } = platformServices;
    const check = await checkStore({ baseUrl, connectionKey, httpAdapter, signal });
    if (check.status === 'failed') return describeCheckError(check.error, baseUrl);
    if (check.status === 'moved') {
      return (await requestConfirmation(createMovedQuestion(baseUrl, check.baseUrl)))
        ? verifyAndSave({ baseUrl: check.baseUrl, connectionKey }, signal)
        : createMovedFailure(check.baseUrl);
    }

    try {
      await saveConnection(platformServices, connectionsStore, {
        ...check,
        connectionKey,
        storeId,
      });
      return null;
    } catch {
      return secureStorageFailure;
    }
  }

  async function connect(values: ConnectFormValues): Promise<void> {
    if (activeController.current) return;
    const controller = new AbortController();
    activeController.current = controller;
    setIsConnecting(true);
    setFailure(null);

    const nextFailure = await verifyAndSave(values, controller.signal);

    activeController.current = null;
    if (controller.signal.aborted) return;
    setIsConnecting(false);
    setFailure(nextFailure);
    if (nextFailure === null) onConnected?.();
  }

  return { connect, isConnecting, failure, confirmationDialog };
}
