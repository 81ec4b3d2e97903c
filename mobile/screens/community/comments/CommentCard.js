import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useDeleteCommentMutation } from '../../../api/communityApi';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/theme';
import { selectUser } from '../../../store/sessionSlice';
import { useBlockAction, useConfirmedAction } from '../confirmedActions';
import { Byline } from '../members/Byline';
import { OptionsMenu } from '../OptionsMenu';

export function CommentCard({ comment }) {
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  const [deleteComment] = useDeleteCommentMutation();
  const blockAction = useBlockAction(comment.author);
  const deleteAction = useConfirmedAction({
    name: 'deleteComment',
    icon: 'trash',
    startMutation: () => deleteComment(comment.id),
  });
  const options =
    comment.author.id === user.id
      ? [deleteAction]
      : [blockAction, user.role === 'admin' && deleteAction];
  return (
    <Card role="article" style={styles.card}>
      <Row gap="xs">
        <Column fill>
          <Byline content={comment} avatarSize={36} />
        </Column>
        <OptionsMenu title={t('community.comments.options')} options={options} />
      </Row>
      <Text selectable>{comment.text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
