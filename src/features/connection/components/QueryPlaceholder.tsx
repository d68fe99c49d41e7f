import type { ReactElement } from 'react';

import type { Query } from '../../../core/cache/useCachedQuery';
import { MessageState } from '../../../ui/components/MessageState';
import { SkeletonRows } from '../../../ui/components/Skeleton';
import { useErrorPresentation } from '../useErrorPresentation';

interface QueryPlaceholderProps {
  query: Query<unknown>;
  skeleton?: ReactElement;
}

/** Stands in for the content of a query without data: a skeleton, or its error. */
export function QueryPlaceholder({
  query,
  skeleton = <SkeletonRows rowCount={8} />,
}: QueryPlaceholderProps): ReactElement {
  const presentError = useErrorPresentation();
  return query.error ? <MessageState {...presentError(query.error, query.retry)} /> : skeleton;
}
