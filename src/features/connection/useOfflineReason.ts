import { useIsOffline } from '../../core/session/storeSession.context';

/** Returns the text that explains a disabled edit, or null while edits are allowed. */
export function useOfflineReason(): string | null {
  return useIsOffline() ? 'You can’t make changes while offline' : null;
}
