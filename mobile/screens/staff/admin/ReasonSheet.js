import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/BottomSheet';
import { SubmitFooter } from '../../../components/form/SubmitFooter';
import { TextField } from '../../../components/form/TextField';
import { useSubmit } from '../../../components/form/useSubmit';
import { createReasonSchema } from '../staffForms';

function ReasonForm({ submitLabel, onSubmit }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { reason: '' },
    resolver: yupResolver(createReasonSchema(t)),
  });
  const [submitReason, submitState] = useSubmit(onSubmit);
  return (
    <>
      <TextField
        multiline
        control={control}
        name="reason"
        label={t('staff.fields.reason')}
        hint={t('staff.verification.reasonHint')}
      />
      <SubmitFooter
        tone="danger"
        label={submitLabel}
        state={submitState}
        onPress={handleSubmit(submitReason)}
      />
    </>
  );
}

/** Asks for the reason of a decision, and closes when `onSubmit({ reason })` has resolved. */
export function ReasonSheet({ title, message, submitLabel, onSubmit, onDismiss }) {
  return (
    <BottomSheet title={title} subtitle={message} onDismiss={onDismiss}>
      <ReasonForm submitLabel={submitLabel} onSubmit={(body) => onSubmit(body).then(onDismiss)} />
    </BottomSheet>
  );
}
