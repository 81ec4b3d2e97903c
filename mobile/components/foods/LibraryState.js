import { QueryState } from '../QueryState';
import { ScrollBody } from '../ScrollBody';

/** A QueryState for useFoodLibrary whose `children(library)` is a whole screen body. */
export function LibraryState({ query, children }) {
  if (query.currentData) return children(query.currentData);
  return (
    <ScrollBody>
      <QueryState query={query} />
    </ScrollBody>
  );
}
