import { yupResolver } from '@hookform/resolvers/yup';
import { useImperativeHandle, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useCreateCommentMutation } from '../../../api/communityApi';
import { Field } from '../../../components/form/Field';
import { MessageInput } from '../../../components/form/MessageInput';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { useSubmit } from '../../../components/form/useSubmit';
import { ErrorNotice } from '../../../components/Notice';
import { computeSubmissionId, MAX_COMMENT_LENGTH } from '../../../domain/community';
import { useServices } from '../../../store/dependencies';
import { CharacterCount, createCountedTextSchema } from '../CharacterCount';
import { IdentityRow } from '../members/IdentityRow';
import { useDisplayNamePrompt } from '../members/useDisplayNamePrompt';

/** A Screen footer that sends a comment. `ref.current.focus()` focuses its field. */
export function CommentForm({ ref, postId, onSent }) {
  const { t } = useTranslation();
  const { createUuid, haptics } = useServices();
  const [createComment] = useCreateCommentMutation();
  const [draftId, setDraftId] = useState(() => createUuid());
  const { control, handleSubmit, setFocus, setValue } = useForm({
    defaultValues: { text: '' },
    resolver: yupResolver(object({ text: createCountedTextSchema(t, MAX_COMMENT_LENGTH) })),
  });
  const {
    field: { ref: inputRef, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'text' });
  const hasText = value.trim() !== '';
  useDiscardGuard(hasText);
  useImperativeHandle(ref, () => ({ focus: () => setFocus('text') }));

  const [sendComment, { isSubmitting, error: submitError }] = useSubmit(async ({ text }) => {
    await createComment({
      postId,
      body: { id: computeSubmissionId(draftId, text), text },
    }).unwrap();
    setValue('text', '');
    setDraftId(createUuid());
    haptics.notifySuccess();
    onSent();
  });
  const [sendWithName, namePrompt] = useDisplayNamePrompt(sendComment);

  return (
    <>
      <ErrorNotice error={submitError} />
      {submitError?.code?.startsWith('display_name_') && <IdentityRow />}
      <Field error={error?.message}>
        <MessageInput
          ref={inputRef}
          label={t('community.comments.write')}
          sendLabel={t('community.comments.send')}
          value={value}
          onChangeText={onChange}
          readOnly={isSubmitting}
          hasError={Boolean(error)}
          canSend={hasText && !isSubmitting}
          onSend={handleSubmit(sendWithName)}
        />
        {hasText && <CharacterCount text={value} maxLength={MAX_COMMENT_LENGTH} />}
      </Field>
      {namePrompt}
    </>
  );
}
