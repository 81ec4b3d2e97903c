import { baseApi, CURSOR_PAGINATION } from './baseApi';
import { appendMessages, getLastMessageId } from '../domain/consultations';

/** @typedef {import('./schema').components['schemas']} Schemas */

const STATUS_TAGS = ['Consultation', 'ConsultationList'];
const taggedApi = baseApi.enhanceEndpoints({ addTagTypes: [...STATUS_TAGS, 'ChatMessages'] });

export function selectLastMessageId(state, consultationId) {
  const { data } = consultationsApi.endpoints.listMessages.select(consultationId)(state);
  return getLastMessageId(data);
}

async function fetchMissedMessages(consultationId, { getState }, extraOptions, sendQuery) {
  const path = `/consultations/${consultationId}/messages`;
  const lastMessageId = selectLastMessageId(getState(), consultationId);
  const messages = [];
  for (;;) {
    const after = lastMessageId + messages.length;
    const { data: page, error } = await sendQuery({ path, params: { after } });
    if (error) return { error };
    messages.push(...page.messages);
    if (!page.hasMore) return { data: messages };
  }
}

export const consultationsApi = taggedApi.injectEndpoints({
  endpoints: (builder) => ({
    listConsultations: builder.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ path: '/consultations', params: { cursor: pageParam } }),
      providesTags: ['ConsultationList'],
    }),
    openConsultation: builder.mutation({
      /** @param {Schemas['NewConsultationRequest']} body */
      query: (body) => ({ path: '/consultations', method: 'POST', body }),
      invalidatesTags: ['ConsultationList'],
    }),
    getConsultation: builder.query({
      query: (consultationId) => ({ path: `/consultations/${consultationId}` }),
      providesTags: ['Consultation'],
    }),
    getGlucoseAttachment: builder.query({
      query: (consultationId) => ({ path: `/consultations/${consultationId}/attachment` }),
    }),
    closeConsultation: builder.mutation({
      query: (consultationId) => ({
        path: `/consultations/${consultationId}/close`,
        method: 'POST',
      }),
      invalidatesTags: STATUS_TAGS,
    }),
    rateConsultation: builder.mutation({
      query: ({ consultationId, rating }) => ({
        path: `/consultations/${consultationId}/rating`,
        method: 'PUT',
        body: { rating },
      }),
      invalidatesTags: STATUS_TAGS,
    }),
    listMessages: builder.query({
      queryFn: fetchMissedMessages,
      merge: appendMessages,
      providesTags: ['ChatMessages'],
    }),
    sendMessage: builder.mutation({
      /** @param {Schemas['MessageRequest'] & { consultationId: string }} message */
      query: ({ consultationId, clientId, text }) => ({
        path: `/consultations/${consultationId}/messages`,
        method: 'POST',
        body: { clientId, text },
      }),
    }),
    markMessagesRead: builder.mutation({
      query: ({ consultationId, messageId }) => ({
        path: `/consultations/${consultationId}/read-position`,
        method: 'PUT',
        body: { messageId },
      }),
      invalidatesTags: ['ConsultationList'],
    }),
    listQueuedConsultations: builder.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ path: '/consultations/queue', params: { cursor: pageParam } }),
      providesTags: ['ConsultationList'],
    }),
    listAssignedConsultations: builder.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: status, pageParam: cursor }) => ({
        path: '/consultations/assigned',
        params: { status, cursor },
      }),
      providesTags: ['ConsultationList'],
    }),
    acceptConsultation: builder.mutation({
      query: (consultationId) => ({
        path: `/consultations/${consultationId}/accept`,
        method: 'POST',
      }),
      invalidatesTags: STATUS_TAGS,
    }),
    getDutyStatus: builder.query({
      query: () => ({ path: '/consultations/duty-status' }),
      providesTags: ['ConsultationList'],
    }),
    updateDutyStatus: builder.mutation({
      /** @param {Schemas['DutyStatusRequest']} body */
      query: (body) => ({ path: '/consultations/duty-status', method: 'PUT', body }),
      onQueryStarted(body, { dispatch, queryFulfilled }) {
        const applyChange = (dutyStatus) => ({ ...dutyStatus, ...body });
        const { updateQueryData } = consultationsApi.util;
        queryFulfilled.catch(
          dispatch(updateQueryData('getDutyStatus', undefined, applyChange)).undo,
        );
      },
      invalidatesTags: ['ConsultationList'],
    }),
  }),
});

export const {
  useAcceptConsultationMutation,
  useCloseConsultationMutation,
  useGetConsultationQuery,
  useGetDutyStatusQuery,
  useGetGlucoseAttachmentQuery,
  useListAssignedConsultationsInfiniteQuery,
  useListConsultationsInfiniteQuery,
  useListMessagesQuery,
  useListQueuedConsultationsInfiniteQuery,
  useMarkMessagesReadMutation,
  useOpenConsultationMutation,
  useRateConsultationMutation,
  useUpdateDutyStatusMutation,
} = consultationsApi;
