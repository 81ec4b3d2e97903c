import { useTranslation } from 'react-i18next';

import { formatMemberName } from './members/Byline';
import { useBlockMemberMutation, useRemovePostMutation } from '../../api/communityApi';
import { useDialogs } from '../../components/dialogs/DialogProvider';
import { useToast } from '../../components/toast';

/**
 * Returns a menu option whose `onPress` asks for confirmation, calls `startMutation()` and shows
 * the outcome. Its texts are under `community.actions.<name>`, interpolated with `values`.
 */
export function useConfirmedAction({ name, icon, values, startMutation, onSuccess }) {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const { showError, showSuccess } = useToast();
  const getText = (key) => t(`community.actions.${name}.${key}`, values);

  async function runAction() {
    const isConfirmed = await confirmAction({
      title: getText('question'),
      message: getText('message'),
      confirmLabel: getText('confirm'),
      tone: 'danger',
    });
    if (!isConfirmed) return;
    await startMutation().unwrap();
    showSuccess(getText('done'));
    onSuccess?.();
  }

  return {
    title: getText('title'),
    icon,
    tone: 'danger',
    onPress: () => runAction().catch(showError),
  };
}

export function useBlockAction(member, onSuccess) {
  const { t } = useTranslation();
  const [blockMember] = useBlockMemberMutation();
  return useConfirmedAction({
    name: 'block',
    icon: 'ban',
    values: { name: formatMemberName(t, member) },
    startMutation: () => blockMember(member.id),
    onSuccess,
  });
}

export function useRemovePostAction(post, onSuccess) {
  const [removePost] = useRemovePostMutation();
  return useConfirmedAction({
    name: 'removePost',
    icon: 'trash',
    startMutation: () => removePost(post.id),
    onSuccess,
  });
}
