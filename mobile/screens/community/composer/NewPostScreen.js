import { useTranslation } from 'react-i18next';

import { PostComposer } from './PostComposer';
import { Header } from '../../../components/Header';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { useDocument } from '../../../store/documents';
import { PostSkeleton } from '../posts/PostList';

/** `{ id, text, topic, imageUris }`, or an empty object if there is no draft. */
const POST_DRAFT = { name: 'postDraft', defaultValue: {}, keepAfterSignOut: true };

export function NewPostScreen({ route }) {
  const { t } = useTranslation();
  const [draftQuery, updateDraft] = useDocument(POST_DRAFT);
  if (draftQuery.currentData) {
    const initialDraft = { topic: route.params?.topic ?? 'everyday', ...draftQuery.currentData };
    return <PostComposer initialDraft={initialDraft} updateDraft={updateDraft} />;
  }
  return (
    <Screen header={<Header leading="close" title={t('community.composer.title')} />}>
      <ScrollBody>
        <QueryState query={draftQuery} skeleton={<PostSkeleton />} />
      </ScrollBody>
    </Screen>
  );
}
