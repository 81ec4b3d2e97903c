import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRemovePostAction } from './confirmedActions';
import { PostContent } from './posts/PostContent';
import { PostSkeleton } from './posts/PostList';
import {
  useListModerationQueueInfiniteQuery,
  useRestorePostMutation,
} from '../../api/communityApi';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Column, Row } from '../../components/Layout';
import { PagedListBody } from '../../components/PagedListBody';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useToast } from '../../components/toast';

function ReviewReasons({ post }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Text variant="section" role="heading">
        {t(`community.moderation.statuses.${post.status}`)}
      </Text>
      <Row wrap gap="xs">
        {post.contactKind ? (
          <Pill
            tone="warning"
            icon="alert-circle"
            label={t(`community.moderation.contactKinds.${post.contactKind}`)}
          />
        ) : null}
        {post.reportCounts.map(({ reason, count }) => (
          <Pill
            key={reason}
            tone="danger"
            icon="flag"
            label={`${t(`community.report.reasons.${reason}.title`)} × ${count}`}
          />
        ))}
      </Row>
    </Column>
  );
}

function ModerationCard({ post }) {
  const { t } = useTranslation();
  const { showError, showSuccess } = useToast();
  const [restorePost, { isLoading: isRestoring }] = useRestorePostMutation();
  const removeAction = useRemovePostAction(post);

  function handleRestore() {
    restorePost(post.id)
      .unwrap()
      .then(() => showSuccess(t('community.moderation.restored')), showError);
  }

  return (
    <Card role="article">
      <ReviewReasons post={post} />
      <Divider />
      <PostContent post={post} />
      <Row align="stretch">
        <Button
          isCompact
          variant="tinted"
          tone="danger"
          icon="trash"
          label={t('community.moderation.remove')}
          disabled={isRestoring}
          onPress={removeAction.onPress}
          style={styles.decision}
        />
        <Button
          isCompact
          icon="checkmark-circle"
          label={t('community.moderation.restore')}
          isLoading={isRestoring}
          onPress={handleRestore}
          style={styles.decision}
        />
      </Row>
    </Card>
  );
}

export function AdminModerationScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <Header
          title={t('community.moderation.title')}
          subtitle={t('community.moderation.subtitle')}
        />
      }
    >
      <PagedListBody
        query={useListModerationQueueInfiniteQuery()}
        renderItem={({ item }) => <ModerationCard post={item} />}
        skeleton={<PostSkeleton />}
        emptyState={
          <EmptyState
            icon="shield-checkmark"
            tone="success"
            title={t('community.moderation.empty.title')}
            message={t('community.moderation.empty.message')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  decision: { flex: 1 },
});
