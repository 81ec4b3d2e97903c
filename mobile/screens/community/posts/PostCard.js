import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { PostContent } from './PostContent';
import { PostMenu } from './PostMenu';
import { cachePost, useSetPostLikeMutation } from '../../../api/communityApi';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { useSubmit } from '../../../components/form/useSubmit';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/toast';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { isInReview } from '../../../domain/community';

function CountButton({ icon, color = 'textMuted', count, ...props }) {
  return (
    <Touchable style={styles.countButton} {...props}>
      <Icon name={icon} size={22} color={color} />
      <Text variant="caption" color={color}>
        {count}
      </Text>
    </Touchable>
  );
}

function LikeButton({ post }) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const [setPostLike] = useSetPostLikeMutation();
  const { id: postId, isLiked, likeCount: count } = post;
  // One request at a time: two could reach the server in the opposite order.
  const [toggleLike] = useSubmit(() =>
    setPostLike({ postId, isLiked: !isLiked }).unwrap().catch(showError),
  );
  return (
    <CountButton
      icon={isLiked ? 'heart' : 'heart-outline'}
      color={isLiked ? 'danger' : 'textMuted'}
      count={count}
      aria-label={
        isLiked ? t('community.post.unlike', { count }) : t('community.post.like', { count })
      }
      onPress={toggleLike}
    />
  );
}

/**
 * With `isSummary` the card opens the post's screen. On that screen, `onCommentPress` handles the
 * comment button, and `onRemoved` follows a deletion or a block.
 */
export const PostCard = memo(function PostCard({ post, isSummary, onCommentPress, onRemoved }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();

  function openPost() {
    dispatch(cachePost(post));
    navigation.navigate('Post', { postId: post.id });
  }

  const content = <PostContent post={post} onOpen={isSummary ? openPost : undefined} />;
  const menu = <PostMenu post={post} onRemoved={onRemoved} />;
  if (isInReview(post)) {
    return (
      <Card role="article">
        <Row style={styles.toolbar}>
          <Pill tone="warning" icon="time" label={t('community.review.label')} />
          {menu}
        </Row>
        <Text variant="caption" color="textMuted">
          {t(`community.review.reasons.${post.contactKind || 'reports'}`)}
        </Text>
        <Divider />
        {content}
      </Card>
    );
  }
  return (
    <Card role="article">
      {content}
      <Row style={styles.toolbar}>
        <LikeButton post={post} />
        <CountButton
          icon="chatbubble-outline"
          count={post.commentCount}
          aria-label={t('community.comments.count', { count: post.commentCount })}
          onPress={isSummary ? openPost : onCommentPress}
        />
        {menu}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  toolbar: { marginVertical: -SPACING.sm },
  countButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: 60,
    minHeight: MIN_TOUCH_SIZE,
  },
});
