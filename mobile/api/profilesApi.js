import { baseApi } from './baseApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const profilesApi = baseApi.enhanceEndpoints({ addTagTypes: ['Sharing'] }).injectEndpoints({
  endpoints: (builder) => ({
    listProfiles: builder.query({
      query: () => ({ path: '/profiles' }),
    }),
    createProfile: builder.mutation({
      /** @param {Schemas['ProfileRequest']} body */
      query: (body) => ({ path: '/profiles', method: 'POST', body }),
    }),
    updateProfile: builder.mutation({
      /** @param {{ profileId: string, body: Schemas['PatchedProfileRequest'] }} request */
      query: ({ profileId, body }) => ({ path: `/profiles/${profileId}`, method: 'PATCH', body }),
    }),
    deleteProfile: builder.mutation({
      query: (profileId) => ({ path: `/profiles/${profileId}`, method: 'DELETE' }),
    }),
    getSharing: builder.query({
      query: (profileId) => ({ path: `/profiles/${profileId}/sharing` }),
      providesTags: ['Sharing'],
    }),
    changeCaregiverRole: builder.mutation({
      query: ({ profileId, userId, role }) => ({
        path: `/profiles/${profileId}/caregivers/${userId}`,
        method: 'PUT',
        body: { role },
      }),
      invalidatesTags: ['Sharing'],
    }),
    revokeCaregiver: builder.mutation({
      query: ({ profileId, userId }) => ({
        path: `/profiles/${profileId}/caregivers/${userId}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['Sharing'],
    }),
    createInvitation: builder.mutation({
      query: ({ profileId, role }) => ({
        path: `/profiles/${profileId}/invitations`,
        method: 'POST',
        body: { role },
      }),
      invalidatesTags: ['Sharing'],
    }),
    withdrawInvitation: builder.mutation({
      query: ({ profileId, invitationId }) => ({
        path: `/profiles/${profileId}/invitations/${invitationId}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['Sharing'],
    }),
    redeemInvitation: builder.mutation({
      /** @param {Schemas['InvitationCodeRequest']} body */
      query: (body) => ({ path: '/invitations/redeem', method: 'POST', body }),
    }),
  }),
});

export const {
  useChangeCaregiverRoleMutation,
  useCreateInvitationMutation,
  useDeleteProfileMutation,
  useGetSharingQuery,
  useLazyGetSharingQuery,
  useRevokeCaregiverMutation,
  useWithdrawInvitationMutation,
} = profilesApi;
