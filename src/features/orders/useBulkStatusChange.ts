import { useEffect, useRef, useState, type ReactElement } from 'react';

import type { ApiError } from '../../core/api/ApiError';
import type { ApiClient } from '../../core/api/createApiClient';
import { useStoreSession } from '../../core/session/storeSession.context';
import { useToast } from '../../ui/components/Toast';
import { useConfirmation } from '../../ui/components/useConfirmation';
import { isStoreWideError, runBulkChange, type BulkResult } from './bulkStatusChange';
import { replaceCachedOrder } from './cacheUpdates';
import { describeStatusChange } from './orders.labels';
import { listOrdersToChange } from './orders.rules';
import type { OrderSummary, SelectableOrderStatus } from './orders.schema';
import { updateOrderStatus } from './orders.service';
import { confirmStatusChange } from './statusConfirmations';
import type { OrderSelection } from './useOrderSelection';

export interface BulkRun {
  status: SelectableOrderStatus;
  results: BulkResult[];
  isRunning: boolean;
  /** A replaced key creates another client, which makes this run's store-wide error obsolete. */
  client: ApiClient;
}

export interface BulkStatusChange {
  /** The current or the latest run. */
  run: BulkRun | null;
  isSheetVisible: boolean;
  isStopping: boolean;
  /** The failure that ended the run early. */
  storeError: ApiError | null;
  confirmationDialog: ReactElement | null;
  requestChange: (status: SelectableOrderStatus) => Promise<void>;
  retry: () => void;
  stop: () => void;
  closeSheet: () => void;
  /** Returns why the latest run left `order` unchanged. */
  findFailure: (order: OrderSummary) => BulkResult | undefined;
}

export function useBulkStatusChange(selection: OrderSelection): BulkStatusChange {
  const { client, cacheStore, sessionStore } = useStoreSession();
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  const showToast = useToast();
  const [run, setRun] = useState<BulkRun | null>(null);
  const [failures, setFailures] = useState<BulkResult[]>([]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isStopping, setIsStopping] = useState(false);
  const activeController = useRef<AbortController | null>(null);

  // The rows' reasons end with the selection, while `run` stays for the sheet's closing animation.
  if (!selection.isActive && failures.length > 0) setFailures([]);

  useEffect(() => () => activeController.current?.abort(), []);

  async function sendChanges(
    status: SelectableOrderStatus,
    previousResults: readonly BulkResult[],
  ): Promise<void> {
    if (activeController.current) return;
    const controller = new AbortController();
    activeController.current = controller;
    setIsStopping(false);
    setIsSheetVisible(true);

    const results = await runBulkChange(previousResults, {
      sendChange: async ({ id, status: expectedStatus }) =>
        replaceCachedOrder(
          cacheStore,
          await updateOrderStatus(client, id, { status, expectedStatus }),
        ),
      shouldStop: () => controller.signal.aborted || sessionStore.getState().isOffline,
      onProgress: progress => setRun({ status, results: progress, isRunning: true, client }),
    });

    activeController.current = null;
    setRun({ status, results, isRunning: false, client });
    cacheStore.getState().invalidate();

    const remainingResults = results.filter(result => result.outcome !== 'changed');
    setFailures(remainingResults);
    if (remainingResults.length === 0) selection.exit();
    else selection.selectOrders(remainingResults.map(result => result.order));
  }

  async function requestChange(status: SelectableOrderStatus): Promise<void> {
    const { selectedOrders } = selection;
    const orders = listOrdersToChange(selectedOrders, status);
    if (orders.length === 0) {
      showToast(`Already ${describeStatusChange(status)}`);
    } else if (await confirmStatusChange(selectedOrders, status, requestConfirmation)) {
      await sendChanges(
        status,
        orders.map(order => ({ order, outcome: 'notSent' })),
      );
    }
  }

  function findFailure(order: OrderSummary): BulkResult | undefined {
    // A reload can show that an unconfirmed change was saved.
    if (order.status === run?.status) return undefined;
    return failures.find(result => result.order.id === order.id);
  }

  const storeError = run?.results.find(({ error }) => error && isStoreWideError(error))?.error;

  return {
    run,
    isSheetVisible,
    isStopping,
    storeError: storeError && run?.client === client ? storeError : null,
    confirmationDialog,
    requestChange,
    retry: () => run && sendChanges(run.status, run.results),
    stop: () => {
      activeController.current?.abort();
      setIsStopping(true);
    },
    closeSheet: () => setIsSheetVisible(false),
    findFailure,
  };
}
