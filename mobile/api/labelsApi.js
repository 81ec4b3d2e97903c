import { baseApi } from './baseApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

const LABEL_TIMEOUT_MS = 15_000;

export const labelsApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    readLabel: builder.mutation({
      /** @param {Schemas['LabelPhotoRequest']} fields `image` is from `images.createFormPart`. */
      query: ({ image }) => {
        const body = new FormData();
        body.append('image', image);
        return { path: '/nutrition-labels', method: 'POST', body, timeoutMs: LABEL_TIMEOUT_MS };
      },
    }),
  }),
});
