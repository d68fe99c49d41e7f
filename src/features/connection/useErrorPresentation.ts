import { useNavigation } from '@react-navigation/native';

import type { ApiError } from '../../core/api/ApiError';
import { describeApiError, type ErrorDescription } from '../../core/api/describeApiError';
import { useCurrentStore } from '../../stores/connections.context';
import type { Action } from '../../ui/components/Banner';
import { getDisplayAddress } from './storeAddress';

interface ErrorPresentation extends Omit<ErrorDescription, 'recovery'> {
  action: Action | undefined;
}

/** Returns a function that gives an error's text and the action that recovers from it. */
export function useErrorPresentation(): (
  error: ApiError,
  onRetry?: () => void,
) => ErrorPresentation {
  const navigation = useNavigation();
  const { baseUrl } = useCurrentStore();

  return (error, onRetry) => {
    const { recovery, ...description } = describeApiError(error, getDisplayAddress(baseUrl));
    const actions = {
      retry: onRetry && { label: 'Retry', onPress: onRetry },
      reconnect: { label: 'Enter key', onPress: () => navigation.navigate('ReplaceKey') },
      none: undefined,
    };
    return { ...description, action: actions[recovery] };
  };
}
