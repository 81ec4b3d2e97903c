import { baseApi, CURSOR_PAGINATION } from './baseApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

// A patient's data leaves a staff member's memory with the last screen that shows it.
const STAFF_QUERY_OPTIONS = { providesTags: ['Care'], keepUnusedDataFor: 0 };

export const careApi = baseApi.enhanceEndpoints({ addTagTypes: ['Care'] }).injectEndpoints({
  endpoints: (builder) => ({
    listCarePlans: builder.query({
      query: (profileId) => ({ path: `/profiles/${profileId}/care-plans` }),
      providesTags: ['Care'],
    }),
    listPatients: builder.infiniteQuery({
      ...STAFF_QUERY_OPTIONS,
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: search, pageParam: cursor }) => ({
        path: '/patients',
        params: { search, cursor },
      }),
    }),
    getPatient: builder.query({
      ...STAFF_QUERY_OPTIONS,
      query: (patientId) => ({ path: `/patients/${patientId}` }),
    }),
    // A mutation, because callEndpoint can keep only a mutation's response out of the store.
    fetchPatientEntries: builder.mutation({
      query: ({ patientId, firstDay, lastDay }) => ({
        path: `/profiles/${patientId}/entries`,
        params: { firstDay, lastDay },
      }),
    }),
    startCarePlan: builder.mutation({
      /** @param {{ patientId: string, body: Schemas['NewCarePlanRequest'] }} request */
      query: ({ patientId, body }) => ({
        path: `/patients/${patientId}/care-plans`,
        method: 'POST',
        body,
      }),
      invalidatesTags: ['Care'],
    }),
    updateCarePlan: builder.mutation({
      /** @param {{ planId: string, body: Schemas['CarePlanChangeRequest'] }} request */
      query: ({ planId, body }) => ({ path: `/care-plans/${planId}`, method: 'PUT', body }),
      invalidatesTags: ['Care'],
    }),
    endCarePlan: builder.mutation({
      query: (planId) => ({ path: `/care-plans/${planId}/end`, method: 'POST' }),
      invalidatesTags: ['Care'],
    }),
    recordCheckIn: builder.mutation({
      /** @param {{ planId: string, body: Schemas['CheckInRequest'] }} request */
      query: ({ planId, body }) => ({
        path: `/care-plans/${planId}/check-ins`,
        method: 'POST',
        body,
      }),
      invalidatesTags: ['Care'],
    }),
    completeFollowUp: builder.mutation({
      query: ({ followUpId, notes }) => ({
        path: `/follow-ups/${followUpId}/complete`,
        method: 'POST',
        body: { notes },
      }),
      invalidatesTags: ['Care'],
    }),
    updateFollowUpNotes: builder.mutation({
      query: ({ followUpId, notes }) => ({
        path: `/follow-ups/${followUpId}`,
        method: 'PUT',
        body: { notes },
      }),
      invalidatesTags: ['Care'],
    }),
  }),
});

export const {
  useCompleteFollowUpMutation,
  useEndCarePlanMutation,
  useGetPatientQuery,
  useListCarePlansQuery,
  useListPatientsInfiniteQuery,
  useRecordCheckInMutation,
  useStartCarePlanMutation,
  useUpdateCarePlanMutation,
  useUpdateFollowUpNotesMutation,
} = careApi;
