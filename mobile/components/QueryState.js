import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

/** Renders `children(data)` once `query` has data, and until then its skeleton or its error. */
export function QueryState({ query, skeleton = <ListSkeleton />, children }) {
  if (query.currentData !== undefined) return children(query.currentData);
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
}
