import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ArticleEditor } from './ArticleEditor';
import { ARTICLE_DRAFT_DOCUMENT, createArticleSchema, getArticleValues } from './composeForms';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { Header } from '../../../components/Header';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { useToast } from '../../../components/toast';
import { useServices } from '../../../store/dependencies';
import { useDocument } from '../../../store/documents';

function useArticleForm(values) {
  const { t } = useTranslation();
  return useForm({
    defaultValues: getArticleValues(values),
    resolver: yupResolver(createArticleSchema(t)),
  });
}

/** Stores every change, so that the text outlives the screen and the app's process. */
function DraftEditor({ draft, updateDraft }) {
  const { t } = useTranslation();
  const { createUuid } = useServices();
  const { showError } = useToast();
  const [id] = useState(() => draft?.id ?? createUuid());
  const form = useArticleForm(draft?.values);
  const { subscribe } = form;

  useEffect(() => {
    function storeDraft({ values }) {
      const hasText = Boolean(values.title || values.summary || values.body);
      updateDraft(() => (hasText ? { id, values: { ...values } } : null)).catch(showError);
    }
    return subscribe({ formState: { values: true }, callback: storeDraft });
  }, [id, showError, subscribe, updateDraft]);

  return (
    <ArticleEditor
      isNew
      articleId={id}
      form={form}
      subtitle={draft && t('learn.articleEditor.draftSaved')}
      onSaved={() => updateDraft(() => null)}
    />
  );
}

export function NewArticleScreen() {
  const { t } = useTranslation();
  const [draftQuery, updateDraft] = useDocument(ARTICLE_DRAFT_DOCUMENT);
  if (draftQuery.currentData !== undefined) {
    return <DraftEditor draft={draftQuery.currentData} updateDraft={updateDraft} />;
  }
  return (
    <Screen header={<Header leading="close" title={t('learn.articleEditor.new')} />}>
      <ScrollBody>
        <QueryState query={draftQuery} />
      </ScrollBody>
    </Screen>
  );
}

export function EditArticleScreen({ route }) {
  const { article } = route.params;
  const form = useArticleForm(article);
  const markSaved = useDiscardGuard(form.formState.isDirty);
  return <ArticleEditor articleId={article.id} form={form} onSaved={markSaved} />;
}
