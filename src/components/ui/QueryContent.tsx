import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState, Skeleton } from './States';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  skeletonHeights?: number[];
  children(data: Data): ReactNode;
}

/** Renders a query's data, or its loading or error state. Loaded data outlasts a failed refetch. */
export function QueryContent<Data>({
  query,
  skeletonHeights,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.isError ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <Skeleton heights={skeletonHeights} />
  );
}
