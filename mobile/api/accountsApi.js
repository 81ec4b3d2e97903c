import { baseApi } from './baseApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const accountsApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    requestSignInCode: builder.mutation({
      /** @param {Schemas['SignInCodeRequest']} body */
      query: (body) => ({ path: '/auth/code', method: 'POST', body, isPublic: true }),
    }),
    verifySignInCode: builder.mutation({
      /** @param {Schemas['SignInRequest']} body */
      query: (body) => ({ path: '/auth/sign-in', method: 'POST', body, isPublic: true }),
    }),
    getAppConfig: builder.query({
      query: () => ({ path: '/config', isPublic: true }),
    }),
    getCurrentUser: builder.query({
      query: () => ({ path: '/me' }),
    }),
    updateCurrentUser: builder.mutation({
      /** @param {Schemas['PatchedUserRequest']} body */
      query: (body) => ({ path: '/me', method: 'PATCH', body }),
    }),
    deleteCurrentUser: builder.mutation({
      query: () => ({ path: '/me', method: 'DELETE' }),
    }),
    listAccountCaregivers: builder.query({
      query: () => ({ path: '/me/caregivers' }),
    }),
  }),
});

export const { useListAccountCaregiversQuery, useRequestSignInCodeMutation } = accountsApi;
