import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { FailureCard } from './FailureCard';
import { Skeleton } from './Skeleton';

type QueryContentProps<Data> = { query: UseQueryResult<Data>; children: (data: Data) => ReactNode };

/** Renders the loading state, the error state with retry, or `children` with the loaded data. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.isPending) return <Skeleton />;
  if (query.isError) return <FailureCard failure="read" onRetry={query.refetch} />;
  return children(query.data);
}
