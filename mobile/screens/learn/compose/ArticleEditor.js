import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ArticleFields } from './ArticleFields';
import { useSaveArticleMutation } from '../../../api/learningApi';
import { SubmitFooter } from '../../../components/form/SubmitFooter';
import { useSubmit } from '../../../components/form/useSubmit';
import { Header } from '../../../components/Header';
import { HeaderTabs } from '../../../components/HeaderTabs';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { useToast } from '../../../components/toast';
import { selectUser } from '../../../store/sessionSlice';
import { ArticleContent } from '../articles/ArticleContent';

const MODES = ['write', 'preview'];

export function ArticleEditor({ articleId, isNew, form, subtitle, onSaved }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const user = useSelector(selectUser);
  const [mode, setMode] = useState('write');
  const [saveArticle] = useSaveArticleMutation();

  const [saveForm, submitState] = useSubmit(async (body) => {
    await saveArticle({ id: articleId, body }).unwrap();
    await onSaved();
    showSuccess(isNew ? t('learn.articleEditor.published') : t('common.saved'));
    navigation.goBack();
  });
  const submitForm = form.handleSubmit(saveForm, () => setMode('write'));

  return (
    <Screen
      header={
        <Header
          leading="close"
          title={isNew ? t('learn.articleEditor.new') : t('learn.articleEditor.edit')}
          subtitle={subtitle}
        >
          <HeaderTabs
            options={MODES.map((value) => ({ value, label: t(`learn.articleEditor.${value}`) }))}
            value={mode}
            onChange={setMode}
          />
        </Header>
      }
      footer={
        <SubmitFooter
          label={isNew ? t('learn.articleEditor.publish') : t('common.save')}
          state={submitState}
          onPress={submitForm}
        />
      }
    >
      <ScrollBody key={mode}>
        {mode === 'write' ? (
          <ArticleFields control={form.control} />
        ) : (
          <ArticleContent
            article={{ ...form.getValues(), author: user }}
            detail={t('learn.articleEditor.previewDetail')}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
