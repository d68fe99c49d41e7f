import type { ConfirmationOptions } from '../../ui/components/useConfirmation';
import { getDisplayAddress } from './storeAddress';

export interface ConnectFailure {
  title: string;
  detail: string;
  /** The field to correct. */
  field?: 'baseUrl' | 'connectionKey';
}

export const notHttpsFailure: ConnectFailure = {
  title: 'This address is not HTTPS',
  detail: 'Use your store’s https:// address, or accept the warning to connect without it.',
  field: 'baseUrl',
};

export const secureStorageFailure: ConnectFailure = {
  title: 'Can’t save the key on this phone',
  detail: 'Its secure storage did not respond. Restart the phone and try again.',
};

export function createMovedFailure(newUrl: string): ConnectFailure {
  return {
    title: 'This address leads somewhere else',
    detail: `It redirects to ${newUrl}. Check it under WooCommerce → Tillside.`,
    field: 'baseUrl',
  };
}

export function createHttpWarning(baseUrl: string): ConfirmationOptions {
  return {
    title: 'Connect without HTTPS?',
    message: `The connection to ${getDisplayAddress(baseUrl)} is not secure. Anyone on the same network could read your key and your customers’ details.`,
    confirmLabel: 'Connect anyway',
    cancelLabel: 'Go back',
    isDestructive: true,
  };
}

export function createMovedQuestion(oldUrl: string, newUrl: string): ConfirmationOptions {
  return {
    title: 'Use another address?',
    message: `${oldUrl} redirects to ${newUrl}. Send your key there only if that is your store.`,
    confirmLabel: 'Use this address',
    cancelLabel: 'Go back',
  };
}
