import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ReportSheet } from './ReportSheet';
import { useDeletePostMutation } from '../../../api/communityApi';
import { selectUser } from '../../../store/sessionSlice';
import { useBlockAction, useConfirmedAction, useRemovePostAction } from '../confirmedActions';
import { OptionsMenu } from '../OptionsMenu';

export function PostMenu({ post, onRemoved }) {
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  const [isReporting, setIsReporting] = useState(false);
  const [deletePost] = useDeletePostMutation();
  const blockAction = useBlockAction(post.author, onRemoved);
  const removeAction = useRemovePostAction(post, onRemoved);
  const deleteAction = useConfirmedAction({
    name: 'deletePost',
    icon: 'trash',
    startMutation: () => deletePost(post.id),
    onSuccess: onRemoved,
  });
  const reportAction = {
    title: post.isReported ? t('community.report.reported') : t('community.report.title'),
    icon: 'flag',
    tone: 'warning',
    disabled: post.isReported,
    onPress: () => setIsReporting(true),
  };
  const options =
    post.author.id === user.id
      ? [deleteAction]
      : [reportAction, blockAction, user.role === 'admin' && removeAction];
  return (
    <>
      <OptionsMenu title={t('community.post.options')} options={options} />
      {isReporting && <ReportSheet postId={post.id} onDismiss={() => setIsReporting(false)} />}
    </>
  );
}
