import { yupResolver } from '@hookform/resolvers/yup';
import { useImperativeHandle, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { object } from 'yup';

import { useCreateCommentMutation } from '../../../api/communityApi';
import { Field } from '../../../components/form/Field';
import { Input } from '../../../components/form/Input';
import { InputFrame } from '../../../components/form/InputFrame';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { useSubmit } from '../../../components/form/useSubmit';
import { IconButton } from '../../../components/IconButton';
import { ErrorNotice } from '../../../components/Notice';
import { SPACING } from '../../../constants/theme';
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
        <InputFrame hasError={Boolean(error)} style={styles.frame}>
          <Input
            ref={inputRef}
            multiline
            aria-label={t('community.comments.write')}
            placeholder={t('community.comments.write')}
            value={value}
            onChangeText={onChange}
            readOnly={isSubmitting}
            style={styles.input}
          />
          <IconButton
            icon="arrow-up"
            color="onTone"
            background="primary"
            label={t('community.comments.send')}
            disabled={!hasText || isSubmitting}
            onPress={handleSubmit(sendWithName)}
            style={styles.sendButton}
          />
        </InputFrame>
        {hasText && <CharacterCount text={value} maxLength={MAX_COMMENT_LENGTH} />}
      </Field>
      {namePrompt}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { paddingRight: SPACING.sm },
  input: { maxHeight: 120 },
  sendButton: { marginVertical: SPACING.xs },
});
