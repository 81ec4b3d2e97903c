import { createApi } from '@reduxjs/toolkit/query/react';

/** Redux holds plain objects, not Error instances. */
export function serializeError({ status, code, message, fieldErrors }) {
  return { status, code, message, fieldErrors };
}

async function sendQuery(request, { extra, signal }) {
  try {
    return { data: await extra.apiClient.sendRequest({ ...request, signal }) };
  } catch (error) {
    return { error: serializeError(error) };
  }
}

/** Each area adds its tags with `enhanceEndpoints` and its endpoints with `injectEndpoints`. */
export const baseApi = createApi({
  baseQuery: sendQuery,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** The `infiniteQueryOptions` of a paginated list; pass `pageParam` as the `cursor` parameter. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (lastPage) => lastPage.nextCursor,
};
