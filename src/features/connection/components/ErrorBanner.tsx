import type { ReactElement } from 'react';

import type { ApiError } from '../../../core/api/ApiError';
import { Banner } from '../../../ui/components/Banner';
import { useErrorPresentation } from '../useErrorPresentation';

interface ErrorBannerProps {
  error: ApiError | null;
  /** Omit it where the screen's own button repeats the request. */
  onRetry?: () => void;
}

/** Shows a failed save or refresh beside the content that it concerns. */
export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactElement | null {
  const presentError = useErrorPresentation();
  return error && <Banner tone="danger" {...presentError(error, onRetry)} />;
}
