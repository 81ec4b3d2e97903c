import { baseApi } from './baseApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

const RECOGNITION_TIMEOUT_MS = 15_000;

export const recognitionApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    estimatePhotoCarbs: builder.mutation({
      /** @param {Schemas['MealPhotoRequest']} fields `image` is from `images.createFormPart`. */
      query: ({ profileId, image }) => {
        const body = new FormData();
        body.append('profileId', profileId);
        body.append('image', image);
        return { path: '/photo-carbs', method: 'POST', body, timeoutMs: RECOGNITION_TIMEOUT_MS };
      },
    }),
    readLabel: builder.mutation({
      /** @param {Schemas['LabelPhotoRequest']} fields */
      query: ({ image }) => {
        const body = new FormData();
        body.append('image', image);
        return {
          path: '/nutrition-labels',
          method: 'POST',
          body,
          timeoutMs: RECOGNITION_TIMEOUT_MS,
        };
      },
    }),
    confirmPhotoEstimate: builder.mutation({
      /** @param {Schemas['ConfirmationRequest'] & { id: string }} confirmation */
      query: ({ id, items }) => ({
        path: `/photo-carbs/${id}/confirm`,
        method: 'POST',
        body: { items },
      }),
    }),
  }),
});
