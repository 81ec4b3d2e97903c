import { PostCard } from './PostCard';
import { useListPostsInfiniteQuery } from '../../../api/communityApi';
import { Column, Row } from '../../../components/Layout';
import { PagedListBody } from '../../../components/PagedListBody';
import { SkeletonBlock, SkeletonCard } from '../../../components/Skeleton';

export function PostSkeleton({ hasImage }) {
  return (
    <SkeletonCard>
      <Row gap="md">
        <SkeletonBlock width={44} height={44} />
        <Column fill gap="sm">
          <SkeletonBlock width="45%" />
          <SkeletonBlock width="30%" height={10} />
        </Column>
      </Row>
      <SkeletonBlock />
      <SkeletonBlock width="70%" />
      {hasImage && <SkeletonBlock height={160} />}
    </SkeletonCard>
  );
}

/** A Screen body with the posts that match `filters`. It takes PagedListBody's props. */
export function PostList({ filters, ...props }) {
  return (
    <PagedListBody
      query={useListPostsInfiniteQuery(filters)}
      renderItem={({ item }) => <PostCard isSummary post={item} />}
      initialNumToRender={4}
      windowSize={9}
      skeleton={
        <Column gap="md">
          <PostSkeleton />
          <PostSkeleton hasImage />
        </Column>
      }
      {...props}
    />
  );
}
