import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { CommentCard } from './CommentCard';
import { CommentForm } from './CommentForm';
import { useGetPostQuery, useListCommentsInfiniteQuery } from '../../../api/communityApi';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { PagedListBody } from '../../../components/PagedListBody';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { isInReview } from '../../../domain/community';
import { PostCard } from '../posts/PostCard';
import { PostSkeleton } from '../posts/PostList';

function PostThread({ post, onRefreshPost, onRemoved }) {
  const { t } = useTranslation();
  const commentsQuery = useListCommentsInfiniteQuery(post.id);
  const listRef = useRef(null);
  const formRef = useRef(null);
  const isAwaitingOwnCommentRef = useRef(false);

  function handleCommentSent() {
    isAwaitingOwnCommentRef.current = true;
  }

  function revealOwnComment(width, height) {
    if (isAwaitingOwnCommentRef.current) listRef.current.scrollToOffset({ offset: height });
  }

  function handleScrollBeginDrag() {
    isAwaitingOwnCommentRef.current = false;
  }

  return (
    <Screen
      header={<Header title={t('community.post.title')} />}
      footer={
        !isInReview(post) && (
          <CommentForm ref={formRef} postId={post.id} onSent={handleCommentSent} />
        )
      }
    >
      <PagedListBody
        ref={listRef}
        query={commentsQuery}
        renderItem={({ item }) => <CommentCard comment={item} />}
        onRefresh={() => Promise.all([onRefreshPost(), commentsQuery.refetch().unwrap()])}
        onContentSizeChange={revealOwnComment}
        onScrollBeginDrag={handleScrollBeginDrag}
        ListHeaderComponent={
          <Column gap="md">
            <PostCard
              post={post}
              onCommentPress={() => formRef.current.focus()}
              onRemoved={onRemoved}
            />
            <Notice message={t('common.referenceOnly')} />
            <SectionHeader title={t('community.comments.title')} />
          </Column>
        }
        emptyState={
          <Text color="textMuted">
            {isInReview(post) ? t('errors.post_in_review') : t('community.comments.empty')}
          </Text>
        }
      />
    </Screen>
  );
}

export function PostScreen({ navigation, route }) {
  const { t } = useTranslation();
  const postQuery = useGetPostQuery(route.params.postId);
  const isUnavailable = postQuery.error?.status === 404;

  function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  }

  if (postQuery.currentData && !isUnavailable) {
    return (
      <PostThread
        post={postQuery.currentData}
        onRefreshPost={postQuery.refetch}
        onRemoved={closeScreen}
      />
    );
  }
  return (
    <Screen header={<Header title={t('community.post.title')} />}>
      <ScrollBody>
        {isUnavailable ? (
          <EmptyState
            icon="eye-off"
            tone="neutral"
            title={t('community.post.unavailable.title')}
            message={t('community.post.unavailable.message')}
          >
            <Button
              variant="tinted"
              label={t('community.post.unavailable.action')}
              onPress={closeScreen}
            />
          </EmptyState>
        ) : (
          <QueryState query={postQuery} skeleton={<PostSkeleton hasImage />} />
        )}
      </ScrollBody>
    </Screen>
  );
}
