import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useToast } from '../../../components/toast';
import { MAX_POST_LENGTH } from '../../../domain/community';
import { useServices } from '../../../store/dependencies';
import { createCountedTextSchema } from '../CharacterCount';

function hasPostContent({ text, imageUris }) {
  return text.trim() !== '' || imageUris.length > 0;
}

function createPostSchema(t) {
  return object({
    text: createCountedTextSchema(t, MAX_POST_LENGTH).test(
      'hasContent',
      t('community.composer.required'),
      (text, { parent }) => hasPostContent(parent),
    ),
  });
}

/** The composer's form. Each change is stored through `updateDraft`, from useDocument. */
export function usePostForm({ initialDraft, updateDraft }) {
  const { t } = useTranslation();
  const { createUuid } = useServices();
  const { showError } = useToast();
  const [defaultValues] = useState(() => ({
    id: createUuid(),
    text: '',
    imageUris: [],
    ...initialDraft,
  }));
  const { control, handleSubmit } = useForm({
    defaultValues,
    resolver: yupResolver(createPostSchema(t)),
  });
  const { id, text, topic, imageUris } = useWatch({ control });
  const hasContent = hasPostContent({ text, imageUris });

  useEffect(() => {
    // The store freezes what it holds, so it gets a copy of the form's array.
    const draft = hasContent ? { id, text, topic, imageUris: [...imageUris] } : {};
    updateDraft(() => draft).catch(showError);
  }, [hasContent, id, imageUris, showError, text, topic, updateDraft]);

  return { control, handleSubmit, text, hasContent };
}
