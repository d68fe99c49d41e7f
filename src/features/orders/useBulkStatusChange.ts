import { useEffect, useRef, useState, type ReactElement } from 'react';

import type { ApiError } from '../../core/api/ApiError';
import type { ApiClient } from '../../core/api/createApiClient';
import { useStoreSession } from '../../core/session/storeSession.context';
import { useToast } from '../../ui/components/Toast';
import { useConfirmation } from '../../ui/components/useConfirmation';
import { isStoreWideError, runBulkChange, type BulkResult } from './bulkStatusChange';
import { replaceCachedOrder } from './cacheUpdates';
import { describeStatusChange } from './orders.labels';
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
  /** Returns why the latest run left a selected order unchanged. */
  findFailure: (order: OrderSummary) => BulkResult | undefined;
}

export function useBulkStatusChange(selection: OrderSelection): BulkStatusChange {
  const { client, cacheStore, sessionStore } = useStoreSession();
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  const showToast = useToast();
  const [run, setRun] = useState<BulkRun | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isStopping, setIsStopping] = useState(false);
  const activeController = useRef<AbortController | null>(null);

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
    if (remainingResults.length === 0) selection.exit();
    else selection.selectOrders(remainingResults.map(result => result.order));
  }

  async function requestChange(status: SelectableOrderStatus): Promise<void> {
    const orders = selection.selectedOrders.filter(order => order.status !== status);
    if (orders.length === 0) {
      showToast(`Already ${describeStatusChange(status)}`);
    } else if (await confirmStatusChange(orders, status, requestConfirmation)) {
      await sendChanges(
        status,
        orders.map(order => ({ order, outcome: 'notSent' })),
      );
    }
  }

  function findFailure(order: OrderSummary): BulkResult | undefined {
    if (!run || run.isRunning || !selection.isSelected(order)) return undefined;
    // A reload can show that an unconfirmed change was saved.
    if (order.status === run.status) return undefined;
    return run.results.find(result => result.order.id === order.id && result.outcome !== 'changed');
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
