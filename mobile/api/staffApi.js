import { baseApi, CURSOR_PAGINATION } from './baseApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

const staffApi = baseApi.enhanceEndpoints({ addTagTypes: ['StaffApplication'] }).injectEndpoints({
  endpoints: (builder) => ({
    getOwnStaffApplication: builder.query({
      query: () => ({ path: '/me/staff-application' }),
      providesTags: ['StaffApplication'],
    }),
    submitStaffApplication: builder.mutation({
      /** @param {Schemas['StaffApplicationRequest']} body */
      query: (body) => ({ path: '/me/staff-application', method: 'POST', body }),
      invalidatesTags: ['StaffApplication'],
    }),
    withdrawStaffApplication: builder.mutation({
      query: () => ({ path: '/me/staff-application', method: 'DELETE' }),
      invalidatesTags: ['StaffApplication'],
    }),
    getAdminSummary: builder.query({
      query: () => ({ path: '/admin/summary' }),
    }),
    listStaffApplications: builder.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({
        path: '/admin/staff-applications',
        params: { cursor: pageParam },
      }),
      providesTags: ['StaffApplication'],
    }),
    approveStaffApplication: builder.mutation({
      query: (id) => ({ path: `/admin/staff-applications/${id}/approve`, method: 'POST' }),
      invalidatesTags: ['StaffApplication'],
    }),
    rejectStaffApplication: builder.mutation({
      /** @param {{ id: string, body: Schemas['StaffDecisionRequest'] }} request */
      query: ({ id, body }) => ({
        path: `/admin/staff-applications/${id}/reject`,
        method: 'POST',
        body,
      }),
      invalidatesTags: ['StaffApplication'],
    }),
    listVerifiedStaff: builder.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ path: '/admin/staff', params: { cursor: pageParam } }),
      providesTags: ['StaffApplication'],
    }),
    revokeStaffVerification: builder.mutation({
      /** @param {{ id: string, body: Schemas['StaffDecisionRequest'] }} request */
      query: ({ id, body }) => ({ path: `/admin/staff/${id}/revoke`, method: 'POST', body }),
      invalidatesTags: ['StaffApplication'],
    }),
  }),
});

export const {
  useApproveStaffApplicationMutation,
  useGetAdminSummaryQuery,
  useGetOwnStaffApplicationQuery,
  useListStaffApplicationsInfiniteQuery,
  useListVerifiedStaffInfiniteQuery,
  useRejectStaffApplicationMutation,
  useRevokeStaffVerificationMutation,
  useSubmitStaffApplicationMutation,
  useWithdrawStaffApplicationMutation,
} = staffApi;
