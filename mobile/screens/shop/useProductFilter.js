import { useEffect, useState } from 'react';

const SEARCH_DEBOUNCE_MS = 250;

/** Search text and a category. `filter`, the list's query argument, waits for a pause in typing. */
export function useProductFilter() {
  const [category, setCategory] = useState(null);
  const [searchText, setSearchText] = useState('');
  const [search, setSearch] = useState('');

  useEffect(() => {
    const timeoutId = setTimeout(() => setSearch(searchText.trim()), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [searchText]);

  // A search covers every category.
  return { filter: search ? { search } : { category }, searchText, setSearchText, setCategory };
}
