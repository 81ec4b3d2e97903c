import { baseApi, CURSOR_PAGINATION } from './baseApi';
import { applyLike } from '../domain/community';

/** @typedef {import('./schema').components['schemas']} Schemas */

const UPLOAD_TIMEOUT_MS = 60_000;
const TAG_TYPES = ['BlockedMembers', 'Comments', 'Feed', 'ModerationQueue', 'Post'];

export const getPostImagePath = (image) => `/post-images/${image.id}`;
export const getPostThumbnailPath = (image) => `${getPostImagePath(image)}/thumbnail`;

/** Applies `computePost(post)` to every cached copy of a post, so that no feed is fetched again. */
function updateCachedPost(postId, computePost) {
  return (dispatch, getState) => {
    const { selectCachedArgsForQuery, updateQueryData } = communityApi.util;
    dispatch(updateQueryData('getPost', postId, computePost));
    for (const filters of selectCachedArgsForQuery(getState(), 'listPosts')) {
      dispatch(
        updateQueryData('listPosts', filters, ({ pages }) => {
          const post = pages.flatMap((page) => page.results).find(({ id }) => id === postId);
          if (post) Object.assign(post, computePost(post));
        }),
      );
    }
  };
}

/** Lets the post's own screen show `post` before, or without, a response. */
export function cachePost(post) {
  return communityApi.util.upsertQueryEntries([
    { endpointName: 'getPost', arg: post.id, value: post },
  ]);
}

const communityApi = baseApi.enhanceEndpoints({ addTagTypes: TAG_TYPES }).injectEndpoints({
  endpoints: (builder) => ({
    listPosts: builder.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      /** `queryArg` is `{ topic?, role?, own? }`. */
      query: ({ queryArg, pageParam }) => ({
        path: '/posts',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Feed'],
    }),
    getPost: builder.query({
      query: (postId) => ({ path: `/posts/${postId}` }),
      providesTags: ['Post'],
      onQueryStarted: (postId, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          ({ data }) => dispatch(updateCachedPost(postId, () => data)),
          ({ error }) => error.status === 404 && dispatch(invalidateFeeds()),
        ),
    }),
    uploadPostImage: builder.mutation({
      /** @param {Schemas['PostImageRequest']} fields `image` is from `images.createFormPart`. */
      query: ({ image }) => {
        const body = new FormData();
        body.append('image', image);
        return { path: '/post-images', method: 'POST', body, timeoutMs: UPLOAD_TIMEOUT_MS };
      },
    }),
    createPost: builder.mutation({
      /** @param {Schemas['PostRequest']} body */
      query: (body) => ({ path: '/posts', method: 'POST', body }),
      invalidatesTags: ['Feed'],
    }),
    deletePost: builder.mutation({
      query: (postId) => ({ path: `/posts/${postId}`, method: 'DELETE' }),
      invalidatesTags: ['Feed', 'ModerationQueue'],
    }),
    setPostLike: builder.mutation({
      query: ({ postId, isLiked }) => ({
        path: `/posts/${postId}/like`,
        method: 'PUT',
        body: { isLiked },
      }),
      onQueryStarted({ postId, isLiked }, { dispatch, queryFulfilled }) {
        dispatch(updateCachedPost(postId, (post) => applyLike(post, isLiked)));
        queryFulfilled.catch(() =>
          dispatch(updateCachedPost(postId, (post) => applyLike(post, !isLiked))),
        );
      },
    }),
    reportPost: builder.mutation({
      query: ({ postId, reason }) => ({
        path: `/posts/${postId}/reports`,
        method: 'POST',
        body: { reason },
      }),
      invalidatesTags: ['Feed', 'Post'],
    }),
    listComments: builder.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: postId, pageParam }) => ({
        path: `/posts/${postId}/comments`,
        params: { cursor: pageParam },
      }),
      providesTags: ['Comments'],
    }),
    createComment: builder.mutation({
      /** @param {{ postId: string, body: Schemas['CommentRequest'] }} request */
      query: ({ postId, body }) => ({ path: `/posts/${postId}/comments`, method: 'POST', body }),
      invalidatesTags: ['Comments', 'Post'],
    }),
    deleteComment: builder.mutation({
      query: (commentId) => ({ path: `/comments/${commentId}`, method: 'DELETE' }),
      invalidatesTags: ['Comments', 'Post'],
    }),
    listBlockedMembers: builder.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ path: '/blocked-members', params: { cursor: pageParam } }),
      providesTags: ['BlockedMembers'],
    }),
    blockMember: builder.mutation({
      query: (memberId) => ({ path: `/blocked-members/${memberId}`, method: 'PUT' }),
      invalidatesTags: TAG_TYPES,
    }),
    unblockMember: builder.mutation({
      query: (memberId) => ({ path: `/blocked-members/${memberId}`, method: 'DELETE' }),
      invalidatesTags: TAG_TYPES,
    }),
    listModerationQueue: builder.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ path: '/moderation/posts', params: { cursor: pageParam } }),
      providesTags: ['ModerationQueue'],
    }),
    restorePost: builder.mutation({
      query: (postId) => ({ path: `/moderation/posts/${postId}/restore`, method: 'POST' }),
      invalidatesTags: ['Feed', 'ModerationQueue'],
    }),
    removePost: builder.mutation({
      query: (postId) => ({ path: `/moderation/posts/${postId}`, method: 'DELETE' }),
      invalidatesTags: ['Feed', 'ModerationQueue'],
    }),
  }),
});

export function invalidateFeeds() {
  return communityApi.util.invalidateTags(['Feed']);
}

export const {
  useBlockMemberMutation,
  useCreateCommentMutation,
  useCreatePostMutation,
  useDeleteCommentMutation,
  useDeletePostMutation,
  useGetPostQuery,
  useListBlockedMembersInfiniteQuery,
  useListCommentsInfiniteQuery,
  useListModerationQueueInfiniteQuery,
  useListPostsInfiniteQuery,
  useRemovePostMutation,
  useReportPostMutation,
  useRestorePostMutation,
  useSetPostLikeMutation,
  useUnblockMemberMutation,
  useUploadPostImageMutation,
} = communityApi;
