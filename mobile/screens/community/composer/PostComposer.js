import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { PhotosCard } from './PhotosCard';
import { useDraftPhotos } from './useDraftPhotos';
import { usePostForm } from './usePostForm';
import { usePostUpload } from './usePostUpload';
import { Card } from '../../../components/Card';
import { useDialogs } from '../../../components/dialogs/DialogProvider';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { SubmitFooter } from '../../../components/form/SubmitFooter';
import { TextField } from '../../../components/form/TextField';
import { useSubmit } from '../../../components/form/useSubmit';
import { Header, HeaderButton } from '../../../components/Header';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/toast';
import { RADIUS } from '../../../constants/theme';
import { isInReview, MAX_POST_LENGTH } from '../../../domain/community';
import { useServices } from '../../../store/dependencies';
import { CharacterCount } from '../CharacterCount';
import { IdentityRow } from '../members/IdentityRow';
import { useDisplayNamePrompt } from '../members/useDisplayNamePrompt';
import { listTopicOptions } from '../topicOptions';

function UploadProgress({ uploadedCount, totalCount }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Text variant="label" color="textMuted" aria-live="polite">
        {t('community.composer.uploading', { uploadedCount, totalCount })}
      </Text>
      <View>
        <ProgressBar progress={uploadedCount / totalCount} style={styles.progressBar} />
      </View>
    </Column>
  );
}

export function PostComposer({ initialDraft, updateDraft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { confirmAction } = useDialogs();
  const { showError, showSuccess } = useToast();
  const { control, handleSubmit, text, hasContent } = usePostForm({ initialDraft, updateDraft });
  const photos = useDraftPhotos(control);
  const [uploadPost, progress] = usePostUpload();

  const [publishPost, submitState] = useSubmit(async (draft) => {
    Keyboard.dismiss();
    // The upload continues if the user leaves. A toast then reports its outcome.
    const post = await uploadPost(draft).catch((error) => {
      if (!navigation.isFocused()) showError(error);
      throw error;
    });
    await updateDraft(() => ({}));
    haptics.notifySuccess();
    showSuccess(
      isInReview(post) ? t('community.composer.sentForReview') : t('community.composer.posted'),
    );
    if (navigation.isFocused()) {
      navigation.popTo('Tabs', { screen: 'Community', params: { publishedPostId: post.id } });
    }
  });
  const [publishWithName, namePrompt] = useDisplayNamePrompt(publishPost);
  const { isSubmitting } = submitState;

  async function discardDraft() {
    const isConfirmed = await confirmAction({
      title: t('community.composer.discardQuestion'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      tone: 'danger',
    });
    if (!isConfirmed) return;
    await updateDraft(() => ({}));
    navigation.goBack();
  }

  return (
    <Screen
      header={
        <Header
          leading="close"
          title={t('community.composer.title')}
          subtitle={
            hasContent ? t('community.composer.draftSaved') : t('community.composer.audience')
          }
          actions={
            hasContent && (
              <HeaderButton
                icon="trash-outline"
                label={t('community.composer.discard')}
                disabled={isSubmitting}
                onPress={() => discardDraft().catch(showError)}
              />
            )
          }
        />
      }
      footer={
        <>
          {progress?.totalCount > 0 && <UploadProgress {...progress} />}
          <SubmitFooter
            label={t('community.composer.submit')}
            state={submitState}
            disabled={photos.isAdding}
            onPress={handleSubmit(publishWithName)}
          />
        </>
      }
    >
      <ScrollBody>
        <Card>
          <IdentityRow />
          <Column gap="xs">
            <TextField
              multiline
              control={control}
              name="text"
              label={t('community.composer.text')}
              placeholder={t('community.composer.placeholder')}
              readOnly={isSubmitting}
            />
            <CharacterCount text={text} maxLength={MAX_POST_LENGTH} />
          </Column>
        </Card>
        <PhotosCard photos={photos} disabled={isSubmitting} />
        <Card>
          <ChoiceField
            control={control}
            name="topic"
            label={t('community.topic')}
            options={listTopicOptions(t)}
          />
        </Card>
        <Notice icon="shield-checkmark" message={t('community.composer.notice')} />
      </ScrollBody>
      {namePrompt}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progressBar: { height: 8, borderRadius: RADIUS.full },
});
