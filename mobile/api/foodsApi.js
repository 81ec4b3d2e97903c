import { baseApi } from './baseApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const foodsApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    listFoodChanges: builder.query({
      query: (cursor) => ({ path: '/food-changes', params: { cursor } }),
    }),
    getLibraryFood: builder.query({
      query: (id) => ({ path: `/foods/${id}` }),
      // The editor must not start from the version before its own last save.
      keepUnusedDataFor: 0,
    }),
    saveLibraryFood: builder.mutation({
      /** @param {{ id: string, body: Schemas['FoodRequest'] }} request */
      query: ({ id, body }) => ({ path: `/foods/${id}`, method: 'PUT', body }),
    }),
    listCustomFoodChanges: builder.query({
      query: (cursor) => ({ path: '/custom-foods', params: { cursor } }),
    }),
    uploadCustomFood: builder.mutation({
      /** @param {Schemas['CustomFoodRequest']} body */
      query: (body) => ({ path: '/custom-foods', method: 'POST', body }),
    }),
  }),
});

export const { useGetLibraryFoodQuery } = foodsApi;
