import { baseApi } from './baseApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const profilesApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    listProfiles: builder.query({
      query: () => ({ path: '/profiles' }),
    }),
    createProfile: builder.mutation({
      /** @param {Schemas['ProfileRequest']} body */
      query: (body) => ({ path: '/profiles', method: 'POST', body }),
    }),
  }),
});
