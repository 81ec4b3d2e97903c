import { baseApi, CURSOR_PAGINATION } from './baseApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const learningApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Article', 'ArticleList', 'Lecture', 'LectureList'] })
  .injectEndpoints({
    endpoints: (builder) => ({
      listArticles: builder.infiniteQuery({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg, pageParam }) => ({
          path: '/articles',
          params: { ...queryArg, cursor: pageParam },
        }),
        providesTags: ['ArticleList'],
      }),
      getArticle: builder.query({
        query: (id) => ({ path: `/articles/${id}` }),
        providesTags: ['Article'],
      }),
      saveArticle: builder.mutation({
        /** @param {{ id: string, body: Schemas['ArticleRequest'] }} request */
        query: ({ id, body }) => ({ path: `/articles/${id}`, method: 'PUT', body }),
        invalidatesTags: ['Article', 'ArticleList'],
      }),
      deleteArticle: builder.mutation({
        query: (id) => ({ path: `/articles/${id}`, method: 'DELETE' }),
        invalidatesTags: ['ArticleList'],
      }),
      listLectures: builder.infiniteQuery({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg, pageParam }) => ({
          path: '/lectures',
          params: { ...queryArg, cursor: pageParam },
        }),
        providesTags: ['LectureList'],
      }),
      getLecture: builder.query({
        query: (id) => ({ path: `/lectures/${id}` }),
        providesTags: ['Lecture'],
      }),
      saveLecture: builder.mutation({
        /** @param {{ id: string, body: Schemas['LectureRequest'] }} request */
        query: ({ id, body }) => ({ path: `/lectures/${id}`, method: 'PUT', body }),
        invalidatesTags: ['Lecture', 'LectureList'],
      }),
      endLecture: builder.mutation({
        query: (id) => ({ path: `/lectures/${id}/end`, method: 'POST' }),
        invalidatesTags: ['Lecture', 'LectureList'],
      }),
      deleteLecture: builder.mutation({
        query: (id) => ({ path: `/lectures/${id}`, method: 'DELETE' }),
        invalidatesTags: ['LectureList'],
      }),
    }),
  });

export const {
  useDeleteArticleMutation,
  useDeleteLectureMutation,
  useEndLectureMutation,
  useGetArticleQuery,
  useGetLectureQuery,
  useListArticlesInfiniteQuery,
  useListLecturesInfiniteQuery,
  useSaveArticleMutation,
  useSaveLectureMutation,
} = learningApi;
