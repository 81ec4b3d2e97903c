import { baseApi, CURSOR_PAGINATION } from './baseApi';

const notificationsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Notification'] })
  .injectEndpoints({
    endpoints: (builder) => ({
      listNotifications: builder.infiniteQuery({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ pageParam }) => ({ path: '/notifications', params: { cursor: pageParam } }),
        providesTags: ['Notification'],
      }),
      getUnreadNotifications: builder.query({
        query: () => ({ path: '/notifications/unread' }),
        providesTags: ['Notification'],
      }),
      markNotificationRead: builder.mutation({
        query: (id) => ({ path: `/notifications/${id}/read`, method: 'POST' }),
        invalidatesTags: ['Notification'],
      }),
      markAllNotificationsRead: builder.mutation({
        query: () => ({ path: '/notifications/read-all', method: 'POST' }),
        invalidatesTags: ['Notification'],
      }),
    }),
  });

export const {
  useGetUnreadNotificationsQuery,
  useListNotificationsInfiniteQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
} = notificationsApi;
