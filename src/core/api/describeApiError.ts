import type { IconName } from '../../ui/components/Icon';
import type { ApiError, ApiErrorKind } from './ApiError';
import { REQUEST_TIMEOUT_MS } from './createApiClient';

export interface ErrorDescription {
  icon: IconName;
  title: string;
  detail: string;
  /** What the user can do next. `reconnect` opens key re-entry. */
  recovery: 'retry' | 'reconnect' | 'none';
}

type Description = Pick<ErrorDescription, 'title' | 'detail'> & Partial<ErrorDescription>;

/** WordPress sends its own fatal-error message as HTML. */
function stripTags(message: string): string {
  return message
    .replace(/<\/?(p|a|br|strong|em|code)\b[^>]*>/gi, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

function buildDescriptions(error: ApiError, host: string): Record<ApiErrorKind, Description> {
  const { status, fieldErrors = {} } = error.details;
  const serverMessage = stripTags(error.details.serverMessage ?? '');
  const keyRejected = {
    icon: 'key-outline',
    title: 'Connection key rejected',
    recovery: 'reconnect',
  } as const;
  const appFailure = { title: 'Something went wrong', detail: 'Tillside could not finish that.' };

  return {
    unreachable: {
      icon: 'cloud-offline-outline',
      title: 'Can’t reach the store',
      detail: `Check your connection, and that ${host} opens in a browser.`,
    },
    timeout: {
      icon: 'time-outline',
      title: 'Store not responding',
      detail: `${host} took more than ${REQUEST_TIMEOUT_MS / 1000} seconds to answer.`,
    },
    keyRejected: { ...keyRejected, detail: 'Create a new key under WooCommerce → Tillside.' },
    blocked: {
      ...keyRejected,
      detail: 'A firewall or security plugin refused the request. Ask it to allow Tillside.',
    },
    keyUnavailable: {
      ...keyRejected,
      title: 'Connection key not found',
      detail: 'This phone could not read the saved key. Enter a key from WooCommerce → Tillside.',
    },
    redirected: {
      icon: 'git-branch-outline',
      title: 'Store address has changed',
      detail: `${host} sent the request to another address. Enter a key to connect there.`,
      recovery: 'reconnect',
    },
    pluginMissing: {
      icon: 'extension-puzzle-outline',
      title: 'Plugin not found or inactive',
      detail: `Check that Tillside Connect is installed and active on ${host}.`,
    },
    pluginOutdated: {
      icon: 'arrow-up-circle-outline',
      title: 'Update the plugin',
      detail: `Tillside Connect on ${host} is too old for this app. Update it in WordPress.`,
    },
    appOutdated: {
      icon: 'arrow-up-circle-outline',
      title: 'Update the app',
      detail: `Tillside Connect on ${host} is newer than this app. Update Tillside on this phone.`,
    },
    unreadableResponse: {
      title: 'Can’t read the store’s reply',
      detail: `${host} answered with something else, such as a captcha or a maintenance page.`,
    },
    unexpectedStatus: {
      title: `Store refused the request (${status})`,
      detail: 'Wait a moment and try again. If it keeps happening, ask your host.',
    },
    server: {
      title: `Store error (${status})`,
      detail: serverMessage || 'Something went wrong on your site. Try again in a moment.',
    },
    validation: {
      title: 'The store did not accept that',
      detail: Object.values(fieldErrors).join(' ') || serverMessage,
      recovery: 'none',
    },
    notFound: {
      icon: 'search-outline',
      title: 'No longer in your store',
      detail: 'It was deleted or moved to the trash.',
      recovery: 'none',
    },
    conflict: {
      title: 'Changed in the store',
      detail: 'It changed while you were looking. Check it, then try again.',
      recovery: 'none',
    },
    orderLocked: {
      title: 'This order can’t be changed',
      detail: 'It has been cancelled or refunded in the store.',
      recovery: 'none',
    },
    requestInProgress: {
      icon: 'time-outline',
      title: 'Still saving',
      detail: 'The store is working on your earlier attempt. Try again in a moment.',
    },
    idempotencyMismatch: {
      title: 'Your earlier attempt was saved',
      detail: 'This version was not. Check the result before you send it as well.',
      recovery: 'none',
    },
    payloadTooLarge: {
      title: 'Too large for the store',
      detail: serverMessage || `It is over the size that ${host} accepts.`,
      recovery: 'none',
    },
    cancelled: appFailure,
    internal: appFailure,
  };
}

/** The one mapping from an error to the user's text. `host` is the store's display address. */
export function describeApiError(error: ApiError, host: string): ErrorDescription {
  return {
    icon: 'alert-circle-outline',
    recovery: 'retry',
    ...buildDescriptions(error, host)[error.kind],
  };
}
