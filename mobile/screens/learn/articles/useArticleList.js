import { useSelector } from 'react-redux';

import { useListArticlesInfiniteQuery } from '../../../api/learningApi';
import { filterArticles } from '../../../domain/articles';
import { useSavedArticles } from '../../../store/savedArticles';
import { selectIsOnline } from '../../../store/syncSlice';

/** Returns the list's infinite query. Without the server, its data is the saved articles. */
export function useArticleList({ topic, search, language }) {
  const isOnline = useSelector(selectIsOnline);
  const savedArticles = useSavedArticles();
  // A search covers both languages.
  const query = useListArticlesInfiniteQuery(search ? { topic, search } : { topic, language });

  const isUnavailable = !isOnline || (query.isError && !query.currentData);
  const results = isUnavailable ? filterArticles(savedArticles, { topic, search }) : [];
  if (results.length === 0) return { query, isSavedList: false };
  return {
    query: { ...query, currentData: { pages: [{ results }] }, hasNextPage: false },
    isSavedList: true,
  };
}
