import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { updateDocument, useDocument } from './documents';
import { useGetArticleQuery } from '../api/learningApi';

// Each body has its own document, because Android limits the size of one value.
const SUMMARIES_DOCUMENT = { name: 'savedArticles', defaultValue: [] };
const getArticleDocument = (articleId) => ({ name: `article:${articleId}`, defaultValue: null });

const omitArticle = (summaries, articleId) => summaries.filter(({ id }) => id !== articleId);

function storeArticle(article) {
  const { body, ...summary } = article;
  return async (dispatch) => {
    await dispatch(updateDocument(getArticleDocument(article.id), () => article));
    await dispatch(
      updateDocument(SUMMARIES_DOCUMENT, (summaries) => [
        summary,
        ...omitArticle(summaries, article.id),
      ]),
    );
  };
}

export function removeSavedArticle(articleId) {
  return async (dispatch) => {
    await dispatch(
      updateDocument(SUMMARIES_DOCUMENT, (summaries) => omitArticle(summaries, articleId)),
    );
    await dispatch(updateDocument(getArticleDocument(articleId), () => null));
  };
}

/** Returns the summaries of the articles opened on this phone, most recent first. */
export function useSavedArticles() {
  const [{ currentData }] = useDocument(SUMMARIES_DOCUMENT);
  return currentData ?? [];
}

/** Returns an article's query. The stored copy is its data until the server answers. */
export function useArticle(articleId, onStorageError) {
  const dispatch = useDispatch();
  const query = useGetArticleQuery(articleId);
  const [{ currentData: savedArticle }] = useDocument(getArticleDocument(articleId));
  const article = query.currentData;
  const isWithdrawn = query.error?.code === 'not_found';

  useEffect(() => {
    if (isWithdrawn) dispatch(removeSavedArticle(articleId)).catch(onStorageError);
    else if (article) dispatch(storeArticle(article)).catch(onStorageError);
  }, [article, articleId, dispatch, isWithdrawn, onStorageError]);

  return { ...query, currentData: article ?? savedArticle ?? undefined };
}
