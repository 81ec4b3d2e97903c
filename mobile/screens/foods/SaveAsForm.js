import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from '../../components/Button';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { TextField } from '../../components/form/TextField';
import { createRequiredTextSchema } from '../../components/form/textSchema';
import { useSubmit } from '../../components/form/useSubmit';
import { Column } from '../../components/Layout';
import { useToast } from '../../components/toast';
import { MAX_NAME_LENGTH } from '../../domain/limits';

/** A button that opens a field for a new name, and then calls `onSave(name)`. */
export function SaveAsForm({ actionLabel, label, placeholder, existingNames, disabled, onSave }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const nameSchema = createRequiredTextSchema(t, MAX_NAME_LENGTH).notOneOf(
    existingNames,
    t('foods.form.duplicateName'),
  );
  const form = useForm({
    defaultValues: { name: '' },
    resolver: yupResolver(object({ name: nameSchema })),
  });

  const [saveName, submitState] = useSubmit(async ({ name }) => {
    await onSave(name);
    showSuccess(t('foods.savedAs', { name }));
    setIsOpen(false);
    form.reset();
  });

  if (!isOpen || disabled) {
    return (
      <Button
        isCompact
        variant="tinted"
        icon="bookmark-outline"
        label={actionLabel}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <Column gap="sm">
      <TextField
        autoFocus
        control={form.control}
        name="name"
        label={label}
        placeholder={placeholder}
        enterKeyHint="done"
        onSubmitEditing={form.handleSubmit(saveName)}
      />
      <SubmitFooter
        isCompact
        variant="tinted"
        label={t('common.save')}
        state={submitState}
        onPress={form.handleSubmit(saveName)}
      />
    </Column>
  );
}
