import { useEffect, useState } from 'react';

const SEARCH_DELAY_MS = 300;

/** Returns the trimmed `text` once typing has paused. */
export function useDebouncedSearch(text) {
  const [search, setSearch] = useState(text);
  useEffect(() => {
    const timeoutId = setTimeout(() => setSearch(text.trim()), SEARCH_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);
  return search;
}
