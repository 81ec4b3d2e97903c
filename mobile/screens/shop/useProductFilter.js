import { useState } from 'react';

import { useDebouncedSearch } from '../../components/useDebouncedSearch';

/** Search text and a category. `filter`, the list's query argument, waits for a pause in typing. */
export function useProductFilter() {
  const [category, setCategory] = useState(null);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedSearch(searchText);

  // A search covers every category.
  return { filter: search ? { search } : { category }, searchText, setSearchText, setCategory };
}
