import type { ReactElement } from 'react';

import type { Query } from '../../../core/cache/useCachedQuery';
import { MessageState } from '../../../ui/components/MessageState';
import { SkeletonRows } from '../../../ui/components/Skeleton';
import { useAnnouncement } from '../../../ui/useAnnouncement';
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
  const presentation = query.error && presentError(query.error, query.retry);
  useAnnouncement(presentation?.title ?? null);

  return presentation ? <MessageState {...presentation} /> : skeleton;
}
