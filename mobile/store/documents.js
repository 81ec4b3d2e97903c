import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { selectUserId } from './sessionSlice';
import { baseApi, serializeError } from '../api/baseApi';

const documentsApi = baseApi.enhanceEndpoints({ addTagTypes: ['Document'] }).injectEndpoints({
  endpoints: (builder) => ({
    readDocument: builder.query({
      queryFn: (definition, { extra, getState }) =>
        extra.documentRepository.readDocument(selectUserId(getState()), definition).then(
          (data) => ({ data }),
          (error) => ({ error: serializeError(error) }),
        ),
      providesTags: (data, error, { name }) => [{ type: 'Document', id: name }],
    }),
  }),
});

export function readDocument(definition) {
  return (dispatch, getState, { documentRepository }) =>
    documentRepository.readDocument(selectUserId(getState()), definition);
}

/** Stores and returns `computeValue(currentValue)` for the signed-in account. */
export function updateDocument(definition, computeValue) {
  return async (dispatch, getState, { documentRepository }) => {
    const userId = selectUserId(getState());
    // A response can arrive after sign-out, when its data must no longer be stored.
    if (!userId) return definition.defaultValue;
    const value = await documentRepository.updateDocument(userId, definition, computeValue);
    dispatch(documentsApi.util.updateQueryData('readDocument', definition, () => value));
    // Covers a first read that was still in flight, which has no cached data to update.
    dispatch(documentsApi.util.invalidateTags([{ type: 'Document', id: definition.name }]));
    return value;
  };
}

/**
 * Returns `[query, updateValue]` for a small value that is stored on the phone for this account.
 * @param {import('../storage/documentRepository').DocumentDefinition} definition
 */
export function useDocument(definition) {
  const dispatch = useDispatch();
  const updateValue = useCallback(
    (computeValue) => dispatch(updateDocument(definition, computeValue)),
    [definition, dispatch],
  );
  return [documentsApi.useReadDocumentQuery(definition), updateValue];
}
